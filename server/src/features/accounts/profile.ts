import type { Profile, ProfileInput } from '@chef-hire/core/accounts/profile';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import type { Viewer } from '../../platform/viewer';
import { parsePhoneNumber } from './contacts';
import { lockUser } from './users';

export const PROFILE_COLUMNS = [
  'users.id',
  'users.name',
  'users.phone',
  'users.email',
  'users.dietaryTags',
  'users.allergens',
  'users.allergies',
  'users.preferences',
  'users.ratingAvg',
  'users.ratingCount',
  'users.createdAt',
] as const;

export async function getProfile(db: Database, viewer: Viewer): Promise<Profile> {
  const { chefId, isAdmittedChef, isCourier, ...user } = await db
    .selectFrom('users')
    .leftJoin('chefs', 'chefs.userId', 'users.id')
    .select(PROFILE_COLUMNS)
    .select((builder) => [
      'chefs.id as chefId',
      'chefs.active as isAdmittedChef',
      builder
        .exists(
          builder
            .selectFrom('couriers')
            .select('couriers.id')
            .whereRef('couriers.authId', '=', 'users.authId'),
        )
        .as('isCourier'),
    ])
    .where('users.id', '=', viewer.userId)
    .executeTakeFirstOrThrow();

  return {
    ...user,
    authId: viewer.authId,
    createdAt: user.createdAt.toISOString(),
    roles: {
      chefId,
      isAdmittedChef: Boolean(isAdmittedChef),
      isCourier: Boolean(isCourier),
      isOperator: viewer.isOperator,
    },
  };
}

/** A field that `changes` omits keeps its value. */
export async function updateProfile(
  tx: Transaction,
  viewer: Viewer,
  changes: Partial<ProfileInput>,
): Promise<Profile> {
  await lockUser(tx, viewer.userId);
  const phone = changes.phone && parsePhoneNumber(changes.phone, tx.settings.countries, 'phone');
  await tx.db
    .updateTable('users')
    .set((builder) => ({ ...changes, phone: phone ?? builder.ref('phone') }))
    .where('id', '=', viewer.userId)
    .execute();
  return getProfile(tx.db, viewer);
}
