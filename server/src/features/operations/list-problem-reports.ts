import type { ProblemReport } from '@chef-hire/core/operations/reports';
import type { Database } from '../../platform/database/connection';

/** Oldest first. Without `reporterId`, it lists the reports of both parties. */
export async function listProblemReports(
  db: Database,
  filter: { engagementId: string; reporterId?: string },
): Promise<ProblemReport[]> {
  const reports = await db
    .selectFrom('problemReports')
    .select(['id', 'reporterRole', 'category', 'text', 'photoIds'])
    .select(['outcome', 'createdAt', 'resolvedAt'])
    .where((builder) => builder.and(filter))
    .orderBy('createdAt')
    .execute();
  return reports.map((report) => ({
    ...report,
    createdAt: report.createdAt.toISOString(),
    resolvedAt: report.resolvedAt?.toISOString() ?? null,
  }));
}
