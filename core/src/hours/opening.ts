import { DAY_MS } from '../common/durations';
import { mergeIntervals, type Interval } from './intervals';
import type { OpenState } from './open-state';
import type { WeeklyHours } from './schemas';
import { addDays, getLocalDate } from './calendar-dates';
import { listWeeklyPeriods, type ChefCalendar } from './weekly-periods';

/** Covers the 7 days of ordering ahead. */
const LOOKAHEAD_MS = 8 * DAY_MS;

export interface KitchenSchedule extends ChefCalendar {
  openingHours: WeeklyHours;
  pausedUntil: Date | null;
}

/** When the kitchen is open in the coming week, from `now` or the end of its pause. */
export function listOpenIntervals(
  kitchen: KitchenSchedule,
  now: Date,
  lookaheadMs = LOOKAHEAD_MS,
): Interval[] {
  const fromMs = Math.max(now.getTime(), kitchen.pausedUntil?.getTime() ?? 0);
  const periods = listWeeklyPeriods(kitchen.openingHours, kitchen, {
    startMs: fromMs,
    endMs: now.getTime() + lookaheadMs,
  });
  return mergeIntervals(periods)
    .filter(({ endMs }) => endMs > fromMs)
    .map(({ startMs, endMs }) => ({ startMs: Math.max(startMs, fromMs), endMs }));
}

/** `now` while the kitchen is open. Null when it stays closed for the whole coming week. */
export function getNextOpenTime(kitchen: KitchenSchedule, now: Date): Date | null {
  // Most kitchens open within a day, which saves expanding the week.
  const interval = listOpenIntervals(kitchen, now, DAY_MS)[0] ?? listOpenIntervals(kitchen, now)[0];
  return interval ? new Date(interval.startMs) : null;
}

export function getOpenState(kitchen: KitchenSchedule, now: Date): OpenState {
  const { timeZone } = kitchen;
  const [interval] = listOpenIntervals(kitchen, now);
  if (!interval) return { isOpen: false, closesAt: null, opensAt: null, timeZone };
  if (interval.startMs > now.getTime()) {
    return {
      isOpen: false,
      closesAt: null,
      opensAt: new Date(interval.startMs).toISOString(),
      timeZone,
    };
  }
  const isOpenAllWeek = interval.endMs >= now.getTime() + LOOKAHEAD_MS;
  return {
    isOpen: true,
    closesAt: isOpenAllWeek ? null : new Date(interval.endMs).toISOString(),
    opensAt: null,
    timeZone,
  };
}

/** The day whose portions an order cooked at `instant` uses. Hours past midnight belong to the evening before. */
export function getServiceDate(kitchen: KitchenSchedule, instant: Date): string {
  const instantMs = instant.getTime();
  const periods = listWeeklyPeriods(kitchen.openingHours, kitchen, {
    startMs: instantMs,
    endMs: instantMs,
  });
  const period = periods.find(({ startMs, endMs }) => startMs <= instantMs && instantMs < endMs);
  return period?.date ?? getLocalDate(instant, kitchen.timeZone);
}

/** No kitchen is serving an earlier date. A zone behind UTC and hours past midnight each take off a day. */
export function getEarliestServiceDate(now: Date): string {
  return addDays(getLocalDate(now, 'UTC'), -2);
}
