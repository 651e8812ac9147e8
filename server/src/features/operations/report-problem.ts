import { isDeepStrictEqual } from 'node:util';
import type { ProblemInput, ProblemReport } from '@chef-hire/core/operations/reports';
import type { Transaction } from '../../platform/database/transaction';
import { ConflictError, ForbiddenError } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import { lockUser } from '../accounts';
import { getEngagementForViewer } from '../engagements';
import { attachPhotos } from '../photos';
import { notifyOfUrgentReport, publishDeskChange } from './operator-notices';
import { listProblemReports } from './list-problem-reports';

/** For one reporter on one engagement. It allows a report for each visit of the longest series. */
const MAX_REPORT_COUNT = 20;

function isSameReport(
  { id, category, text, photoIds }: ProblemReport,
  input: ProblemInput,
): boolean {
  return isDeepStrictEqual({ id, category, text, photoIds }, input);
}

/** A repeated request changes nothing. */
export async function reportProblem(
  tx: Transaction,
  viewer: Viewer,
  engagementId: string,
  input: ProblemInput,
): Promise<void> {
  const reporterId = viewer.userId;
  await lockUser(tx, reporterId);
  const { engagement, role } = await getEngagementForViewer(tx.db, engagementId, viewer);
  if (role !== 'customer' && role !== 'chef') {
    throw new ForbiddenError('Only the customer or the chef can report a problem.');
  }
  if (engagement.status === 'draft') {
    throw new ConflictError('not_placed', `This ${engagement.kind} hasn't been placed yet.`);
  }

  const earlierReports = await listProblemReports(tx.db, { engagementId, reporterId });
  if (earlierReports.some((report) => isSameReport(report, input))) return;
  if (earlierReports.length >= MAX_REPORT_COUNT) {
    throw new ConflictError(
      'too_many_reports',
      `You can send up to ${MAX_REPORT_COUNT} reports about one ${engagement.kind}.`,
    );
  }

  await attachPhotos(tx, reporterId, input.photoIds, 'owner_and_operators', 'photoIds');
  await tx.db
    .insertInto('problemReports')
    .values({ ...input, engagementId, reporterId, reporterRole: role, createdAt: tx.now })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () =>
        new ConflictError(
          'already_reported',
          'We already have this report. Send a new one to add to it.',
        ),
    );

  await publishDeskChange(tx);
  if (input.category === 'allergic_reaction') await notifyOfUrgentReport(tx, engagement.shortCode);
}
