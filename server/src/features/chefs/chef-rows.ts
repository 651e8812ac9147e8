import type { Selectable, Updateable } from 'kysely';
import type { Database } from '../../platform/database/connection';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';
import type { Chefs } from '../../platform/database/tables.gen';
import type { Transaction } from '../../platform/database/transaction';
import { NotFoundError } from '../../platform/errors';

export type Chef = Selectable<Chefs>;
export type ChefChanges = Updateable<Chefs>;

export const CHEF_TERMS_COLUMNS = [
  'id',
  'userId',
  'active',
  'baseLat',
  'baseLng',
  'timeZone',
  'daysOff',
  'offersDelivery',
  'deliveryRadiusMeters',
  'minSubtotal',
  'openingHours',
  'pausedUntil',
  'offersBooking',
  'serviceRegions',
  'hourlyRate',
  'minHours',
  'guestFee',
  'includesIngredients',
  'bookingHours',
  'travelLimitMeters',
  'travelBufferMinutes',
] as const;

/** What decides whether a chef takes a request, and at what price. */
export type ChefTerms = Pick<Chef, (typeof CHEF_TERMS_COLUMNS)[number]>;

export function findOwnChef(db: Database, userId: string): Promise<Chef | undefined> {
  return db.selectFrom('chefs').selectAll().where('userId', '=', userId).executeTakeFirst();
}

/** Also returns an applicant or a suspended chef. */
export async function getOwnChef(db: Database, userId: string): Promise<Chef> {
  const chef = await findOwnChef(db, userId);
  if (!chef) throw new NotFoundError('kitchen');
  return chef;
}

type ChefKey = Placeholders<{ chefId: string }>;

const selectById = precompileQuery((db, { chefId }: ChefKey) =>
  db.selectFrom('chefs').selectAll().where('id', '=', chefId),
);
const lockById = precompileQuery((db, { chefId }: ChefKey) =>
  db.selectFrom('chefs').selectAll().where('id', '=', chefId).forNoKeyUpdate(),
);

export async function getActiveChef(db: Database, chefId: string): Promise<Chef> {
  const [chef] = await selectById(db, { chefId });
  if (!chef?.active) throw new NotFoundError('chef');
  return chef;
}

/** The lock serializes changes to the chef's settings, menu, portions and visits. The chef may be inactive. */
export async function lockChef(tx: Transaction, chefId: string): Promise<Chef> {
  const [chef] = await lockById(tx.db, { chefId });
  if (!chef) throw new NotFoundError('chef');
  return chef;
}

/** A request that waited for the lock during account deletion finds no address, and so no kitchen. */
export function lockOwnChef(tx: Transaction, userId: string): Promise<Chef> {
  return tx.db
    .selectFrom('chefs')
    .selectAll()
    .where('userId', '=', userId)
    .where('kitchenAddress', 'is not', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('kitchen'));
}

export function updateChef(tx: Transaction, chefId: string, changes: ChefChanges): Promise<Chef> {
  return tx.db
    .updateTable('chefs')
    .set(changes)
    .where('id', '=', chefId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function setChefRating(
  tx: Transaction,
  chefId: string,
  { ratingAvg, ratingCount }: Pick<Chef, 'ratingAvg' | 'ratingCount'>,
): Promise<void> {
  const { userId } = await updateChef(tx, chefId, { ratingAvg, ratingCount });
  tx.publishEvent([userId], { type: 'account' });
}
