import type { Transaction } from '../../platform/database/transaction';

export async function eraseOrderData({ db }: Transaction, userId: string): Promise<void> {
  const engagementIds = db.selectFrom('engagements').select('id').where('customerId', '=', userId);
  await db
    .updateTable('orderLines')
    .set({ note: '' })
    .where('engagementId', 'in', engagementIds)
    .execute();
}
