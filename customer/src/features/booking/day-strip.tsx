import { formatCalendarDate } from '@chef-hire/kit/format';
import { ChipRow, createThemedStyles, RADII, Text, Touchable } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';

interface DayStripProps {
  dates: string[];
  selectedDate: string;
  isUnavailable: (date: string) => boolean;
  onSelect: (date: string) => void;
}

interface DayTileProps {
  date: string;
  isSelected: boolean;
  isUnavailable: boolean;
  onPress: () => void;
}

function DayTile({ date, isSelected, isUnavailable, onPress }: DayTileProps): ReactNode {
  const styles = useStyles();
  const fullDate = formatCalendarDate(date, 'fullDate');
  const unselectedColor = isUnavailable ? 'muted' : 'text';
  const color = isSelected ? 'background' : unselectedColor;
  const decoration = isUnavailable ? 'line-through' : undefined;

  return (
    <Touchable
      role="radio"
      aria-label={isUnavailable ? `${fullDate}, unavailable` : fullDate}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isUnavailable && styles.unavailable, isSelected && styles.selected]}
    >
      <Text size="caption" color={color} decoration={decoration}>
        {formatCalendarDate(date, 'shortWeekday')}
      </Text>
      <Text size="large" bold color={color} decoration={decoration}>
        {formatCalendarDate(date, 'day')}
      </Text>
    </Touchable>
  );
}

export function DayStrip({
  dates,
  selectedDate,
  isUnavailable,
  onSelect,
}: DayStripProps): ReactNode {
  return (
    <ChipRow role="radiogroup" aria-label="Date" isScrollable>
      {dates.map((date) => (
        <DayTile
          key={date}
          date={date}
          isSelected={date === selectedDate}
          isUnavailable={isUnavailable(date)}
          onPress={() => onSelect(date)}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minWidth: 52,
    alignItems: 'center',
    padding: 8,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  unavailable: { backgroundColor: colors.background },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
}));
