import * as z from 'zod';
import { dateSchema, idSchema } from '../common/scalars';
import { createMultilineSchema, createSingleLineSchema } from '../common/text';
import { createUniqueListSchema } from '../common/unique-list';
import { DIETS, dietSchema } from '../diet/vocabulary';
import { MINUTES_PER_DAY, weeklyHoursInputSchema } from '../hours/schemas';
import { amountSchema } from '../money/amounts';
import { postalAddressInputSchema, regionCodeSchema } from '../places/address';

export const MAX_KITCHEN_PHOTO_COUNT = 6;
const MAX_SPECIALTY_COUNT = 8;
const MAX_REGION_COUNT = 20;
const MAX_DAY_OFF_COUNT = 400;
const MAX_PAUSE_MINUTES = 7 * MINUTES_PER_DAY;

const displayNameSchema = createSingleLineSchema(60).min(1, 'Enter a name for your kitchen.');

const distanceMetersSchema = z
  .int('Enter a distance, such as 5.')
  .min(100, 'Enter a longer distance.');

export const newKitchenSchema = z.object({
  displayName: displayNameSchema,
  address: postalAddressInputSchema,
});
export type NewKitchen = z.infer<typeof newKitchenSchema>;

export const kitchenProfileSchema = z.object({
  displayName: displayNameSchema,
  bio: createMultilineSchema(1000).min(1, 'Tell customers a little about your cooking.'),
  specialties: createUniqueListSchema(
    createSingleLineSchema(40).min(1, 'Enter a specialty.'),
    MAX_SPECIALTY_COUNT,
  ).min(1, 'Add at least one specialty.'),
  dietaryTags: createUniqueListSchema(dietSchema, DIETS.length),
});
export type KitchenProfile = z.infer<typeof kitchenProfileSchema>;

export const kitchenPhotosSchema = z.object({
  portraitPhotoId: z.uuid('Add a portrait that shows your face.').toLowerCase(),
  photoIds: createUniqueListSchema(idSchema, MAX_KITCHEN_PHOTO_COUNT),
});
export type KitchenPhotos = z.infer<typeof kitchenPhotosSchema>;

export const kitchenAddressSchema = newKitchenSchema.pick({ address: true });
export type KitchenAddress = z.infer<typeof kitchenAddressSchema>;

export const serviceAreaSchema = z.object({
  serviceRegions: createUniqueListSchema(regionCodeSchema, MAX_REGION_COUNT).min(
    1,
    'Add at least one region.',
  ),
  offersDelivery: z.boolean(),
  deliveryRadiusMeters: distanceMetersSchema.max(100_000, 'Deliver within 62 miles (100 km).'),
  minSubtotal: amountSchema,
});
export type ServiceArea = z.infer<typeof serviceAreaSchema>;

export const kitchenDocumentsSchema = z.object({
  permitNumber: createSingleLineSchema(60).min(1, 'Enter the number on your food permit.'),
  idPhotoId: idSchema.nullish().describe('Omit to keep the stored image'),
  selfiePhotoId: idSchema.nullish().describe('Omit to keep the stored image'),
});
export type KitchenDocuments = z.infer<typeof kitchenDocumentsSchema>;

export const openingHoursSchema = z.object({ openingHours: weeklyHoursInputSchema });
export type OpeningHours = z.infer<typeof openingHoursSchema>;

export const pauseSchema = z.object({
  minutes: z
    .int('Pause for up to 7 days.')
    .min(0)
    .max(MAX_PAUSE_MINUTES)
    .describe('Zero ends the pause'),
});

export const bookingSettingsSchema = z
  .object({
    offersBooking: z.boolean(),
    hourlyRate: amountSchema,
    minHours: z.int('Choose from 1 to 12 hours.').min(1).max(12),
    guestFee: amountSchema,
    includesIngredients: z.boolean(),
    bookingHours: weeklyHoursInputSchema,
    daysOff: createUniqueListSchema(dateSchema, MAX_DAY_OFF_COUNT),
    travelLimitMeters: distanceMetersSchema
      .max(1_000_000, 'Enter up to 620 miles (1,000 km), or leave this empty.')
      .nullable(),
    travelBufferMinutes: z.int('Choose from 0 to 240 minutes.').min(0).max(240),
  })
  .refine((settings) => !settings.offersBooking || settings.hourlyRate > 0, {
    path: ['hourlyRate'],
    error: 'Enter your hourly rate.',
  })
  .refine((settings) => !settings.offersBooking || settings.bookingHours.length > 0, {
    path: ['bookingHours'],
    error: 'Enter hours for at least one day.',
  });
