import * as z from 'zod';

export const MINUTES_PER_DAY = 24 * 60;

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

export const weeklyHoursSchema = z.array(weeklyPeriodSchema).max(28);
export type WeeklyHours = z.infer<typeof weeklyHoursSchema>;
