import { createListSchema, createPageSchema } from '@chef-hire/core/common/pagination';
import { idParamsSchema, noContentSchema } from '@chef-hire/core/common/scalars';
import {
  chefCardSchema,
  chefSearchQuerySchema,
  destinationQuerySchema,
} from '@chef-hire/core/discovery/schemas';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { addFavourite, listFavourites, removeFavourite } from './favourites';
import { searchChefs } from './search-chefs';

const tags = ['Discovery'];

export function registerDiscoveryRoutes(api: Api, context: Context): void {
  api.get(
    '/api/chefs',
    {
      config: { access: 'optional' },
      schema: {
        operationId: 'searchChefs',
        summary: 'Search the chefs within 25 km of a point or in a region, nearest first',
        tags,
        querystring: chefSearchQuerySchema,
        response: { 200: createPageSchema(chefCardSchema) },
      },
    },
    (request) => searchChefs(context, request.query, request.viewer?.userId ?? null),
  );

  api.get(
    '/api/me/favourites',
    {
      schema: {
        operationId: 'listFavourites',
        summary: 'List your favourite chefs, newest first',
        tags,
        querystring: destinationQuerySchema,
        response: { 200: createListSchema(chefCardSchema) },
      },
    },
    async (request) => ({
      items: await listFavourites(context, getViewer(request).userId, request.query),
    }),
  );

  api.put(
    '/api/me/favourites/:id',
    {
      schema: {
        operationId: 'addFavourite',
        summary: 'Add a chef to your favourites',
        tags,
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const { userId } = getViewer(request);
      await runTransaction(context, (tx) => addFavourite(tx, userId, request.params.id));
      return reply.status(204).send(null);
    },
  );

  api.delete(
    '/api/me/favourites/:id',
    {
      schema: {
        operationId: 'removeFavourite',
        summary: 'Remove a chef from your favourites',
        tags,
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await removeFavourite(context.db, getViewer(request).userId, request.params.id);
      return reply.status(204).send(null);
    },
  );
}
