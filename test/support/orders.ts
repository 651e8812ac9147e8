import type { RoadRouter } from '@chef-hire/server/ports/road-router';
import { buildOrderDraft, type Parties } from './engagements';
import { ALWAYS_OPEN } from './kitchens';
import type { TestServer } from './test-server';

/** Every route is 4.25 km and takes 10 minutes, so the order of `buildOrderDraft` costs 4,630. */
export const FIXED_ROAD_ROUTER: RoadRouter = {
  findRoute: () => Promise.resolve({ distanceMeters: 4250, durationSeconds: 600 }),
};

/** 11:00–14:00 every day, so the kitchen is closed when a test starts. */
export const LUNCH_HOURS = ALWAYS_OPEN.map(({ weekday }) => ({
  weekday,
  startMinute: 11 * 60,
  endMinute: 14 * 60,
}));

export function requestQuote(parties: Parties, fields = {}) {
  return parties.customer.post('/api/orders/quote', buildOrderDraft(parties, fields));
}

export async function updateMeal(
  server: TestServer,
  mealId: string,
  columns: Record<string, unknown>,
) {
  await server.db.updateTable('meals').set(columns).where('id', '=', mealId).execute();
}
