import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';

export async function eraseDiscoveryData(tx: Transaction, userId: string): Promise<void> {
  await tx.db.deleteFrom('favourites').where('userId', '=', userId).execute();
}

export function exportDiscoveryData(db: Database, userId: string): Promise<object[]> {
  return db
    .selectFrom('favourites')
    .innerJoin('chefs', 'chefs.id', 'favourites.chefId')
    .select(['favourites.chefId', 'chefs.displayName', 'favourites.createdAt'])
    .where('favourites.userId', '=', userId)
    .orderBy('favourites.createdAt')
    .execute();
}
