import { idParamsSchema, noContentSchema } from '@chef-hire/core/common/scalars';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { runTransaction, type Transaction } from '../../platform/database/transaction';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import type { Viewer } from '../../platform/viewer';
import { publishDeskChange } from './operator-notices';

export const OPERATOR_CONFIG = { access: 'operator' } as const;
export const OPERATOR_TAGS = ['Operator'];

interface ActionRoute<Input> {
  /** `:id` is the action's subject. */
  url: `/api/operator/${string}/:id/${string}`;
  operationId: string;
  summary: string;
  body: z.ZodType<Input>;
  applyAction: (
    tx: Transaction,
    operator: Viewer,
    subjectId: string,
    input: Input,
  ) => Promise<void>;
}

/** Registers a POST route that applies one operator action in one transaction. */
export function registerActionRoute<Input>(
  api: Api,
  context: Context,
  { url, applyAction, ...schema }: ActionRoute<Input>,
): void {
  api.post(
    url,
    {
      config: OPERATOR_CONFIG,
      schema: {
        ...schema,
        tags: OPERATOR_TAGS,
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      // Fastify has validated the body, but its types cannot resolve a generic schema.
      const input = request.body as Input;
      await runTransaction(context, async (tx) => {
        await applyAction(tx, getViewer(request), request.params.id, input);
        await publishDeskChange(tx);
      });
      return reply.status(204).send(null);
    },
  );
}
