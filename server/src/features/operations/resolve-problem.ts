import type { ActionInput } from '@chef-hire/core/operations/actions';
import type { Transaction } from '../../platform/database/transaction';
import { ConflictError, NotFoundError } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import { notifyUser } from '../notifications';
import { logEngagementAction } from './action-log';
import { getEngagementForOperator } from './engagement-access';

/** The reporter sees `reason` as the outcome. */
export async function resolveProblem(
  tx: Transaction,
  operator: Viewer,
  reportId: string,
  { reason }: ActionInput,
): Promise<void> {
  const report = await tx.db
    .selectFrom('problemReports')
    .select(['engagementId', 'reporterId', 'reporterRole', 'resolvedAt'])
    .where('id', '=', reportId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('report'));
  if (report.resolvedAt)
    throw new ConflictError('already_resolved', 'This report has already been resolved.');
  const engagement = await getEngagementForOperator(tx.db, report.engagementId, operator);

  await tx.db
    .updateTable('problemReports')
    .set({ outcome: reason, resolvedAt: tx.now })
    .where('id', '=', reportId)
    .execute();
  await logEngagementAction(tx, operator, engagement, { kind: 'resolve_problem', reason });

  const parent = { parentType: engagement.kind, parentId: engagement.id };
  tx.publishEvent([report.reporterId], { type: 'changed', ...parent });
  notifyUser(tx, report.reporterId, {
    app: report.reporterRole === 'customer' ? 'customer' : 'partner',
    channels: ['push', 'contact'],
    title: 'We answered your report',
    body: `Open ${engagement.kind} ${engagement.shortCode} to see the outcome.`,
    data: parent,
  });
}
