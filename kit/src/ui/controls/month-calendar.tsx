import { addMonths, getMonth, listGridWeeks } from '@chef-hire/core/bookings/month-grid';
import { getCalendars, Weekday } from 'expo-localization';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatCalendarDate } from '../../format';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from '../theme';
import { IconButton } from './icon-button';
import { Touchable } from './touchable';

/** expo-localization numbers the weekdays from Sunday, and ISO 8601 from Monday. */
function getFirstIsoWeekday(): number {
  const firstWeekday = getCalendars()[0].firstWeekday ?? Weekday.SUNDAY;
  return firstWeekday === Weekday.SUNDAY ? 7 : firstWeekday - 1;
}

interface MonthCalendarProps {
  minDate: string;
  maxDate: string;
  /** The calendar opens on the month of the first one. */
  selectedDates: readonly string[];
  /** `checkbox` where several dates can be selected. */
  dayRole?: 'radio' | 'checkbox';
  /** Such a date is struck through but still pressable, so that `onSelect` can explain why. */
  isUnavailable?: (date: string) => boolean;
  /** A date with a marker has a dot, and screen readers read the marker after the date. */
  getMarker?: (date: string) => string | undefined;
  onSelect: (date: string) => void;
  /** Receives the month that is now shown, such as `2027-03`. */
  onMonthChange?: (month: string) => void;
}

function DayCell({
  date,
  minDate,
  maxDate,
  selectedDates,
  dayRole = 'radio',
  isUnavailable,
  getMarker,
  onSelect,
}: MonthCalendarProps & { date: string }): ReactNode {
  const styles = useStyles();
  const isInRange = minDate <= date && date <= maxDate;
  const isSelected = selectedDates.includes(date);
  const isStruckThrough = isInRange && isUnavailable?.(date) === true;
  const marker = getMarker?.(date);
  const labelParts = [
    formatCalendarDate(date, 'fullDate'),
    isStruckThrough && 'unavailable',
    marker,
  ];
  const unselectedColor = isStruckThrough ? 'muted' : 'text';

  return (
    <Touchable
      role={dayRole}
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      isDisabled={!isInRange}
      onPress={() => onSelect(date)}
      style={[styles.cell, !isInRange && styles.outOfRange]}
    >
      <View style={[styles.day, isSelected && styles.selectedDay]}>
        <Text
          bold={isInRange && !isStruckThrough}
          color={isSelected ? 'background' : unselectedColor}
          decoration={isStruckThrough ? 'line-through' : undefined}
        >
          {formatCalendarDate(date, 'day')}
        </Text>
        {marker !== undefined && <View style={[styles.dot, isSelected && styles.selectedDot]} />}
      </View>
    </Touchable>
  );
}

/** One month at a time, from `minDate` to `maxDate`. Dates are ISO strings, such as `2027-02-21`. */
export function MonthCalendar(props: MonthCalendarProps): ReactNode {
  const { minDate, maxDate, selectedDates, dayRole, onMonthChange } = props;
  const styles = useStyles();
  const [month, setMonth] = useState(getMonth(selectedDates[0] ?? minDate));
  const title = formatCalendarDate(`${month}-01`, 'monthAndYear');
  const weeks = listGridWeeks(month, getFirstIsoWeekday());

  function showMonth(nextMonth: string): void {
    setMonth(nextMonth);
    onMonthChange?.(nextMonth);
  }

  return (
    <Stack gap={4} style={styles.calendar}>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          isDisabled={month <= getMonth(minDate)}
          onPress={() => showMonth(addMonths(month, -1))}
        />
        <Text role="status" size="large" bold grow align="center">
          {title}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          isDisabled={month >= getMonth(maxDate)}
          onPress={() => showMonth(addMonths(month, 1))}
        />
      </Row>
      <Row gap={0} aria-hidden>
        {weeks[0]?.map((date) => (
          <Text key={date} size="caption" color="muted" grow align="center" numberOfLines={1}>
            {formatCalendarDate(date, 'shortWeekday')}
          </Text>
        ))}
      </Row>
      <View role={dayRole === 'checkbox' ? 'group' : 'radiogroup'} aria-label={title}>
        {weeks.map((dates) => (
          <Row key={dates[0]} gap={0}>
            {dates.map((date) =>
              getMonth(date) === month ? (
                <DayCell key={date} {...props} date={date} />
              ) : (
                <View key={date} style={styles.cell} />
              ),
            )}
          </Row>
        ))}
      </View>
    </Stack>
  );
}

const DAY_SIZE = 40;
const DOT_SIZE = 5;

const useStyles = createThemedStyles((colors) => ({
  // Seven touch targets need more than the padded width of a 320-point screen.
  calendar: { marginHorizontal: -10 },
  cell: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  outOfRange: { opacity: 0.35 },
  day: {
    minWidth: DAY_SIZE,
    minHeight: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selectedDay: { backgroundColor: colors.text },
  dot: {
    position: 'absolute',
    bottom: 4,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.brand,
  },
  selectedDot: { backgroundColor: colors.background },
}));
