import { PROBLEM_LABELS, type ProblemReport } from '@chef-hire/core/operations/reports';
import type { ReactNode } from 'react';
import { formatDateTime } from '../format';
import { PhotoGallery } from '../photos';
import { Badge, Card, Notice, Row, Text, TitleBlock } from '../ui';

interface ProblemCardProps {
  report: ProblemReport;
  /** Shown in place of the outcome while the report is open. */
  children: ReactNode;
}

export function ProblemCard({ report, children }: ProblemCardProps): ReactNode {
  const isOpen = report.resolvedAt === null;
  return (
    <Card>
      <Row align="flex-start">
        <TitleBlock
          title={PROBLEM_LABELS[report.category]}
          subtitle={`Reported ${formatDateTime(report.createdAt)}`}
          color={report.category === 'allergic_reaction' ? 'danger' : 'text'}
        />
        <Badge label={isOpen ? 'Open' : 'Resolved'} tone={isOpen ? 'caution' : 'good'} />
      </Row>
      {report.text !== '' && <Text align="auto">{report.text}</Text>}
      <PhotoGallery photoIds={report.photoIds} isPublic={false} />
      {isOpen && children}
      {report.outcome !== '' && <Notice tone="good" title="Outcome" message={report.outcome} />}
    </Card>
  );
}
