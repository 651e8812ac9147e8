import type { ParseResult } from '../common/parse-result';
import { MAX_PERIODS_PER_DAY, MINUTES_PER_DAY, type DayPeriod } from './schemas';

const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;

const CLOSED_PATTERN = /^(closed?|off|day off|none|[-–—]?)$/;
const ALL_DAY_PATTERN = /^(open )?(all day|24 ?(h|hrs?|hours?)|24\/7)$/;
const PERIOD_SEPARATOR = /[,;&+/]|\band\b/;
const RANGE_SEPARATOR = /[\p{Pd}−~]+|\b(?:to|until|till?)\b/u;
/** Captures the hour, the minute and the meridiem of "5", "530", "17:00", "17h30" or "5:30 p.m.". */
const TIME_PATTERN = /^(\d{1,2})(?:[:.h]?([0-5]\d)|h)? ?(?:([ap])\.? ?(?:m\.?)?)?$/;

interface TypedTime {
  /** Minutes after midnight. An ambiguous time is read as on a 24-hour clock. */
  minute: number;
  notation: '12-hour' | '24-hour' | 'ambiguous';
}

function parseTime(text: string): TypedTime | undefined {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) return undefined;
  const [, hourText = '', minuteText = '0', meridiem] = match;
  const hour = Number(hourText);
  const minute = hour * 60 + Number(minuteText);

  if (meridiem) {
    if (hour < 1 || hour > 12) return undefined;
    const offsetMinutes = meridiem === 'p' ? HALF_DAY_MINUTES : 0;
    return { minute: (minute % HALF_DAY_MINUTES) + offsetMinutes, notation: '12-hour' };
  }
  if (minute > MINUTES_PER_DAY) return undefined;
  const is24Hour = hour > 12 || hourText.startsWith('0');
  return { minute: minute % MINUTES_PER_DAY, notation: is24Hour ? '24-hour' : 'ambiguous' };
}

/** The time until a clock whose cycle is `cycleMinutes` next shows `end`. It is never zero. */
function computeMinutesBetween(start: TypedTime, end: TypedTime, cycleMinutes: number): number {
  return (end.minute - start.minute + MINUTES_PER_DAY) % cycleMinutes || cycleMinutes;
}

/** When only one time has am or pm, as in "5-9pm" or "9am-5", the shorter reading is meant. */
function resolvePeriod(start: TypedTime, end: TypedTime): DayPeriod {
  const isStartInferred = start.notation === 'ambiguous' && end.notation === '12-hour';
  const isEndInferred = start.notation === '12-hour' && end.notation === 'ambiguous';
  const cycleMinutes = isStartInferred || isEndInferred ? HALF_DAY_MINUTES : MINUTES_PER_DAY;
  const durationMinutes = computeMinutesBetween(start, end, cycleMinutes);
  const startMinute = isStartInferred
    ? (end.minute - durationMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY
    : start.minute;
  return { startMinute, endMinute: startMinute + durationMinutes };
}

/** "5-9" could be morning or evening. "10:00-12:30" is accepted, because a 24-hour clock has no other way to write it. */
function isAmbiguousPeriod(text: string, start: TypedTime, end: TypedTime): boolean {
  const isLateMorning = text.includes(':') && start.minute >= 10 * 60 && start.minute < end.minute;
  return start.notation === 'ambiguous' && end.notation === 'ambiguous' && !isLateMorning;
}

/** "17-9" more likely ends at 9 PM than the next morning, whereas "22-6" is a plausible night. */
function isAmbiguousEnd(start: TypedTime, end: TypedTime): boolean {
  const { startMinute, endMinute } = resolvePeriod(start, end);
  const isLongNight = endMinute > MINUTES_PER_DAY && endMinute - startMinute > HALF_DAY_MINUTES;
  return end.notation === 'ambiguous' && isLongNight;
}

function parsePeriod(text: string): ParseResult<DayPeriod> {
  const [startText, endText, ...extraTexts] = text.split(RANGE_SEPARATOR);
  if (!startText || !endText || extraTexts.length > 0) {
    return { error: 'Enter a start and an end, such as 5pm-9pm. Put a comma between two shifts.' };
  }

  const start = parseTime(startText);
  const end = parseTime(endText);
  if (!start || !end) {
    const invalidText = (start ? endText : startText).trim();
    return { error: `"${invalidText}" isn't a time. Try 5:30pm or 17:30.` };
  }
  if (isAmbiguousPeriod(text, start, end)) return { error: `Add am or pm to "${text}".` };
  if (isAmbiguousEnd(start, end)) return { error: `Add am or pm to "${endText.trim()}".` };
  return { value: resolvePeriod(start, end) };
}

function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/\b(12 ?)?(noon|midday)\b/g, '12pm')
    .replace(/\b(12 ?)?midnight\b/g, '12am')
    .replace(/\bfrom\b/g, '')
    .trim();
}

/** Parses one day's hours as people type them, such as "noon-2pm, 6pm to 1am", "17:00-21:30" or "closed". */
export function parseDayHours(text: string): ParseResult<DayPeriod[]> {
  const normalizedText = normalizeText(text);
  if (CLOSED_PATTERN.test(normalizedText)) return { value: [] };
  if (ALL_DAY_PATTERN.test(normalizedText)) {
    return { value: [{ startMinute: 0, endMinute: MINUTES_PER_DAY }] };
  }

  const periodTexts = normalizedText
    .split(PERIOD_SEPARATOR)
    .map((part) => part.trim())
    .filter(Boolean);
  if (periodTexts.length > MAX_PERIODS_PER_DAY) {
    return { error: `Enter at most ${MAX_PERIODS_PER_DAY} shifts a day.` };
  }

  const periods: DayPeriod[] = [];
  for (const periodText of periodTexts) {
    const { value, error } = parsePeriod(periodText);
    if (!value) return { error };
    periods.push(value);
  }
  return { value: periods.sort((first, second) => first.startMinute - second.startMinute) };
}
