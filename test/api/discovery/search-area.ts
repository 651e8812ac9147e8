import { createKitchen } from '../../support/kitchens';
import type { TestServer } from '../../support/test-server';

let areaCount = 0;

/** Each area is 111 km from the previous one, so tests that share a database find only their own kitchens. */
export function createSearchArea(server: TestServer) {
  const point = { lat: -40 + areaCount++, lng: 10 };

  function searchChefs(parameters = {}, client = server.anonymous) {
    const query = new URLSearchParams({ lat: `${point.lat}`, lng: `${point.lng}`, ...parameters });
    return client.get(`/api/chefs?${query}`);
  }

  return {
    point,
    searchChefs,
    addKitchen: (columns = {}) =>
      createKitchen(server, { baseLat: point.lat, baseLng: point.lng, ...columns }),
    searchIds: async (parameters = {}) => listIds(await searchChefs(parameters)),
    getFirstCard: async (parameters = {}, client = server.anonymous) =>
      (await searchChefs(parameters, client)).items[0],
  };
}

export function listIds(page: { items: { id: string }[] }) {
  return page.items.map(({ id }) => id);
}
