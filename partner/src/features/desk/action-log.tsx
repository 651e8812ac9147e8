import {
  ACTION_KIND_LABELS,
  type ActionQuery,
  type OperatorAction,
} from '@chef-hire/core/operations/actions';
import { PagedList, QueryView, useMoneyFormatter } from '@chef-hire/kit/data';
import { formatDateWithYear, formatTime, joinFacts } from '@chef-hire/kit/format';
import { Button, Card, EmptyState, Row, Section, Text } from '@chef-hire/kit/ui';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useActionLog } from './desk-queries';

function getSubjectHref({ chefId, engagementId }: OperatorAction): string {
  return engagementId ? `/desk/engagements/${engagementId}` : `/desk/chefs/${chefId}`;
}

interface ActionCardProps {
  action: OperatorAction;
  /** Names the kitchen and links to the case, for use outside that case. */
  showsSubject?: boolean;
}

function ActionCard({ action, showsSubject }: ActionCardProps): ReactNode {
  const formatAmount = useMoneyFormatter();
  const { kind, amount, detail, reason, chefName, shortCode, operatorEmail, createdAt } = action;
  const title = joinFacts([
    ACTION_KIND_LABELS[kind],
    amount !== null && formatAmount(amount),
    detail,
  ]);

  return (
    <Card href={showsSubject ? getSubjectHref(action) : undefined} gap={4}>
      <Row wrap gap={4} justify="space-between">
        <Text bold>{title}</Text>
        <Text
          size="small"
          color="muted"
        >{`${formatDateWithYear(createdAt)}, ${formatTime(createdAt)}`}</Text>
      </Row>
      <Text>{reason || 'The reason was erased with a deleted account.'}</Text>
      <Text size="small" color="muted">
        {joinFacts([`By ${operatorEmail}`, shortCode, showsSubject && chefName])}
      </Text>
    </Card>
  );
}

export function LogSection(): ReactNode {
  return (
    <PagedList
      query={useActionLog({})}
      getKey={({ id }) => String(id)}
      renderItem={(action) => <ActionCard action={action} showsSubject />}
      empty={
        <EmptyState
          icon={ScrollText}
          title="No actions yet"
          message="Everything that an operator does appears here, with who did it and why."
        />
      }
    />
  );
}

/** The log of one chef or engagement, for use inside a scrolling screen. */
export function ActionHistory(filter: Omit<ActionQuery, 'cursor'>): ReactNode {
  const query = useActionLog(filter);
  return (
    <Section title="Operator log">
      <QueryView query={query}>
        {({ pages }) => {
          const actions = pages.flatMap((page) => page.items);
          if (actions.length === 0) return <Text color="muted">No actions yet.</Text>;
          return actions.map((action) => <ActionCard key={action.id} action={action} />);
        }}
      </QueryView>
      {query.hasNextPage && (
        <Button
          label="Show earlier actions"
          variant="plain"
          size="small"
          isPending={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
