import { MAX_ADVANCE_DAYS } from '@chef-hire/core/bookings/time-limits';
import { addDays } from '@chef-hire/core/hours/calendar-dates';
import { formatCalendarDate } from '@chef-hire/kit/format';
import { Chip, ChipRow, FieldError, MonthCalendar, Section } from '@chef-hire/kit/ui';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { BookingSettings } from '../kitchen/kitchen-queries';

interface DaysOffSectionProps {
  control: Control<BookingSettings>;
  /** In the kitchen's zone. */
  today: string;
}

export function DaysOffSection({ control, today }: DaysOffSectionProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'daysOff' });
  const daysOff = field.value;

  function toggleDate(date: string): void {
    const otherDates = daysOff.filter((dayOff) => dayOff !== date);
    field.onChange(daysOff.includes(date) ? otherDates : [...otherDates, date].sort());
  }

  return (
    <Section
      title="Days off"
      description="You get no new bookings or orders for these days. Those that you already have stay."
    >
      <MonthCalendar
        dayRole="checkbox"
        minDate={today}
        maxDate={addDays(today, MAX_ADVANCE_DAYS)}
        selectedDates={daysOff}
        onSelect={toggleDate}
      />
      <ChipRow>
        {daysOff.map((date) => (
          <Chip
            key={date}
            label={formatCalendarDate(date)}
            accessibilityLabel={`Remove ${formatCalendarDate(date)}`}
            trailingIcon={X}
            onPress={() => toggleDate(date)}
          />
        ))}
      </ChipRow>
      <FieldError message={fieldState.error?.message} />
    </Section>
  );
}
