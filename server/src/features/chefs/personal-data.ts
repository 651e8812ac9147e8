import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import { exportObject, exportRow, exportRows } from '../accounts';
import { CHEF_TERMS_COLUMNS, findOwnChef, updateChef, type ChefChanges } from './chef-rows';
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

const EXPORTED_COLUMNS = [
  ...CHEF_TERMS_COLUMNS,
  'displayName',
  'searchName',
  'bio',
  'specialties',
  'dietaryTags',
  'portraitPhotoId',
  'photoIds',
  'kitchenAddress',
  'permitNumber',
  'idPhotoId',
  'selfiePhotoId',
  'identityPhotosExpireAt',
  'submittedAt',
  'rejectionReason',
  'suspensionReason',
  'verifiedAt',
  'ratingAvg',
  'ratingCount',
  'createdAt',
] as const;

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
  const kitchen = db.selectFrom('chefs').where('userId', '=', userId);
  const couriers = db
    .selectFrom('couriers')
    .where('chefId', '=', selectOwnChefId(db, userId))
    .orderBy('name');
  const courierRoles = db
    .selectFrom('users')
    .innerJoin('couriers', 'couriers.authId', 'users.authId')
    .innerJoin('chefs', 'chefs.id', 'couriers.chefId')
    .where('users.id', '=', userId);
  return exportObject({
    kitchen: exportRow(kitchen, EXPORTED_COLUMNS),
    couriers: exportRows(couriers, ['id', 'name'], { contact: sql.ref('authId') }),
    courierRoles: exportRows(courierRoles, [], {
      kitchenName: sql.ref('chefs.displayName'),
      courierName: sql.ref('couriers.name'),
    }),
  });
}
