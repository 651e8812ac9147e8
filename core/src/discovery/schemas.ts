import * as z from 'zod';
import { pageQuerySchema } from '../common/pagination';
import { dateSchema, queryBooleanSchema, queryNumberSchema } from '../common/scalars';
import { createSingleLineSchema } from '../common/text';
import { dietSchema } from '../diet/vocabulary';
import { openStateSchema } from '../hours/open-state';
import { regionCodeSchema } from '../places/address';
import { pointQuerySchema } from '../places/geometry';

export const NEARBY_RADIUS_METERS = 25_000;
export const MAX_SEARCH_TEXT_LENGTH = 100;

const searchModeSchema = z.enum(['delivery', 'booking'], 'Choose delivery or booking.');
export type SearchMode = z.infer<typeof searchModeSchema>;

/** Where the customer is. Distances and delivery fees are measured to this point. */
export const destinationQuerySchema = pointQuerySchema
  .partial()
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lng'],
    error: 'Send the latitude and the longitude together.',
  });
export type DestinationQuery = z.infer<typeof destinationQuerySchema>;

export const chefSearchQuerySchema = destinationQuerySchema
  .safeExtend({
    region: regionCodeSchema.optional().describe('Replaces the 25 km radius around lat and lng'),
    q: createSingleLineSchema(MAX_SEARCH_TEXT_LENGTH)
      .optional()
      .describe('Words of a name, dish or specialty'),
    mode: searchModeSchema.optional(),
    diet: dietSchema.optional(),
    minRating: queryNumberSchema
      .pipe(z.number('Choose 1 to 5 stars, in half stars.').min(1).max(5).multipleOf(0.5))
      .optional(),
    verifiedOnly: queryBooleanSchema.default(true),
    freeOn: dateSchema.optional().describe('Only chefs who can be booked on this date'),
    ...pageQuerySchema.shape,
  })
  .refine(({ lat, region }) => lat !== undefined || region !== undefined, {
    path: ['lat'],
    error: 'Choose a place or a region.',
  });
export type ChefSearchQuery = z.infer<typeof chefSearchQuerySchema>;

export const chefCardSchema = z
  .object({
    id: z.string(),
    displayName: z.string(),
    specialties: z.array(z.string()),
    coverPhotoId: z.string().nullable(),
    portraitPhotoId: z.string().nullable(),
    isVerified: z.boolean(),
    ratingAvg: z.number().nullable(),
    ratingCount: z.int(),
    hourlyRate: z.int().nullable().describe('Null when the chef takes no bookings'),
    minHours: z.int(),
    offersDelivery: z.boolean(),
    openState: openStateSchema,
    distanceMeters: z.int().nullable().describe('Null when the request has no point'),
    deliveryFee: z.int().nullable().describe('A preview. Null unless the point is delivered to'),
    mealCount: z.int(),
    fittingMealCount: z.int().nullable().describe('Null unless the viewer has a diet or allergens'),
    matchingDishes: z.array(z.string()).describe('Up to 3 dishes that match the search text'),
  })
  .meta({ id: 'ChefCard' });
export type ChefCard = z.infer<typeof chefCardSchema>;
