import type { ReactNode } from 'react';
import { Section, Text } from '../ui';
import { ProblemCard } from './problem-card';
import { useProblemReports } from './report-queries';

/** The viewer's own reports and their outcomes. Most engagements have none, so it has no loading state. */
export function ProblemReports({ engagementId }: { engagementId: string }): ReactNode {
  const reports = useProblemReports(engagementId).data?.items ?? [];
  if (reports.length === 0) return null;
  return (
    <Section title="Your reports">
      {reports.map((report) => (
        <ProblemCard key={report.id} report={report}>
          <Text size="small" color="muted">
            We are looking into it. The outcome will appear here.
          </Text>
        </ProblemCard>
      ))}
    </Section>
  );
}
