import type { SavedAddress, SavedAddressInput } from '@chef-hire/core/accounts/saved-address';
import type { PostalAddress } from '@chef-hire/core/places/address';
import type { Expression, SelectQueryBuilder } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { DB } from '../../platform/database/tables.gen';
import type { Transaction } from '../../platform/database/transaction';
import { ConflictError, NotFoundError } from '../../platform/errors';
import { resolveAddress } from '../places';
import { lockUser } from './users';

const MAX_ADDRESS_COUNT = 20;

const POSTAL_COLUMNS = [
  'line1',
  'line2',
  'city',
  'region',
  'postcode',
  'instructions',
  'lat',
  'lng',
  'timeZone',
] as const;
export const SAVED_COLUMNS = ['id', 'label', 'isDefault', ...POSTAL_COLUMNS] as const;

export function selectOwnAddress(
  db: Database,
  userId: Expression<string>,
  addressId: Expression<string>,
): SelectQueryBuilder<DB, 'addresses', PostalAddress> {
  return db
    .selectFrom('addresses')
    .select(POSTAL_COLUMNS)
    .where('id', '=', addressId)
    .where('userId', '=', userId);
}

/** The default address first, then the newest. */
export function selectAddresses(
  db: Database,
  userId: string,
): SelectQueryBuilder<DB, 'addresses', object> {
  return db
    .selectFrom('addresses')
    .where('userId', '=', userId)
    .orderBy('isDefault', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id');
}

export function listAddresses(db: Database, userId: string): Promise<SavedAddress[]> {
  return selectAddresses(db, userId).select(SAVED_COLUMNS).execute();
}

/** Under the user's lock, exactly one of the user's addresses is the default. */
async function lockAddresses(tx: Transaction, userId: string): Promise<SavedAddress[]> {
  await lockUser(tx, userId);
  return listAddresses(tx.db, userId);
}

function getAddressById(addresses: SavedAddress[], addressId: string): SavedAddress {
  const address = addresses.find(({ id }) => id === addressId);
  if (!address) throw new NotFoundError('address');
  return address;
}

async function clearDefaultAddress(tx: Transaction, userId: string): Promise<void> {
  await tx.db
    .updateTable('addresses')
    .set({ isDefault: false })
    .where('userId', '=', userId)
    .execute();
}

export async function addAddress(
  tx: Transaction,
  userId: string,
  { label, isDefault, ...input }: SavedAddressInput,
): Promise<SavedAddress> {
  const addresses = await lockAddresses(tx, userId);
  if (addresses.length >= MAX_ADDRESS_COUNT) {
    throw new ConflictError(
      'too_many_addresses',
      `You can save ${MAX_ADDRESS_COUNT} addresses. Delete one to add another.`,
    );
  }
  const address = await resolveAddress(tx.db, input);
  if (isDefault) await clearDefaultAddress(tx, userId);
  return tx.db
    .insertInto('addresses')
    .values({
      ...address,
      userId,
      label,
      isDefault: isDefault || addresses.length === 0,
      createdAt: tx.now,
    })
    .returning(SAVED_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** The default address stays the default until another one is chosen. */
export async function updateAddress(
  tx: Transaction,
  userId: string,
  addressId: string,
  { label, isDefault, ...input }: SavedAddressInput,
): Promise<SavedAddress> {
  const previousAddress = getAddressById(await lockAddresses(tx, userId), addressId);
  const address = await resolveAddress(tx.db, input);
  if (isDefault) await clearDefaultAddress(tx, userId);
  return tx.db
    .updateTable('addresses')
    .set({ ...address, label, isDefault: isDefault || previousAddress.isDefault })
    .where('id', '=', addressId)
    .returning(SAVED_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Deleting the default address promotes the newest of the others. */
export async function deleteAddress(
  tx: Transaction,
  userId: string,
  addressId: string,
): Promise<void> {
  const addresses = await lockAddresses(tx, userId);
  const { isDefault } = getAddressById(addresses, addressId);
  await tx.db.deleteFrom('addresses').where('id', '=', addressId).execute();

  const successor = addresses.find(({ id }) => id !== addressId);
  if (isDefault && successor) {
    await tx.db
      .updateTable('addresses')
      .set({ isDefault: true })
      .where('id', '=', successor.id)
      .execute();
  }
}
