import { DAY_MS, MINUTE_MS } from '../common/durations';
import { isCoveredBy } from '../hours/intervals';
import { listOpenIntervals, type KitchenSchedule } from '../hours/opening';

export const WINDOW_DURATION_MS = 30 * MINUTE_MS;
const MAX_ADVANCE_MS = 7 * DAY_MS;

export interface OrderTiming {
  prepMinutes: number;
  travelMinutes: number;
}

function getLeadTimeMs({ prepMinutes, travelMinutes }: OrderTiming): number {
  return (prepMinutes + travelMinutes) * MINUTE_MS;
}

/** The longest prep time must end by closing. */
export function canCookNow(
  kitchen: KitchenSchedule,
  { prepMinutes }: OrderTiming,
  now: Date,
): boolean {
  const cooking = { startMs: now.getTime(), endMs: now.getTime() + prepMinutes * MINUTE_MS };
  return isCoveredBy(cooking, listOpenIntervals(kitchen, now));
}

/** A window is offered when its cooking starts, and the window ends, within one stretch of opening hours. */
export function listWindowStarts(kitchen: KitchenSchedule, timing: OrderTiming, now: Date): Date[] {
  const windowStarts: Date[] = [];
  for (const { startMs, endMs } of listOpenIntervals(kitchen, now)) {
    const firstStartMs =
      Math.ceil((startMs + getLeadTimeMs(timing)) / WINDOW_DURATION_MS) * WINDOW_DURATION_MS;
    const lastStartMs = Math.min(endMs - WINDOW_DURATION_MS, now.getTime() + MAX_ADVANCE_MS);
    for (
      let windowStartMs = firstStartMs;
      windowStartMs <= lastStartMs;
      windowStartMs += WINDOW_DURATION_MS
    ) {
      windowStarts.push(new Date(windowStartMs));
    }
  }
  return windowStarts;
}

export function getCookingStart(timing: OrderTiming, windowStartAt: Date | null, now: Date): Date {
  return windowStartAt ? new Date(windowStartAt.getTime() - getLeadTimeMs(timing)) : now;
}

/** The first of `windowStarts` after `chosenStart`, or the first of all when `chosenStart` is null. */
export function findNextWindowStart(
  windowStarts: readonly string[],
  chosenStart: string | null,
): string | undefined {
  return windowStarts.find(
    (windowStart) => chosenStart === null || Date.parse(windowStart) > Date.parse(chosenStart),
  );
}
