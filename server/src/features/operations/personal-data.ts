import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import { exportObject, exportRows } from '../accounts';
import { selectOwnChefId } from '../chefs';
import { deletePhotos } from '../photos';

/** Covers the reports that the user sent, and those that chefs sent about the user. */
async function eraseProblemReports(tx: Transaction, userId: string): Promise<void> {
  const allReports = tx.db.selectFrom('problemReports').select(['problemReports.id', 'photoIds']);
  const reportsAboutUser = allReports
    .innerJoin('engagements', 'engagements.id', 'engagementId')
    .where('customerId', '=', userId);
  const reports = await allReports
    .where('reporterId', '=', userId)
    .union(reportsAboutUser)
    .execute();

  await tx.db
    .updateTable('problemReports')
    .set({ text: '', photoIds: [], outcome: '' })
    .where('id', '=', sql<string>`any(${reports.map(({ id }) => id)})`)
    .execute();
  await deletePhotos(
    tx,
    reports.flatMap(({ photoIds }) => photoIds),
  );
}

/** An operator's reason is free text, so it can name the user or their allergies. */
async function eraseActionReasons({ db }: Transaction, userId: string): Promise<void> {
  const erasure = db.updateTable('operatorActions').set({ reason: '' });
  await erasure
    .where(
      'engagementId',
      'in',
      db.selectFrom('engagements').select('id').where('customerId', '=', userId),
    )
    .execute();
  await erasure
    .where('chefId', '=', selectOwnChefId(db, userId))
    .where('engagementId', 'is', null)
    .where('kind', '<>', 'record_payout')
    .execute();
}

/** Another person's report can quote the user's review. */
async function eraseReviewReports({ db }: Transaction, userId: string): Promise<void> {
  await db.deleteFrom('reviewReports').where('reporterId', '=', userId).execute();
  await db
    .updateTable('reviewReports')
    .set({ reason: '' })
    .where('reviewId', 'in', db.selectFrom('reviews').select('id').where('customerId', '=', userId))
    .execute();
}

/** An open problem report stays in the queue with its category, because the kitchen may still need checking. */
export async function eraseOperationsData(tx: Transaction, userId: string): Promise<void> {
  await eraseProblemReports(tx, userId);
  await eraseActionReasons(tx, userId);
  await eraseReviewReports(tx, userId);
}

export function exportOperationsData(db: Database, userId: string): RawBuilder<unknown> {
  return exportObject({
    problemReports: exportRows(
      db.selectFrom('problemReports').where('reporterId', '=', userId).orderBy('createdAt'),
      ['engagementId', 'category', 'text', 'photoIds', 'outcome', 'createdAt'],
    ),
    reviewReports: exportRows(
      db.selectFrom('reviewReports').where('reporterId', '=', userId).orderBy('createdAt'),
      ['reviewId', 'reason', 'createdAt'],
    ),
  });
}
