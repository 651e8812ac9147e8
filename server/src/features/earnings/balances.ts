import type { Page } from '@chef-hire/core/common/pagination';
import { idSchema } from '@chef-hire/core/common/scalars';
import type { Balance, ChefBalance } from '@chef-hire/core/earnings/earnings';
import { sql, type AliasedRawBuilder, type Expression } from 'kysely';
import type { Database } from '../../platform/database/connection';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../platform/database/pagination';
import { selectLedger } from './ledger';

function selectBalance(chefId: Expression<string>): AliasedRawBuilder<Balance, 'balance'> {
  return sql<Balance>`(
    select coalesce(sum(earned), 0) as earned, coalesce(sum(paid), 0) as paid,
      coalesce(sum(earned - paid), 0) as owed
    from ${selectLedger(chefId)} as ledger
  )`.as('balance');
}

export function getBalance(db: Database, chefId: string): Promise<Balance> {
  return db
    .selectFrom(selectBalance(sql.val(chefId)))
    .selectAll()
    .executeTakeFirstOrThrow();
}

/** Lists the chefs whose balance is not zero, including suspended and closed kitchens. */
export async function listOpenBalances(db: Database, cursor?: string): Promise<Page<ChefBalance>> {
  let query = db
    .selectFrom('chefs')
    .crossJoinLateral(selectBalance(sql.ref('chefs.id')))
    .select(['chefs.id as chefId', 'displayName', 'earned', 'paid', 'owed'])
    .where('owed', '<>', 0)
    .orderBy('chefs.id')
    .limit(PAGE_QUERY_LIMIT);
  if (cursor) query = query.where('chefs.id', '>', decodeCursor(cursor, idSchema));
  return createPage(await query.execute(), (balance) => balance.chefId);
}
