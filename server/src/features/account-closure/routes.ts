import { HOUR_MS } from '@chef-hire/core/common/durations';
import { noContentSchema } from '@chef-hire/core/common/scalars';
import * as z from 'zod';
import type { Context } from '../../platform/context';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import type { RateLimit } from '../../platform/rate-limiter';
import { deleteAccount } from './delete-account';
import { exportPersonalData } from './export-personal-data';

const tags = ['Accounts'];

const DOWNLOAD_LIMIT: RateLimit = {
  name: 'data_downloads',
  maxCount: 10,
  windowMs: HOUR_MS,
  message: "You've downloaded your data several times. Try again in an hour.",
};

/** For the API description only: the route sends JSON text, which Fastify does not serialize again. */
const personalDataSchema = z.unknown().meta({ type: 'object', additionalProperties: {} });

export function registerAccountClosureRoutes(api: Api, context: Context): void {
  api.get(
    '/api/me/data',
    {
      schema: {
        operationId: 'downloadPersonalData',
        summary: 'Get everything that is stored about you',
        tags,
        response: { 200: personalDataSchema },
      },
    },
    async (request, reply) => {
      const { userId } = getViewer(request);
      await context.rateLimiter.consumeQuota(DOWNLOAD_LIMIT, userId);
      const json = await exportPersonalData(context, userId);
      return reply.type('application/json').send(json);
    },
  );

  api.delete(
    '/api/me',
    {
      schema: {
        operationId: 'deleteAccount',
        summary: 'Erase your account, unless it has active work or a pending payment',
        tags,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteAccount(context, getViewer(request).userId);
      return reply.status(204).send(null);
    },
  );
}
