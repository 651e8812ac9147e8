import type { Transaction } from '../../platform/database/transaction';

export async function eraseBookingData({ db }: Transaction, userId: string): Promise<void> {
  const engagementIds = db.selectFrom('engagements').select('id').where('customerId', '=', userId);
  await db
    .updateTable('bookings')
    .set({ menuWish: '' })
    .where('engagementId', 'in', engagementIds)
    .execute();
}
