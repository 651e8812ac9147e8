import { groupItems } from '@chef-hire/core/common/group-items';
import { getServiceDate } from '@chef-hire/core/hours/opening';
import { countPortions } from '@chef-hire/core/orders/cart-lines';
import type { CookList, CookListLine, CookListMeal } from '@chef-hire/core/orders/cook-list';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { Chef } from '../chefs';
import { IS_ACTIVE_ENGAGEMENT } from '../engagements';

interface UncookedLine extends CookListLine {
  serviceDate: string;
  mealId: string;
  name: string;
}

async function listUncookedLines(db: Database, chefId: string): Promise<UncookedLine[]> {
  const rows = await db
    .selectFrom('engagements')
    .innerJoin('orders', 'orders.engagementId', 'engagements.id')
    .innerJoin('orderLines', 'orderLines.engagementId', 'engagements.id')
    .select([
      'orderLines.id',
      'engagements.id as orderId',
      'shortCode',
      'serviceDate',
      'mealId',
      'name',
      'quantity',
      'note',
      'dietaryNote',
      'allergens',
      'allergies',
      sql<boolean>`accepted_at is not null`.as('isAccepted'),
      sql<Date>`eta_at - make_interval(mins => travel_minutes)`.as('readyAt'),
    ])
    .where('chefId', '=', chefId)
    .where(IS_ACTIVE_ENGAGEMENT)
    .where('status', '<>', 'out_for_delivery')
    .orderBy('serviceDate')
    .orderBy('readyAt')
    .orderBy('engagements.id')
    .orderBy('sort')
    .execute();
  return rows.map((row) => ({ ...row, readyAt: row.readyAt.toISOString() }));
}

/** A renamed meal may be another dish, so it has a total under each name that was ordered. */
function sumLinesByMeal(lines: UncookedLine[]): CookListMeal[] {
  return groupItems(lines, ({ mealId, name }) => mealId + name).map(([, mealLines]) => ({
    mealId: mealLines[0].mealId,
    name: mealLines[0].name,
    quantity: countPortions(mealLines),
    lines: mealLines,
  }));
}

/** Covers every paid order that has not left the kitchen. */
export async function getCookList(db: Database, chef: Chef, now: Date): Promise<CookList> {
  const lines = await listUncookedLines(db, chef.id);
  return {
    today: getServiceDate(chef, now),
    timeZone: chef.timeZone,
    days: groupItems(lines, (line) => line.serviceDate).map(([date, dayLines]) => ({
      date,
      meals: sumLinesByMeal(dayLines),
    })),
  };
}
