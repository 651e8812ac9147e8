import * as z from 'zod';
import { idSchema, instantSchema } from '../common/scalars';
import { createMultilineSchema } from '../common/text';
import { createUniqueListSchema } from '../common/unique-list';

export const REVIEW_EDIT_DAYS = 14;
const MAX_REVIEW_LENGTH = 1000;
export const MAX_REVIEW_PHOTO_COUNT = 3;

export const NOT_REVIEWABLE_MESSAGE =
  'Only a delivered order or a completed booking can be reviewed.';

export const reviewInputSchema = z.object({
  stars: z.int('Choose from 1 to 5 stars.').min(1).max(5),
  text: createMultilineSchema(MAX_REVIEW_LENGTH).default(''),
  photoIds: createUniqueListSchema(idSchema, MAX_REVIEW_PHOTO_COUNT).default([]),
});
export type ReviewInput = z.infer<typeof reviewInputSchema>;

export const replyInputSchema = z.object({
  text: createMultilineSchema(MAX_REVIEW_LENGTH).min(1, 'Write your reply.'),
});

const reviewSchema = z.object({
  id: idSchema,
  stars: z.int(),
  text: z.string(),
  photoIds: z.array(idSchema),
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
});

/** A review as its author sees it. */
export const ownReviewSchema = reviewSchema
  .extend({ editableUntil: instantSchema, isEditable: z.boolean(), isHidden: z.boolean() })
  .meta({ id: 'OwnReview' });
export type OwnReview = z.infer<typeof ownReviewSchema>;

export const publicReviewSchema = reviewSchema
  .extend({ authorName: z.string(), reply: z.string().nullable() })
  .meta({ id: 'PublicReview' });
export type PublicReview = z.infer<typeof publicReviewSchema>;

export const ratingSummarySchema = z
  .object({
    ratingAvg: z.number().nullable(),
    ratingCount: z.int(),
    breakdown: z.array(z.object({ stars: z.int(), count: z.int() })).describe('From 5 stars to 1'),
  })
  .meta({ id: 'RatingSummary' });
export type RatingSummary = z.infer<typeof ratingSummarySchema>;
