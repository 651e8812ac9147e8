import { hasFreeSlot, listDaySlots } from '@chef-hire/core/bookings/availability';
import { describeClosedDay } from '@chef-hire/core/bookings/booking-problems';
import type { BookingCalendar } from '@chef-hire/core/bookings/schemas';
import { HOUR_MS } from '@chef-hire/core/common/durations';
import { getLocalDate } from '@chef-hire/core/hours/calendar-dates';
import { resolveWallClockMs } from '@chef-hire/core/hours/wall-clock';
import { formatCalendarDate, formatTimeRange, getTimeZoneLabel } from '@chef-hire/kit/format';
import { FieldError, LiveRegion, Notice, Stack, Text } from '@chef-hire/kit/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DatePicker } from './date-picker';
import { TimePicker } from './time-picker';
import { useBookingField, type BookingForm } from './use-booking-form';

interface StartSectionProps {
  booking: BookingForm;
  calendar: BookingCalendar;
  now: Date;
}

function ClosedDayNotice({ message }: { message: string }): ReactNode {
  return (
    <LiveRegion role="alert" message={message}>
      <Notice tone="caution" message={message} />
    </LiveRegion>
  );
}

/** The chosen time may be in another part of the day, so it is repeated here with the visit's end. */
function VisitTime({
  booking: { values, timeZone, billedHours },
}: {
  booking: BookingForm;
}): ReactNode {
  const startMs = resolveWallClockMs(values.startDate, values.startMinute ?? 0, timeZone);
  if (values.startMinute !== undefined) {
    const timeRange = formatTimeRange(startMs, startMs + billedHours * HOUR_MS, timeZone);
    return (
      <Text size="small" bold>
        {formatCalendarDate(values.startDate)}, {timeRange}
      </Text>
    );
  }

  const timeZoneLabel = getTimeZoneLabel(startMs, timeZone);
  if (timeZoneLabel === undefined) return null;
  return (
    <Text size="small" color="muted">
      Times are {timeZoneLabel}.
    </Text>
  );
}

export function StartSection({ booking, calendar, now }: StartSectionProps): ReactNode {
  const { form, values, timeZone, billedHours } = booking;
  const { error, ...timeProps } = useBookingField(booking, 'startMinute');

  const day = { date: values.startDate, timeZone, billedHours };
  const slots = listDaySlots(calendar, day, now);

  function selectDate(date: string): void {
    form.setValue('startDate', date);
    form.clearErrors(['startMinute', 'repeatWeeks']);
    router.setParams({ date });
  }

  return (
    <Stack>
      <DatePicker
        today={getLocalDate(now, timeZone)}
        value={day.date}
        isUnavailable={(date) => !hasFreeSlot(calendar, { ...day, date }, now)}
        onChange={selectDate}
      />
      {slots.length === 0 ? (
        <ClosedDayNotice message={describeClosedDay(calendar, day, now)} />
      ) : (
        <Stack gap={4}>
          <TimePicker slots={slots} {...timeProps} />
          <FieldError message={error} />
          <VisitTime booking={booking} />
        </Stack>
      )}
    </Stack>
  );
}
