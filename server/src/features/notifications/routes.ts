import { noContentSchema } from '@chef-hire/core/common/scalars';
import { pushRegistrationSchema } from '@chef-hire/core/notifications/schemas';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { registerPushToken } from './push-tokens';

const tags = ['Notifications'];

export function registerNotificationRoutes(api: Api, context: Context): void {
  api.put(
    '/api/me/push-token',
    {
      schema: {
        operationId: 'registerPushToken',
        summary: "Register this session's device for push notifications",
        tags,
        body: pushRegistrationSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await runTransaction(context, (tx) =>
        registerPushToken(tx, getViewer(request), request.body),
      );
      return reply.status(204).send(null);
    },
  );
}
