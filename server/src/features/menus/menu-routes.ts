import { idParamsSchema } from '@chef-hire/core/common/scalars';
import { kitchenMenuSchema, menuQuerySchema, menuSchema } from '@chef-hire/core/menus/menu';
import type { Context } from '../../platform/context';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { getOwnChef } from '../chefs';
import { getKitchenMenu, getPublicMenu } from './get-menu';

const tags = ['Menus'];

export function registerMenuRoutes(api: Api, { db, clock }: Context): void {
  api.get(
    '/api/chefs/:id/menu',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getMenu',
        summary: "Get a chef's menu",
        tags,
        params: idParamsSchema,
        querystring: menuQuerySchema,
        response: { 200: menuSchema },
      },
    },
    (request) => getPublicMenu(db, request.params.id, clock.now(), request.query.serviceDate),
  );

  api.get(
    '/api/kitchen/menu',
    {
      schema: {
        operationId: 'getKitchenMenu',
        summary: 'Get your own menu, including what is not on sale',
        tags,
        response: { 200: kitchenMenuSchema },
      },
    },
    async (request) => {
      const chef = await getOwnChef(db, getViewer(request).userId);
      return getKitchenMenu(db, chef.id, clock.now());
    },
  );
}
