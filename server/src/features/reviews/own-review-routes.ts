import { idParamsSchema } from '@chef-hire/core/common/scalars';
import { ownReviewSchema, reviewInputSchema } from '@chef-hire/core/reviews/schemas';
import * as z from 'zod';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { getAuthorship, presentOwnReview } from './own-review';
import { editReview, submitReview } from './write-review';

const tags = ['Reviews'];

export function registerOwnReviewRoutes(api: Api, context: Context): void {
  api.get(
    '/api/engagements/:id/review',
    {
      schema: {
        operationId: 'getOwnReview',
        summary: 'Get your review of an order or booking',
        tags,
        params: idParamsSchema,
        response: { 200: z.object({ review: ownReviewSchema.nullable() }) },
      },
    },
    async (request) => {
      const { review } = await getAuthorship(context.db, getViewer(request), request.params.id);
      return { review: review ? presentOwnReview(review, context.clock.now()) : null };
    },
  );

  api.post(
    '/api/engagements/:id/review',
    {
      schema: {
        operationId: 'submitReview',
        summary: 'Review the chef, or as the chef rate the customer',
        tags,
        params: idParamsSchema,
        body: reviewInputSchema,
        response: { 200: ownReviewSchema },
      },
    },
    (request) =>
      runTransaction(context, (tx) =>
        submitReview(tx, getViewer(request), request.params.id, request.body),
      ),
  );

  api.put(
    '/api/engagements/:id/review',
    {
      schema: {
        operationId: 'editReview',
        summary: 'Edit your review within 14 days of submitting it',
        tags,
        params: idParamsSchema,
        body: reviewInputSchema,
        response: { 200: ownReviewSchema },
      },
    },
    (request) =>
      runTransaction(context, (tx) =>
        editReview(tx, getViewer(request), request.params.id, request.body),
      ),
  );
}
