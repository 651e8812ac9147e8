import { chefProfileSchema } from '@chef-hire/core/chefs/chef-profile';
import { kitchenSchema } from '@chef-hire/core/chefs/kitchen';
import {
  kitchenAddressSchema,
  kitchenPhotosSchema,
  kitchenProfileSchema,
  serviceAreaSchema,
} from '@chef-hire/core/chefs/kitchen-settings';
import { idParamsSchema } from '@chef-hire/core/common/scalars';
import type { Context } from '../../platform/context';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { getActiveChef, updateChef } from './chef-rows';
import { editKitchen } from './edit-kitchen';
import { presentChefProfile } from './present-chef';
import { resolveLocation } from './resolve-location';
import { updatePhotos } from './update-photos';
import { updateServiceArea } from './update-service-area';

const tags = ['Chefs'];

export function registerChefProfileRoutes(api: Api, context: Context): void {
  api.get(
    '/api/chefs/:id',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getChef',
        summary: "Get a chef's public profile",
        tags,
        params: idParamsSchema,
        response: { 200: chefProfileSchema },
      },
    },
    async (request) => {
      const chef = await getActiveChef(context.db, request.params.id);
      return presentChefProfile(context.db, chef, context.clock.now());
    },
  );

  api.put(
    '/api/kitchen/profile',
    {
      schema: {
        operationId: 'updateKitchenProfile',
        summary: 'Set your name, bio, specialties and diets',
        tags,
        body: kitchenProfileSchema,
        response: { 200: kitchenSchema },
      },
    },
    (request) =>
      editKitchen(context, getViewer(request), (tx, chef) => updateChef(tx, chef.id, request.body)),
  );

  api.put(
    '/api/kitchen/photos',
    {
      schema: {
        operationId: 'updateKitchenPhotos',
        summary: 'Set your portrait and photos. A new portrait clears the badge',
        tags,
        body: kitchenPhotosSchema,
        response: { 200: kitchenSchema },
      },
    },
    (request) =>
      editKitchen(context, getViewer(request), (tx, chef) => updatePhotos(tx, chef, request.body)),
  );

  api.put(
    '/api/kitchen/address',
    {
      schema: {
        operationId: 'updateKitchenAddress',
        summary: "Set your kitchen's private address",
        tags,
        body: kitchenAddressSchema,
        response: { 200: kitchenSchema },
      },
    },
    (request) =>
      editKitchen(context, getViewer(request), async (tx, chef) =>
        updateChef(tx, chef.id, await resolveLocation(tx.db, request.body.address)),
      ),
  );

  api.put(
    '/api/kitchen/service-area',
    {
      schema: {
        operationId: 'updateServiceArea',
        summary: 'Set your regions, delivery radius and minimum order',
        tags,
        body: serviceAreaSchema,
        response: { 200: kitchenSchema },
      },
    },
    (request) =>
      editKitchen(context, getViewer(request), (tx, chef) =>
        updateServiceArea(tx, chef, request.body),
      ),
  );
}
