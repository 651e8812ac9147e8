import { MAX_ADVANCE_DAYS, MIN_NOTICE_HOURS } from '@chef-hire/core/bookings/time-limits';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@chef-hire/core/common/durations';
import { getLocalDate } from '@chef-hire/core/hours/calendar-dates';
import { DEVICE_TIME_ZONE, formatCalendarDate, useNow } from '@chef-hire/kit/format';
import { Button, MonthCalendar } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { FilterChip } from './filter-chip';

interface DateFilterProps {
  value: string | null;
  onChange: (date: string | null) => void;
}

function DatePicker({ value, onChange }: DateFilterProps): ReactNode {
  const now = useNow();
  const getDateAfter = (durationMs: number): string =>
    getLocalDate(addMilliseconds(now, durationMs), DEVICE_TIME_ZONE);
  return (
    <>
      <MonthCalendar
        minDate={getDateAfter(MIN_NOTICE_HOURS * HOUR_MS)}
        maxDate={getDateAfter(MAX_ADVANCE_DAYS * DAY_MS)}
        selectedDates={value === null ? [] : [value]}
        onSelect={onChange}
      />
      <Button variant="secondary" label="Any date" onPress={() => onChange(null)} />
    </>
  );
}

export function DateFilter({ value, onChange }: DateFilterProps): ReactNode {
  return (
    <FilterChip
      label="Date"
      valueLabel={value === null ? undefined : `Free on ${formatCalendarDate(value)}`}
    >
      {(closeSheet) => (
        <DatePicker
          value={value}
          onChange={(date) => {
            onChange(date);
            closeSheet();
          }}
        />
      )}
    </FilterChip>
  );
}
