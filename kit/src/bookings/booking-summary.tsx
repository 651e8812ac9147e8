import { describeIngredients, describeOccasion } from '@chef-hire/core/bookings/descriptions';
import type { BookingDetails, Visit } from '@chef-hire/core/bookings/schemas';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { getLocalDate } from '@chef-hire/core/hours/calendar-dates';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { formatCalendarDate, formatTimeRange } from '../format';
import { Icon, Row, Stack, TitleBlock } from '../ui';

interface SummaryRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

function SummaryRow({ icon, title, subtitle }: SummaryRowProps): ReactNode {
  return (
    <Row gap={12} align="flex-start" accessible>
      <Icon icon={icon} color="muted" />
      <TitleBlock title={title} subtitle={subtitle} />
    </Row>
  );
}

/** "Sunday, February 21" or "8 weeks from Sun, Feb 21". */
function describeDates({ repeatWeeks, timeZone }: BookingDetails, firstVisit: Visit): string {
  const date = getLocalDate(new Date(firstVisit.startAt), timeZone);
  if (repeatWeeks === 1) return formatCalendarDate(date, 'fullDate');
  return `${repeatWeeks} weeks from ${formatCalendarDate(date)}`;
}

function describeTimes({ hours, minHours, timeZone }: BookingDetails, visit: Visit): string {
  const timeRange = formatTimeRange(visit.startAt, visit.endAt, timeZone);
  return hours < minHours ? `${timeRange}\n${hours} h requested, ${minHours} h minimum` : timeRange;
}

/** When, for whom and what to cook. It has no frame, address, allergies or price. */
export function BookingSummary({ engagement }: { engagement: Engagement }): ReactNode {
  const { booking, viewerRole } = engagement;
  const firstVisit = booking?.visits[0];
  if (!firstVisit) return null;

  return (
    <Stack>
      <SummaryRow
        icon={CalendarDays}
        title={describeDates(booking, firstVisit)}
        subtitle={describeTimes(booking, firstVisit)}
      />
      <SummaryRow
        icon={Users}
        title={describeOccasion(booking)}
        subtitle={describeIngredients(booking.includesIngredients, viewerRole)}
      />
      {booking.menuWish !== '' && (
        <SummaryRow icon={NotebookPen} title="Menu wish" subtitle={booking.menuWish} />
      )}
    </Stack>
  );
}
