import type { PayoutInput } from '@chef-hire/core/earnings/earnings';
import { formatMoney } from '@chef-hire/core/money/format-money';
import { sql } from 'kysely';
import type { Transaction } from '../../platform/database/transaction';
import { ConflictError, InvalidFieldError } from '../../platform/errors';
import { lockChef } from '../chefs';
import { getBalance } from './balances';

/** Idempotent by `payout.id`: a retry changes nothing and returns `isNew: false`. Takes the chef's lock. */
export async function recordPayout(
  tx: Transaction,
  { id, chefId, amount, reference }: PayoutInput,
): Promise<{ isNew: boolean }> {
  const chef = await lockChef(tx, chefId);
  const existingPayout = await tx.db
    .selectFrom('ledgerEntries')
    .select(['chefId', 'paid as amount'])
    .where('kind', '=', sql.lit('payout'))
    .where('sourceId', '=', id)
    .executeTakeFirst();
  if (existingPayout) {
    if (existingPayout.chefId === chefId && existingPayout.amount === amount) {
      return { isNew: false };
    }
    throw new ConflictError(
      'payout_mismatch',
      'This payout was already recorded with other details.',
    );
  }

  const { owed } = await getBalance(tx.db, chefId);
  if (amount > owed) {
    const owedText = formatMoney(Math.max(0, owed), tx.settings.currency);
    throw new InvalidFieldError(
      'amount',
      `This chef is owed ${owedText}. Enter no more than that.`,
    );
  }

  await tx.db
    .insertInto('ledgerEntries')
    .values({ chefId, kind: 'payout', sourceId: id, reference, at: tx.now, paid: amount })
    .execute();
  tx.publishEvent([chef.userId], { type: 'account' });
  return { isNew: true };
}
