import type { ActionInput } from '@chef-hire/core/operations/actions';
import type { Transaction } from '../../platform/database/transaction';
import { ConflictError, NotFoundError } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import { notifyParty, publishChange } from '../engagements';
import { logEngagementAction } from './action-log';
import { getEngagementForOperator } from './conflict-of-interest';

/** The reporter sees `reason` as the outcome. */
export async function resolveProblem(
  tx: Transaction,
  operator: Viewer,
  reportId: string,
  { reason }: ActionInput,
): Promise<void> {
  const report = await tx.db
    .selectFrom('problemReports')
    .select(['engagementId', 'reporterId', 'resolvedAt'])
    .where('id', '=', reportId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('report'));
  if (report.resolvedAt) {
    throw new ConflictError('already_resolved', 'This report has already been resolved.');
  }
  const engagement = await getEngagementForOperator(tx, report.engagementId, operator);

  await tx.db
    .updateTable('problemReports')
    .set({ outcome: reason, resolvedAt: tx.now })
    .where('id', '=', reportId)
    .execute();
  await logEngagementAction(tx, operator, engagement, { kind: 'resolve_problem', reason });

  publishChange(tx, engagement, [report.reporterId]);
  notifyParty(tx, engagement, report.reporterId, {
    title: 'We answered your report',
    body: `Open ${engagement.kind} ${engagement.shortCode} to see the outcome.`,
    isImportant: true,
  });
}
