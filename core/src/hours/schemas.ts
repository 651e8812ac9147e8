import * as z from 'zod';

export const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

export const MAX_PERIODS_PER_DAY = 4;

const weeklyPeriodSchema = z.object({
  /** ISO 8601: Monday is 1 and Sunday is 7. */
  weekday: z.int().min(1).max(7),
  /** Wall-clock minutes after midnight. */
  startMinute: z
    .int()
    .min(0)
    .max(MINUTES_PER_DAY - 1),
  /** Above 1,440 when the period passes midnight. */
  endMinute: z
    .int()
    .min(1)
    .max(2 * MINUTES_PER_DAY),
});
type WeeklyPeriod = z.infer<typeof weeklyPeriodSchema>;
export type DayPeriod = Omit<WeeklyPeriod, 'weekday'>;

export const weeklyHoursSchema = z
  .array(weeklyPeriodSchema, 'Check the hours of each day.')
  .max(7 * MAX_PERIODS_PER_DAY);
export type WeeklyHours = z.infer<typeof weeklyHoursSchema>;

/** The week is cyclic: Sunday's last period can run into Monday. */
function isStartWithin(period: WeeklyPeriod, other: WeeklyPeriod): boolean {
  const offsetMinutes =
    (period.weekday - other.weekday) * MINUTES_PER_DAY + period.startMinute - other.startMinute;
  return (
    (offsetMinutes + MINUTES_PER_WEEK) % MINUTES_PER_WEEK < other.endMinute - other.startMinute
  );
}

/** Returns a message for the chef. `period` must be an element of `weeklyHours`. */
export function findPeriodError(
  period: WeeklyPeriod,
  weeklyHours: WeeklyHours,
): string | undefined {
  const durationMinutes = period.endMinute - period.startMinute;
  if (durationMinutes <= 0 || durationMinutes > MINUTES_PER_DAY) {
    return 'Hours must end after they start, and within 24 hours.';
  }
  const isOverlapping = weeklyHours.some(
    (other) => other !== period && isStartWithin(period, other),
  );
  return isOverlapping ? 'These hours start before the earlier ones end.' : undefined;
}

export const weeklyHoursInputSchema = weeklyHoursSchema.superRefine((weeklyHours, context) => {
  weeklyHours.forEach((period, index) => {
    const message = findPeriodError(period, weeklyHours);
    if (message) context.addIssue({ code: 'custom', path: [index], message });
  });
});
