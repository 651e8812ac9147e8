import type { Transaction } from '../../platform/database/transaction';

export async function erasePhotoData(tx: Transaction, userId: string): Promise<void> {
  await tx.db.deleteFrom('photos').where('ownerId', '=', userId).execute();
}
