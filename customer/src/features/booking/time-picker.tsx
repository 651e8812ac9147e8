import type { DaySlot } from '@chef-hire/core/bookings/availability';
import { formatMinuteOfDay } from '@chef-hire/kit/format';
import { Chip, ChipRow, SegmentedControl, Stack } from '@chef-hire/kit/ui';
import { useState, type ReactNode } from 'react';

const AFTERNOON_START_MINUTE = 12 * 60;
const EVENING_START_MINUTE = 17 * 60;

interface TimePickerProps {
  /** Earliest first, and never empty. */
  slots: DaySlot[];
  /** Minutes after midnight. */
  value: number | undefined;
  onChange: (startMinute: number) => void;
}

function getDayPart({ startMinute }: DaySlot): string {
  if (startMinute < AFTERNOON_START_MINUTE) return 'Morning';
  return startMinute < EVENING_START_MINUTE ? 'Afternoon' : 'Evening';
}

/** The part with the chosen time, or else the latest one with a free time, as most bookings are dinners. */
function getDefaultDayPart(slots: DaySlot[], value: number | undefined): string | undefined {
  const slot =
    slots.find(({ startMinute }) => startMinute === value) ??
    slots.filter(({ isFree }) => isFree).at(-1) ??
    slots.at(-1);
  return slot && getDayPart(slot);
}

/** A refused time can be selected too, so that the form can say why it is refused. */
export function TimePicker({ slots, value, onChange }: TimePickerProps): ReactNode {
  const [chosenDayPart, setChosenDayPart] = useState<string>();
  const dayParts = [...new Set(slots.map(getDayPart))];
  const dayPart =
    dayParts.find((part) => part === chosenDayPart) ?? getDefaultDayPart(slots, value);
  const shownSlots = slots.filter((slot) => getDayPart(slot) === dayPart);

  return (
    <Stack gap={8}>
      {dayParts.length > 1 && (
        <SegmentedControl
          label="Time of day"
          options={dayParts.map((part) => ({ value: part, label: part }))}
          value={dayPart}
          onChange={setChosenDayPart}
        />
      )}
      <ChipRow role="radiogroup" aria-label="Start time">
        {shownSlots.map(({ startMinute, isFree }) => {
          const time = formatMinuteOfDay(startMinute);
          return (
            <Chip
              key={startMinute}
              role="radio"
              label={time}
              accessibilityLabel={isFree ? time : `${time}, unavailable`}
              hasUniformWidth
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
