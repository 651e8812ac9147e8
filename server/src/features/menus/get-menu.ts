import {
  getEarliestServiceDate,
  getNextOpenTime,
  getServiceDate,
  type KitchenSchedule,
} from '@chef-hire/core/hours/opening';
import type {
  KitchenCategory,
  KitchenMeal,
  KitchenMenu,
  Menu,
  MenuMeal,
} from '@chef-hire/core/menus/menu';
import { sql } from 'kysely';
import { batchLookup } from '../../platform/database/batch-lookup';
import type { Database } from '../../platform/database/connection';
import { reviveDates } from '../../platform/database/revive-dates';
import { NotFoundError } from '../../platform/errors';

interface MenuRow extends KitchenSchedule {
  active: boolean;
  /** Each meal's `portionsLeft` is its daily limit, before reservations. */
  categories: KitchenCategory[];
  reservations: { mealId: string; serviceDate: string; quantity: number }[];
}

/**
 * Reads the whole menu in one round trip. The service date depends on the chef's hours, which this
 * same query reads, so it returns the reservations of every date from `firstDate` on.
 */
const lookUpMenu = batchLookup<{ chefId: string; firstDate: string }, MenuRow>({
  keyTypes: { chefId: 'uuid', firstDate: 'date' },
  isCamelCased: true,
  selectRow: (_db, { chefId, firstDate }) => sql<MenuRow>`
    select active, time_zone as "timeZone", opening_hours as "openingHours",
      days_off as "daysOff", paused_until as "pausedUntil",
      to_json(array(
        select category from (
          select id, name, array(
            select meal from (
              select id, name, description, price, available, dietary_tags as "dietaryTags",
                contains_allergens as "containsAllergens", may_contain_allergens as "mayContainAllergens",
                prep_minutes as "prepMinutes", photo_id as "photoId",
                daily_portions as "dailyPortions", daily_portions as "portionsLeft"
              from meals where category_id = categories.id order by sort, id
            ) as meal
          ) as meals
          from categories where chef_id = chefs.id order by sort, id
        ) as category
      )) as categories,
      to_json(array(
        select reservation from meals, lateral (
          select meals.id as "mealId", service_date as "serviceDate", sum(quantity) as quantity
          from portion_reservations where meal_id = meals.id and service_date >= ${firstDate}
          group by service_date
        ) as reservation
        where chef_id = chefs.id and daily_portions is not null
      )) as reservations
    from chefs where id = ${chefId}
  `,
});

async function findMenuRow(
  db: Database,
  chefId: string,
  firstDate: string,
): Promise<MenuRow | null> {
  const row = await lookUpMenu(db, { chefId, firstDate });
  return row && reviveDates<MenuRow>(row, { pausedUntil: true });
}

/** A closed kitchen shows the portions of the day on which it next opens. */
function getNextServiceDate(schedule: KitchenSchedule, now: Date): string {
  return getServiceDate(schedule, getNextOpenTime(schedule, now) ?? now);
}

function subtractPortions(meal: KitchenMeal, reservedCount: number | undefined): KitchenMeal {
  if (meal.portionsLeft === null || reservedCount === undefined) return meal;
  // reservedCount exceeds the limit if the chef lowered it after selling.
  return { ...meal, portionsLeft: Math.max(0, meal.portionsLeft - reservedCount) };
}

function presentMenu(row: MenuRow, serviceDate: string): KitchenMenu {
  const reservedCounts = new Map(
    row.reservations
      .filter((reservation) => reservation.serviceDate === serviceDate)
      .map(({ mealId, quantity }) => [mealId, quantity]),
  );
  const categories = row.categories.map((category) => ({
    ...category,
    meals: category.meals.map((meal) => subtractPortions(meal, reservedCounts.get(meal.id))),
  }));
  return { serviceDate, categories };
}

function hasDeclaredAllergens(meal: KitchenMeal): meal is KitchenMeal & MenuMeal {
  return meal.containsAllergens !== null;
}

export async function getKitchenMenu(
  db: Database,
  chefId: string,
  now: Date,
): Promise<KitchenMenu> {
  const row = await findMenuRow(db, chefId, getEarliestServiceDate(now));
  if (!row) throw new NotFoundError('kitchen');
  return presentMenu(row, getNextServiceDate(row, now));
}

export async function getPublicMenu(
  db: Database,
  chefId: string,
  now: Date,
  serviceDate?: string,
): Promise<Menu> {
  const row = await findMenuRow(db, chefId, serviceDate ?? getEarliestServiceDate(now));
  if (!row?.active) throw new NotFoundError('chef');

  const menu = presentMenu(row, serviceDate ?? getNextServiceDate(row, now));
  const categories = menu.categories
    .map((category) => ({ ...category, meals: category.meals.filter(hasDeclaredAllergens) }))
    .filter((category) => category.meals.length > 0);
  return { ...menu, categories };
}
