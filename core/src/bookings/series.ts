import { HOUR_MS } from '../common/durations';
import type { Interval } from '../hours/intervals';
import { addDays } from '../hours/calendar-dates';
import { resolveWallClockMs } from '../hours/wall-clock';

const DATE_FORMAT = { weekday: 'short', month: 'short', day: 'numeric' } as const;

export interface Series {
  startDate: string;
  startMinute: number;
  /** The venue's zone. */
  timeZone: string;
  billedHours: number;
  repeatWeeks: number;
}

export interface VisitSlot extends Interval {
  weekNumber: number;
  date: string;
}

/** Visits repeat by wall clock, so their UTC time shifts when the clocks change. */
export function listVisitSlots(series: Series): VisitSlot[] {
  return Array.from({ length: series.repeatWeeks }, (_, weekIndex) => {
    const date = addDays(series.startDate, 7 * weekIndex);
    const startMs = resolveWallClockMs(date, series.startMinute, series.timeZone);
    return {
      weekNumber: weekIndex + 1,
      date,
      startMs,
      endMs: startMs + series.billedHours * HOUR_MS,
    };
  });
}

/** "Sun, Feb 21", for sentences that the server writes. */
export function formatVisitDate(date: string): string {
  return new Date(date).toLocaleDateString('en-US', { ...DATE_FORMAT, timeZone: 'UTC' });
}

/** "Sun, Feb 21, 10:00 AM CST". It names the zone because the server does not know the reader's. */
export function formatVisitStart(startAt: Date, timeZone: string): string {
  return startAt.toLocaleString('en-US', {
    ...DATE_FORMAT,
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
    timeZone,
  });
}
