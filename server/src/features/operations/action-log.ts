import type { Page } from '@chef-hire/core/common/pagination';
import type { ActionQuery, OperatorAction } from '@chef-hire/core/operations/actions';
import { sql, type Insertable } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../platform/database/connection';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../platform/database/pagination';
import type { OperatorActions } from '../../platform/database/tables.gen';
import type { Transaction } from '../../platform/database/transaction';
import type { Viewer } from '../../platform/viewer';
import type { EngagementRecord } from '../engagements';

type LogEntry = Omit<Insertable<OperatorActions>, 'id' | 'operatorEmail' | 'createdAt'>;

export async function logAction(tx: Transaction, operator: Viewer, entry: LogEntry): Promise<void> {
  await tx.db
    .insertInto('operatorActions')
    .values({ ...entry, operatorEmail: operator.authId, createdAt: tx.now })
    .execute();
}

export function logEngagementAction(
  tx: Transaction,
  operator: Viewer,
  engagement: EngagementRecord,
  entry: Omit<LogEntry, 'chefId' | 'engagementId'>,
): Promise<void> {
  return logAction(tx, operator, {
    ...entry,
    chefId: engagement.chefId,
    engagementId: engagement.id,
  });
}

export async function listActions(
  db: Database,
  { chefId, engagementId, cursor }: ActionQuery,
): Promise<Page<OperatorAction>> {
  let query = db
    .selectFrom('operatorActions as actions')
    .innerJoin('chefs', 'chefs.id', 'actions.chefId')
    .leftJoin('engagements', 'engagements.id', 'actions.engagementId')
    .selectAll('actions')
    .select(['chefs.displayName as chefName', 'engagements.shortCode'])
    .orderBy('actions.id', 'desc')
    .limit(sql.lit(PAGE_QUERY_LIMIT));
  if (chefId) query = query.where('actions.chefId', '=', chefId);
  if (engagementId) query = query.where('actions.engagementId', '=', engagementId);
  if (cursor) query = query.where('actions.id', '<', decodeCursor(cursor, z.int()));

  const rows = await query.execute();
  const actions = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return createPage(actions, ({ id }) => id);
}
