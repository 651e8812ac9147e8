import type { RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import { exportRows } from '../accounts';
import { findOwnChef } from '../chefs';
import { PRUNE_VOCABULARY_JOB } from './prune-vocabulary';

export async function eraseDiscoveryData(tx: Transaction, userId: string): Promise<void> {
  await tx.db.deleteFrom('favourites').where('userId', '=', userId).execute();
  // A kitchen's present or earlier name can hold its owner's.
  if (await findOwnChef(tx.db, userId)) tx.enqueueJob(PRUNE_VOCABULARY_JOB, {});
}

export function exportDiscoveryData(db: Database, userId: string): RawBuilder<unknown> {
  const favourites = db
    .selectFrom('favourites')
    .innerJoin('chefs', 'chefs.id', 'favourites.chefId')
    .where('favourites.userId', '=', userId)
    .orderBy('favourites.createdAt');
  return exportRows(favourites, ['chefId', 'displayName', 'favourites.createdAt']);
}
