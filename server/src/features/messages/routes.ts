import { MINUTE_MS } from '@chef-hire/core/common/durations';
import { createListSchema, pageQuerySchema } from '@chef-hire/core/common/pagination';
import { idParamsSchema, noContentSchema } from '@chef-hire/core/common/scalars';
import {
  conversationPageSchema,
  courierNoticeInputSchema,
  messageInputSchema,
  messageSchema,
  readMarkSchema,
  unreadCountQuerySchema,
  unreadCountSchema,
} from '@chef-hire/core/messages/schemas';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import type { RateLimit } from '../../platform/rate-limiter';
import { getEngagementForViewer } from '../engagements';
import { findSendRefusal, listMessages } from './conversation';
import { listUnreadCounts, markMessagesRead } from './read-marks';
import { sendCourierNotice, sendMessage } from './send-message';

const tags = ['Messages'];

const MESSAGE_LIMIT: RateLimit = {
  name: 'messages',
  maxCount: 30,
  windowMs: MINUTE_MS,
  message: "You're sending messages too quickly. Wait a minute and try again.",
};

export function registerMessageRoutes(api: Api, context: Context): void {
  api.post(
    '/api/engagements/:id/messages',
    {
      schema: {
        operationId: 'sendMessage',
        summary: 'Write to the chef or the customer. Safe to repeat',
        tags,
        params: idParamsSchema,
        body: messageInputSchema,
        response: { 200: messageSchema },
      },
    },
    async (request) => {
      const viewer = getViewer(request);
      await context.rateLimiter.consumeQuota(MESSAGE_LIMIT, viewer.userId);
      return runTransaction(context, (tx) =>
        sendMessage(tx, viewer, request.params.id, request.body),
      );
    },
  );

  api.post(
    '/api/orders/:id/notices',
    {
      schema: {
        operationId: 'sendCourierNotice',
        summary: 'Send the customer a fixed notice while you deliver. Safe to repeat',
        tags,
        params: idParamsSchema,
        body: courierNoticeInputSchema,
        response: { 200: messageSchema },
      },
    },
    async (request) => {
      const viewer = getViewer(request);
      await context.rateLimiter.consumeQuota(MESSAGE_LIMIT, viewer.userId);
      return runTransaction(context, (tx) =>
        sendCourierNotice(tx, viewer, request.params.id, request.body),
      );
    },
  );

  api.get(
    '/api/engagements/:id/messages',
    {
      schema: {
        operationId: 'listMessages',
        summary: "List an engagement's messages, newest first",
        tags,
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: conversationPageSchema },
      },
    },
    async (request) => {
      const viewer = getViewer(request);
      const access = await getEngagementForViewer(context.db, request.params.id, viewer);
      const page = await listMessages(context.db, viewer, access, request.query.cursor);
      return { ...page, sendRefusal: await findSendRefusal(context.db, access) };
    },
  );

  api.put(
    '/api/engagements/:id/messages/read-mark',
    {
      schema: {
        operationId: 'markMessagesRead',
        summary: 'Mark the messages that you have seen as read',
        tags,
        params: idParamsSchema,
        body: readMarkSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await runTransaction(context, (tx) =>
        markMessagesRead(tx, getViewer(request), request.params.id, request.body.sequence),
      );
      return reply.status(204).send(null);
    },
  );

  api.get(
    '/api/me/unread-counts',
    {
      schema: {
        operationId: 'listUnreadCounts',
        summary: 'Count your unread messages on each engagement',
        tags,
        querystring: unreadCountQuerySchema,
        response: { 200: createListSchema(unreadCountSchema) },
      },
    },
    async (request) => ({
      items: await listUnreadCounts(context.db, getViewer(request).userId, request.query.app),
    }),
  );
}
