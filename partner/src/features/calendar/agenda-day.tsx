import type { AgendaEntry } from '@chef-hire/core/bookings/agenda';
import { describeOccasion } from '@chef-hire/core/bookings/descriptions';
import { formatEngagementTitle } from '@chef-hire/kit/engagements';
import { formatCalendarDate, formatTimeRange, joinFacts } from '@chef-hire/kit/format';
import { Badge, ListGroup, ListRow, Section, Text, TextLink } from '@chef-hire/kit/ui';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';

interface AgendaDayProps {
  date: string;
  entries: AgendaEntry[];
  /** The kitchen's zone. A visit is shown in its venue's zone instead. */
  timeZone: string;
  isToday: boolean;
  isDayOff: boolean;
}

function describeWork(entry: AgendaEntry): string {
  const { visit } = entry;
  if (!visit) return formatEngagementTitle(entry);
  const week = visit.repeatWeeks > 1 && `week ${visit.weekNumber} of ${visit.repeatWeeks}`;
  return joinFacts([describeOccasion(visit), week]);
}

function AgendaRow({ entry, timeZone }: { entry: AgendaEntry; timeZone: string }): ReactNode {
  const { engagementId, visit, startAt, endAt, isUnanswered, customerFirstName, city } = entry;
  return (
    <ListRow
      icon={visit ? ChefHat : ShoppingBag}
      title={formatTimeRange(startAt, endAt, visit?.timeZone ?? timeZone)}
      subtitle={`${describeWork(entry)}\n${joinFacts([customerFirstName, city])}`}
      trailing={isUnanswered && <Badge label="New" tone="caution" />}
      href={`/orders/${engagementId}`}
    />
  );
}

export function AgendaDay({
  date,
  entries,
  timeZone,
  isToday,
  isDayOff,
}: AgendaDayProps): ReactNode {
  const title = isToday ? 'Today' : formatCalendarDate(date, 'fullDate');
  const hasOrders = entries.some(({ kind }) => kind === 'order');

  return (
    <Section
      title={title}
      description={isDayOff ? 'Day off' : undefined}
      action={
        hasOrders && (
          <TextLink
            label="Cook list"
            accessibilityLabel={`Cook list for ${title}`}
            color="brand"
            href={`/cook-list?date=${date}`}
          />
        )
      }
    >
      {entries.length === 0 ? (
        <Text color="muted">Nothing is scheduled.</Text>
      ) : (
        <ListGroup>
          {entries.map((entry) => (
            <AgendaRow key={entry.engagementId} entry={entry} timeZone={timeZone} />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
