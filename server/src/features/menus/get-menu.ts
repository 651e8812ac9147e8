import { getOpenState, getServiceDate, type KitchenSchedule } from '@chef-hire/core/hours/opening';
import { addDays, getLocalDate } from '@chef-hire/core/hours/wall-clock';
import type { KitchenMeal, KitchenMenu, Menu, MenuMeal } from '@chef-hire/core/menus/menu';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection';
import { NotFoundError } from '../../platform/errors';

interface MealRow extends Omit<KitchenMeal, 'portionsLeft'> {
  /** Null when the meal has no daily limit or no reservation. */
  reservations: { serviceDate: string; quantity: number }[] | null;
}

interface MenuRow extends KitchenSchedule {
  active: boolean;
  categories: { id: string; name: string; meals: MealRow[] }[];
}

/** A zone behind UTC and hours past midnight each put the service date one day before the UTC date. */
const MAX_SERVICE_DATE_LAG_DAYS = 2;

/**
 * Reads the whole menu in one round trip. The service date depends on the chef's hours, which this
 * same query reads, so it returns the reservations of every date from `firstDate` on.
 */
async function findMenuRow(
  db: Database,
  chefId: string,
  firstDate: string,
): Promise<MenuRow | undefined> {
  const { rows } = await sql<MenuRow>`
    select active, time_zone, opening_hours, days_off, paused_until, array_to_json(array(
      select category from (
        select id, name, array(
          select meal from (
            select id, name, description, price, dietary_tags, contains_allergens,
              may_contain_allergens, prep_minutes, photo_id, available, daily_portions,
              case when daily_portions is not null then (
                select json_agg(reservation) from (
                  select service_date, sum(quantity) as quantity from portion_reservations
                  where meal_id = meals.id and service_date >= ${firstDate}
                  group by service_date
                ) as reservation
              ) end as reservations
            from meals where category_id = categories.id order by sort, id
          ) as meal
        ) as meals
        from categories where chef_id = chefs.id order by sort, id
      ) as category
    )) as categories
    from chefs where id = ${chefId}
  `.execute(db);
  return rows[0];
}

function getEarliestServiceDate(now: Date): string {
  return addDays(getLocalDate(now, 'UTC'), -MAX_SERVICE_DATE_LAG_DAYS);
}

/** A closed kitchen shows the portions of the day on which it next opens. */
function getNextServiceDate(schedule: KitchenSchedule, now: Date): string {
  const { opensAt } = getOpenState(schedule, now);
  return getServiceDate(schedule, opensAt ? new Date(opensAt) : now);
}

function presentMeal({ reservations, ...meal }: MealRow, serviceDate: string): KitchenMeal {
  if (meal.dailyPortions === null) return { ...meal, portionsLeft: null };
  const reservation = reservations?.find((candidate) => candidate.serviceDate === serviceDate);
  // More can be reserved than dailyPortions if the chef lowered it after selling.
  return { ...meal, portionsLeft: Math.max(0, meal.dailyPortions - (reservation?.quantity ?? 0)) };
}

function presentMenu(row: MenuRow, serviceDate: string): KitchenMenu {
  const categories = row.categories.map((category) => ({
    ...category,
    meals: category.meals.map((meal) => presentMeal(meal, serviceDate)),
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
