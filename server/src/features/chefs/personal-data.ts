import type { RawBuilder } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import { findOwnChef, updateChef, type ChefChanges } from './chef-rows';
import { selectOwnChefId } from './select-own-chef-id';

/** The row itself stays, because money records refer to it. The photos feature erases the images. */
const ERASED_COLUMNS: ChefChanges = {
  displayName: 'Closed kitchen',
  bio: '',
  specialties: [],
  dietaryTags: [],
  photoIds: [],
  serviceRegions: [],
  kitchenAddress: null,
  baseLat: 0,
  baseLng: 0,
  permitNumber: '',
  openingHours: '[]',
  bookingHours: '[]',
  daysOff: [],
  identityPhotosExpireAt: null,
  submittedAt: null,
  rejectionReason: null,
  suspensionReason: null,
  active: false,
  verifiedAt: null,
};

/** Must run before the user's `authId` is erased, because courier roles are keyed by it. */
export async function eraseChefData(tx: Transaction, userId: string): Promise<void> {
  const authIdQuery = tx.db.selectFrom('users').select('authId').where('id', '=', userId);
  await tx.db.deleteFrom('couriers').where('authId', '=', authIdQuery).execute();

  const chef = await findOwnChef(tx.db, userId);
  if (!chef) return;
  await updateChef(tx, chef.id, ERASED_COLUMNS);
  await tx.db.deleteFrom('couriers').where('chefId', '=', chef.id).execute();
}

export function exportChefData(db: Database, userId: string): RawBuilder<unknown> {
  const kitchen = db.selectFrom('chefs').selectAll().where('userId', '=', userId);
  const couriers = db
    .selectFrom('couriers')
    .select(['name', 'authId as contact'])
    .where('chefId', '=', selectOwnChefId(db, userId))
    .orderBy('name');
  const courierRoles = db
    .selectFrom('users')
    .innerJoin('couriers', 'couriers.authId', 'users.authId')
    .innerJoin('chefs', 'chefs.id', 'couriers.chefId')
    .select(['chefs.displayName as kitchenName', 'couriers.name as courierName'])
    .where('users.id', '=', userId);
  return jsonObjectFrom(
    db.selectNoFrom([
      jsonObjectFrom(kitchen).as('kitchen'),
      jsonArrayFrom(couriers).as('couriers'),
      jsonArrayFrom(courierRoles).as('courierRoles'),
    ]),
  );
}
