import { createListSchema } from '@chef-hire/core/common/pagination';
import { pointQuerySchema } from '@chef-hire/core/places/geometry';
import { placeQuerySchema, placeSchema, regionSchema } from '@chef-hire/core/places/place';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { listServedRegions } from './list-served-regions';
import { getNearestPlace } from './nearby-places';
import { searchPlaces } from './search-places';
import { searchSavedAddresses } from './search-saved-addresses';

const tags = ['Places'];

export function registerPlaceRoutes(api: Api, context: Context): void {
  api.get(
    '/api/places',
    {
      config: { access: 'optional' },
      schema: {
        operationId: 'searchPlaces',
        summary: 'Suggest your saved addresses, then regions, cities and postcodes',
        tags,
        querystring: placeQuerySchema,
        response: { 200: createListSchema(placeSchema) },
      },
    },
    async ({ viewer, query }) => {
      const [addresses, places] = await Promise.all([
        viewer ? searchSavedAddresses(context.db, viewer.userId, query.q) : [],
        searchPlaces(context, query.q),
      ]);
      return { items: [...addresses, ...places] };
    },
  );

  api.get(
    '/api/places/nearest',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getNearestPlace',
        summary: 'Get the postcode or city nearest to a position',
        tags,
        querystring: pointQuerySchema,
        response: { 200: placeSchema },
      },
    },
    (request) => getNearestPlace(context.db, request.query),
  );

  api.get(
    '/api/regions',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listRegions',
        summary: 'List the regions that have chefs',
        tags,
        response: { 200: createListSchema(regionSchema) },
      },
    },
    async () => ({ items: await listServedRegions(context.db) }),
  );
}
