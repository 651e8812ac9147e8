import { engagementSchema, type Engagement } from '@chef-hire/core/engagements/schemas';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import { selectEngagementDetails } from './detail-query';
import { presentEngagement } from './present-engagement';

/** Erases the snapshots and free text on a customer's engagements. Amounts and statuses stay. */
export async function eraseEngagementData({ db }: Transaction, userId: string): Promise<void> {
  const engagementIds = db.selectFrom('engagements').select('id').where('customerId', '=', userId);
  await db
    .updateTable('engagements')
    .set({
      address: null,
      dietaryNote: '',
      allergens: [],
      allergies: '',
      allergiesConfirmedAt: null,
    })
    .where('customerId', '=', userId)
    .execute();
  await db
    .updateTable('statusEvents')
    .set({ reason: '' })
    .where('engagementId', 'in', engagementIds)
    .where('reason', '<>', '')
    .execute();
  await db
    .updateTable('refunds')
    .set({ reason: '' })
    .where('engagementId', 'in', engagementIds)
    .execute();
}

/** The customer's orders and bookings, as the API shows them. */
export async function exportEngagementData(db: Database, userId: string): Promise<Engagement[]> {
  const rows = await selectEngagementDetails(db)
    .where('engagements.customerId', '=', userId)
    .orderBy('engagements.createdAt')
    .execute();
  return rows.map((row) =>
    engagementSchema.parse(presentEngagement(row, 'customer', row.updatedAt)),
  );
}
