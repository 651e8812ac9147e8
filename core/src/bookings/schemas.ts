import * as z from 'zod';
import { dateSchema, instantSchema } from '../common/scalars';
import { createMultilineSchema } from '../common/text';
import { draftBaseSchema } from '../engagements/draft';
import { reasonSchema } from '../engagements/moves';
import { MINUTES_PER_DAY, weeklyHoursSchema } from '../hours/schemas';

export const MAX_HOURS = 12;
export const MAX_GUESTS = 50;
export const MAX_WEEKS = 12;

export const occasionSchema = z.enum(
  ['dinner', 'party', 'event', 'meal_prep'],
  'Choose an occasion.',
);
export type Occasion = z.infer<typeof occasionSchema>;

export const OCCASION_LABELS: Record<Occasion, string> = {
  dinner: 'In-home dinner',
  party: 'Party',
  event: 'Event',
  meal_prep: 'Meal prep',
};

export const bookingDraftSchema = draftBaseSchema
  .extend({
    occasion: occasionSchema,
    startDate: dateSchema.describe("In the venue's zone"),
    startMinute: z
      .int('Choose a start time.')
      .min(0)
      .max(MINUTES_PER_DAY - 1)
      .describe("Minutes after midnight on the venue's wall clock"),
    hours: z.int(`Choose 1 to ${MAX_HOURS} hours.`).min(1).max(MAX_HOURS),
    guests: z.int(`Choose 1 to ${MAX_GUESTS} guests.`).min(1).max(MAX_GUESTS),
    repeatWeeks: z.int(`Choose 1 to ${MAX_WEEKS} weeks.`).min(1).max(MAX_WEEKS).default(1),
    menuWish: createMultilineSchema(2000).default(''),
  })
  .refine((draft) => draft.repeatWeeks === 1 || draft.occasion === 'meal_prep', {
    path: ['repeatWeeks'],
    error: 'Only meal prep repeats weekly.',
  });
export type BookingDraft = z.infer<typeof bookingDraftSchema>;
export type BookingDraftInput = z.input<typeof bookingDraftSchema>;

const visitSchema = z.object({
  weekNumber: z.int(),
  status: z.enum(['planned', 'done', 'skipped']),
  startAt: instantSchema,
  endAt: instantSchema,
  freeCancellationEndsAt: instantSchema,
  canSkip: z.boolean(),
});
export type Visit = z.infer<typeof visitSchema>;

export const bookingDetailsSchema = z.object({
  occasion: occasionSchema,
  timeZone: z.string(),
  hours: z.int(),
  guests: z.int(),
  repeatWeeks: z.int(),
  menuWish: z.string(),
  hourlyRate: z.int(),
  minHours: z.int(),
  guestFee: z.int(),
  includesIngredients: z.boolean(),
  visitPrice: z.int(),
  visits: z.array(visitSchema),
});
export type BookingDetails = z.infer<typeof bookingDetailsSchema>;

export const skipRequestSchema = z.object({
  weekNumbers: z
    .array(z.int().min(1).max(MAX_WEEKS))
    .min(1, 'Choose a visit to skip.')
    .max(MAX_WEEKS),
  reason: reasonSchema.default('').describe('Shown to both parties. Required of an operator'),
});
export type SkipRequest = z.infer<typeof skipRequestSchema>;

/** All that decides when a chef is free, so that the app can check any slot without a request. */
const bookingCalendarSchema = z.object({
  timeZone: z.string(),
  bookingHours: weeklyHoursSchema,
  daysOff: z.array(dateSchema),
  travelBufferMinutes: z.int(),
  busyIntervals: z.array(z.object({ startMs: z.int(), endMs: z.int() })),
});
export type BookingCalendar = z.infer<typeof bookingCalendarSchema>;

export const availabilitySchema = bookingCalendarSchema
  .extend({ serverTime: instantSchema })
  .meta({ id: 'Availability' });
export type Availability = z.infer<typeof availabilitySchema>;
