import { requestCode } from '../accounts/sign-in-steps';
import type { RequestTable } from './operations';

const CHICAGO = { lat: '41.91', lng: '-87.68' };

/** Anyone may call these, also without a token. */
export const PUBLIC_REQUESTS: RequestTable = {
  getHealth: () => ({}),
  getConfig: () => ({}),
  getMapStyle: () => ({}),
  listRegions: () => ({}),
  searchPlaces: () => ({ query: { q: 'Home' } }),
  getNearestPlace: () => ({ query: CHICAGO }),
  searchChefs: () => ({ query: { ...CHICAGO, verifiedOnly: 'false' } }),
  getChef: ({ kitchen }) => ({ id: kitchen.id }),
  getMenu: ({ kitchen }) => ({ id: kitchen.id }),
  getChefRating: ({ kitchen }) => ({ id: kitchen.id }),
  listChefReviews: ({ kitchen }) => ({ id: kitchen.id }),
  requestCode: ({ customer }) => ({ body: { contact: customer.contact } }),
  createSession: async ({ server }) => ({ body: await requestCode(server) }),
};
