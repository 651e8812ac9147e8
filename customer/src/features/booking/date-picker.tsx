import { listDates } from '@chef-hire/core/bookings/month-grid';
import { MAX_ADVANCE_DAYS } from '@chef-hire/core/bookings/time-limits';
import { addDays } from '@chef-hire/core/hours/calendar-dates';
import { formatCalendarDate } from '@chef-hire/kit/format';
import { Button, MonthCalendar, Row, Sheet, Stack, Text, useIsDesktop } from '@chef-hire/kit/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { DayStrip } from './day-strip';

/** The strip does not scroll on a desktop, so it has as many days as fit. */
const STRIP_DAY_COUNTS = { phone: 14, desktop: 10 };
const DAY_COUNT_BEFORE_ANCHOR = 2;

interface DatePickerProps {
  /** In the venue's zone. */
  today: string;
  value: string;
  isUnavailable: (date: string) => boolean;
  onChange: (date: string) => void;
}

/** A strip of days, and a month view that moves the strip up to a year ahead. */
export function DatePicker({ today, value, isUnavailable, onChange }: DatePickerProps): ReactNode {
  const [isMonthViewOpen, setIsMonthViewOpen] = useState(false);
  // Separate from `value`, so that the strip stays still when one of its own days is tapped.
  const [anchorDate, setAnchorDate] = useState(value);

  const dayCount = STRIP_DAY_COUNTS[useIsDesktop() ? 'desktop' : 'phone'];
  const maxDate = addDays(today, MAX_ADVANCE_DAYS);
  const stripDates = listDates(addDays(anchorDate, -DAY_COUNT_BEFORE_ANCHOR), dayCount);

  function selectFromMonthView(date: string): void {
    onChange(date);
    setAnchorDate(date);
    setIsMonthViewOpen(false);
  }

  return (
    <Stack gap={0}>
      <Row>
        <Text bold grow>
          {formatCalendarDate(value, 'monthAndYear')}
        </Text>
        <Button
          variant="plain"
          size="small"
          icon={CalendarDays}
          label="More dates"
          onPress={() => setIsMonthViewOpen(true)}
        />
      </Row>
      <DayStrip
        key={anchorDate}
        dates={stripDates.filter((date) => today <= date && date <= maxDate)}
        selectedDate={value}
        isUnavailable={isUnavailable}
        onSelect={onChange}
      />
      <Sheet
        title="Choose a date"
        isOpen={isMonthViewOpen}
        onClose={() => setIsMonthViewOpen(false)}
      >
        <MonthCalendar
          minDate={today}
          maxDate={maxDate}
          selectedDates={[value]}
          isUnavailable={isUnavailable}
          onSelect={selectFromMonthView}
        />
      </Sheet>
    </Stack>
  );
}
