import * as z from 'zod';
import { idSchema, instantSchema } from '../common/scalars';
import { engagementKindSchema } from '../engagements/statuses';
import { bookingDetailsSchema } from './schemas';

/** A planned visit, or the delivery window of an order that was placed ahead. */
export const agendaEntrySchema = z.object({
  engagementId: idSchema,
  kind: engagementKindSchema,
  shortCode: z.string(),
  isUnanswered: z.boolean(),
  startAt: instantSchema,
  endAt: instantSchema,
  customerFirstName: z.string(),
  city: z.string().nullable(),
  visit: bookingDetailsSchema
    .pick({ occasion: true, guests: true, repeatWeeks: true, timeZone: true })
    .extend({ weekNumber: z.int() })
    .nullable(),
});
export type AgendaEntry = z.infer<typeof agendaEntrySchema>;

export const agendaQuerySchema = z.object({
  month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Use a month such as 2027-02.'),
});
