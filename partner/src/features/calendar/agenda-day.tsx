import type { AgendaEntry } from '@chef-hire/core/bookings/agenda';
import { describeOccasion } from '@chef-hire/core/bookings/descriptions';
import { isUnanswered } from '@chef-hire/core/tracking/schedule';
import { formatEngagementTitle, formatItemCount } from '@chef-hire/kit/engagements';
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

function describeEntry({ engagement, visit }: AgendaEntry): string {
  const { booking, order, customer } = engagement;
  if (booking && visit) {
    const week =
      booking.repeatWeeks > 1 ? ` · week ${visit.weekNumber} of ${booking.repeatWeeks}` : '';
    return `${describeOccasion(booking)}${week}\n${customer.firstName} · ${customer.area}`;
  }
  return joinFacts([formatEngagementTitle(engagement), order && formatItemCount(order)]);
}

function AgendaRow({ entry, timeZone }: { entry: AgendaEntry; timeZone: string }): ReactNode {
  const { engagement, visit, startMs, endMs } = entry;
  return (
    <ListRow
      icon={visit ? ChefHat : ShoppingBag}
      title={formatTimeRange(startMs, endMs, engagement.booking?.timeZone ?? timeZone)}
      subtitle={describeEntry(entry)}
      trailing={isUnanswered(engagement) && <Badge label="New" tone="caution" />}
      href={`/orders/${engagement.id}`}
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
  const hasOrders = entries.some(({ engagement }) => engagement.kind === 'order');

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
            <AgendaRow key={entry.engagement.id} entry={entry} timeZone={timeZone} />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
