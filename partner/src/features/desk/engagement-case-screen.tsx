import { formatCount } from '@chef-hire/core/common/text';
import type { EngagementCase } from '@chef-hire/core/operations/engagement-cases';
import { formatAddress } from '@chef-hire/core/places/format-address';
import { VisitList } from '@chef-hire/kit/bookings';
import { QueryScreen } from '@chef-hire/kit/data';
import {
  formatEngagementTitle,
  MoveButtons,
  StatusBadge,
  Timeline,
} from '@chef-hire/kit/engagements';
import { formatDateTime } from '@chef-hire/kit/format';
import { MessageHistory } from '@chef-hire/kit/messages';
import { ChefAvatar } from '@chef-hire/kit/photos';
import { ProblemCard } from '@chef-hire/kit/problems';
import { Card, Columns, ListGroup, ListRow, Notice, Screen, Section } from '@chef-hire/kit/ui';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionButton } from './action-button';
import { ActionHistory } from './action-log';
import { ContentsSection } from './contents-section';
import {
  resolveProblem,
  retrySettlement,
  sendOperatorMove,
  sendOperatorSkip,
} from './desk-mutations';
import { useEngagementCase } from './desk-queries';
import { FactList } from './fact-list';
import { MoneySection } from './money-section';

const SCREEN_PROPS = { width: 'wide', backHref: '/desk' } as const;

function SettlementFailure({ engagement, settlementFailure }: EngagementCase): ReactNode {
  if (!settlementFailure) return null;
  const { reason, attemptCount, retryAt } = settlementFailure;
  return (
    <Notice
      tone="danger"
      title={`A refund or charge has failed ${formatCount(attemptCount, 'time')}`}
      message={`${reason}\nNext retry: ${formatDateTime(retryAt)}`}
    >
      <ActionButton
        label="Retry now"
        variant="outline"
        size="small"
        consequence="The payment provider is asked again. Money never moves twice."
        onSubmit={(input) => retrySettlement(engagement.id, input)}
      />
    </Notice>
  );
}

function Problems({ problems }: EngagementCase): ReactNode {
  return problems.map((report) => (
    <Section key={report.id} title={`Report from the ${report.reporterRole}`}>
      <ProblemCard report={report}>
        <ActionButton
          label="Resolve"
          size="small"
          consequence="The report leaves the queue. Make any refund first."
          reasonHint={`The ${report.reporterRole} sees it as the outcome.`}
          onSubmit={(input) => resolveProblem(report.id, input)}
        />
      </ProblemCard>
    </Section>
  ));
}

function Parties({ engagement: { chef, address, order }, customer }: EngagementCase): ReactNode {
  return (
    <Section title="People">
      <FactList
        facts={{
          Customer: customer.name || 'No name on file',
          Contact: customer.contacts.join('\n'),
          Address: address && formatAddress(address),
          Courier: order?.courier?.firstName,
        }}
      />
      <ListGroup>
        <ListRow
          title={chef.displayName}
          subtitle="Chef"
          leading={<ChefAvatar chef={chef} />}
          href={`/desk/chefs/${chef.id}`}
        />
      </ListGroup>
    </Section>
  );
}

function Progress({ engagement }: EngagementCase): ReactNode {
  if (engagement.status === 'draft') {
    return <Notice message="This was never placed. Only the hold on the card must be released." />;
  }

  const etaAt = engagement.order?.etaAt;
  return (
    <Section title="Timeline" description={etaAt ? `Expected ${formatDateTime(etaAt)}` : undefined}>
      <Card>
        <Timeline engagement={engagement} />
        <MoveButtons
          engagement={engagement}
          sendMove={(request) => sendOperatorMove(engagement.id, request)}
        />
      </Card>
    </Section>
  );
}

function EngagementCaseView(engagementCase: EngagementCase): ReactNode {
  const { engagement } = engagementCase;
  return (
    <Screen
      {...SCREEN_PROPS}
      title={formatEngagementTitle(engagement)}
      headerAction={<StatusBadge status={engagement.status} viewerRole="operator" />}
    >
      <Columns
        left={
          <>
            <SettlementFailure {...engagementCase} />
            <Problems {...engagementCase} />
            <ContentsSection {...engagementCase} />
            <MoneySection {...engagementCase} />
            <VisitList
              engagement={engagement}
              sendSkip={(request) => sendOperatorSkip(engagement.id, request)}
            />
          </>
        }
        right={
          <>
            <Parties {...engagementCase} />
            <Progress {...engagementCase} />
            <Section title="Messages">
              <MessageHistory engagement={engagement} />
            </Section>
            <ActionHistory engagementId={engagement.id} />
          </>
        }
      />
    </Screen>
  );
}

export function EngagementCaseScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen {...SCREEN_PROPS} query={useEngagementCase(id)} title="Order or booking">
      {(engagementCase) => <EngagementCaseView {...engagementCase} />}
    </QueryScreen>
  );
}
