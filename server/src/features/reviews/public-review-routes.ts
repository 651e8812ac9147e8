import { createPageSchema, pageQuerySchema } from '@chef-hire/core/common/pagination';
import { idParamsSchema, noContentSchema } from '@chef-hire/core/common/scalars';
import {
  publicReviewSchema,
  ratingSummarySchema,
  replyInputSchema,
} from '@chef-hire/core/reviews/schemas';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { getActiveChef } from '../chefs';
import { listReviews } from './list-reviews';
import { selectPublicReviews, summarizeRatings } from './ratings';
import { replyToReview } from './reply-to-review';

const tags = ['Reviews'];

export function registerPublicReviewRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.get(
    '/api/chefs/:id/reviews',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listChefReviews',
        summary: "List a chef's reviews, newest first",
        tags,
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(publicReviewSchema) },
      },
    },
    async (request) => {
      const chef = await getActiveChef(db, request.params.id);
      return listReviews(db, chef.id, request.query.cursor);
    },
  );

  api.get(
    '/api/chefs/:id/rating',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getChefRating',
        summary: "Get a chef's average rating and its breakdown by stars",
        tags,
        params: idParamsSchema,
        response: { 200: ratingSummarySchema },
      },
    },
    async (request) => {
      const chef = await getActiveChef(db, request.params.id);
      return summarizeRatings(selectPublicReviews(db, chef.id));
    },
  );

  api.post(
    '/api/kitchen/reviews/:id/reply',
    {
      schema: {
        operationId: 'replyToReview',
        summary: 'Reply, once, to a review of your kitchen',
        tags,
        params: idParamsSchema,
        body: replyInputSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const { userId } = getViewer(request);
      await runTransaction(context, (tx) =>
        replyToReview(tx, userId, request.params.id, request.body.text),
      );
      return reply.status(204).send(null);
    },
  );
}
