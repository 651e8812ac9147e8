import type { NewKitchen } from '@chef-hire/core/chefs/kitchen-settings';
import type { Transaction } from '../../platform/database/transaction';
import { lockUser } from '../accounts';
import { findOwnChef, type Chef } from './chef-rows';
import { resolveLocation } from './resolve-location';

/** Displays as a round number in both units: 8 km and 5 miles. */
const DEFAULT_DELIVERY_RADIUS_METERS = 8000;

/** Starts an application. A user has one kitchen, so a repeated request returns the existing one. */
export async function createKitchen(
  tx: Transaction,
  userId: string,
  { displayName, address }: NewKitchen,
): Promise<Chef> {
  await lockUser(tx, userId);
  const existingChef = await findOwnChef(tx.db, userId);
  if (existingChef) return existingChef;

  const location = await resolveLocation(tx.db, address);
  return tx.db
    .insertInto('chefs')
    .values({
      ...location,
      userId,
      displayName,
      serviceRegions: [location.kitchenAddress.region],
      deliveryRadiusMeters: DEFAULT_DELIVERY_RADIUS_METERS,
      openingHours: '[]',
      bookingHours: '[]',
      createdAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
