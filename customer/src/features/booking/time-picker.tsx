import type { DaySlot } from '@chef-hire/core/bookings/availability';
import { formatMinuteOfDay } from '@chef-hire/kit/format';
import { Chip, ChipRow, Stack, Text } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';

const DAY_PARTS = [
  { label: 'Night', startHour: 0, endHour: 6 },
  { label: 'Morning', startHour: 6, endHour: 12 },
  { label: 'Afternoon', startHour: 12, endHour: 17 },
  { label: 'Evening', startHour: 17, endHour: 24 },
];

interface TimePickerProps {
  slots: DaySlot[];
  /** Minutes after midnight. */
  value: number | undefined;
  onChange: (startMinute: number) => void;
}

function DayPartRow({
  label,
  slots,
  value,
  onChange,
}: TimePickerProps & { label: string }): ReactNode {
  if (slots.length === 0) return null;

  return (
    <Stack gap={0}>
      <Text size="caption" color="muted">
        {label}
      </Text>
      <ChipRow isScrollable>
        {slots.map(({ startMinute, isFree }) => {
          const time = formatMinuteOfDay(startMinute);
          return (
            <Chip
              key={startMinute}
              role="radio"
              label={time}
              hasUniformWidth
              accessibilityLabel={isFree ? time : `${time}, unavailable`}
              isSelected={startMinute === value}
              isUnavailable={!isFree}
              onPress={() => onChange(startMinute)}
            />
          );
        })}
      </ChipRow>
    </Stack>
  );
}

/** A refused time can be selected too, so that the form can say why it is refused. */
export function TimePicker({ slots, ...choiceProps }: TimePickerProps): ReactNode {
  return (
    <Stack gap={4} role="radiogroup" aria-label="Start time">
      {DAY_PARTS.map(({ label, startHour, endHour }) => (
        <DayPartRow
          key={label}
          label={label}
          slots={slots.filter(
            ({ startMinute }) => startHour * 60 <= startMinute && startMinute < endHour * 60,
          )}
          {...choiceProps}
        />
      ))}
    </Stack>
  );
}
