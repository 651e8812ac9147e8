import type { Page } from '@chef-hire/core/common/pagination';
import { idSchema } from '@chef-hire/core/common/scalars';
import type { Balance, ChefBalance } from '@chef-hire/core/earnings/earnings';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../platform/database/pagination';

const EMPTY_BALANCE: Balance = { earned: 0, paid: 0, owed: 0 };

export async function getBalance(db: Database, chefId: string): Promise<Balance> {
  const balance = await db
    .selectFrom('balances')
    .select(['earned', 'paid', 'owed'])
    .where('chefId', '=', chefId)
    .executeTakeFirst();
  return balance ?? EMPTY_BALANCE;
}

/** Lists the chefs whose balance is not zero, including suspended and closed kitchens. */
export async function listOpenBalances(db: Database, cursor?: string): Promise<Page<ChefBalance>> {
  let query = db
    .selectFrom('balances')
    .innerJoin('chefs', 'chefs.id', 'balances.chefId')
    .select(['chefId', 'displayName', 'earned', 'paid', 'owed'])
    // The literal lets a prepared statement use the partial index balances_open.
    .where('owed', '<>', sql.lit(0))
    .orderBy('chefId')
    .limit(sql.lit(PAGE_QUERY_LIMIT));
  if (cursor) query = query.where('chefId', '>', decodeCursor(cursor, idSchema));
  return createPage(await query.execute(), (balance) => balance.chefId);
}
