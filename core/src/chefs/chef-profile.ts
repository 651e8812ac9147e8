import * as z from 'zod';
import { idSchema, instantSchema } from '../common/scalars';
import { dietSchema } from '../diet/vocabulary';
import { openStateSchema } from '../hours/open-state';
import { weeklyHoursSchema } from '../hours/schemas';
import { regionSchema } from '../places/place';

/** What anyone can read about a chef. It holds neither the kitchen's address nor the permit number, which leads to it. */
export const chefProfileSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    bio: z.string(),
    specialties: z.array(z.string()),
    dietaryTags: z.array(dietSchema),
    portraitPhotoId: idSchema.nullable(),
    photoIds: z.array(idSchema).describe('The first one is the cover'),
    verifiedAt: instantSchema.nullable(),
    ratingAvg: z.number().nullable(),
    ratingCount: z.int(),

    serviceRegions: z.array(regionSchema),
    baseLat: z.number().describe('Rounded to two decimals'),
    baseLng: z.number().describe('Rounded to two decimals'),
    timeZone: z.string(),

    offersDelivery: z.boolean(),
    deliveryRadiusMeters: z.int(),
    minSubtotal: z.int(),
    openingHours: weeklyHoursSchema,
    openState: openStateSchema,

    offersBooking: z.boolean(),
    hourlyRate: z.int(),
    minHours: z.int(),
    guestFee: z.int(),
    includesIngredients: z.boolean(),
    bookingHours: weeklyHoursSchema,
    travelLimitMeters: z.int().nullable(),
  })
  .meta({ id: 'ChefProfile' });
export type ChefProfile = z.infer<typeof chefProfileSchema>;
