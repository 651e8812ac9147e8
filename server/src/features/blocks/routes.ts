import { createPageSchema, pageQuerySchema } from '@chef-hire/core/common/pagination';
import { idParamsSchema, noContentSchema } from '@chef-hire/core/common/scalars';
import { blockSchema } from '@chef-hire/core/messages/schemas';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { blockOtherParty, deleteBlock, listBlocks } from './blocks';

const tags = ['Blocks'];

export function registerBlockRoutes(api: Api, context: Context): void {
  api.put(
    '/api/engagements/:id/block',
    {
      schema: {
        operationId: 'blockOtherParty',
        summary: 'Stop new requests and messages between the chef and the customer',
        tags,
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const { userId } = getViewer(request);
      await runTransaction(context, (tx) => blockOtherParty(tx, userId, request.params.id));
      return reply.status(204).send(null);
    },
  );

  api.get(
    '/api/me/blocks',
    {
      schema: {
        operationId: 'listBlocks',
        summary: 'List the blocks that you made, newest first',
        tags,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(blockSchema) },
      },
    },
    (request) => listBlocks(context.db, getViewer(request).userId, request.query.cursor),
  );

  api.delete(
    '/api/me/blocks/:id',
    {
      schema: {
        operationId: 'deleteBlock',
        summary: 'Remove a block that you made',
        tags,
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteBlock(context.db, getViewer(request).userId, request.params.id);
      return reply.status(204).send(null);
    },
  );
}
