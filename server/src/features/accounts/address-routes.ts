import {
  savedAddressInputSchema,
  savedAddressSchema,
} from '@chef-hire/core/accounts/saved-address';
import { createListSchema } from '@chef-hire/core/common/pagination';
import { idParamsSchema, noContentSchema } from '@chef-hire/core/common/scalars';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { addAddress, deleteAddress, listAddresses, updateAddress } from './addresses';

const tags = ['Accounts'];

export function registerAddressRoutes(api: Api, context: Context): void {
  api.get(
    '/api/me/addresses',
    {
      schema: {
        operationId: 'listAddresses',
        summary: 'List your addresses, the default first',
        tags,
        response: { 200: createListSchema(savedAddressSchema) },
      },
    },
    async (request) => ({ items: await listAddresses(context.db, getViewer(request).userId) }),
  );

  api.post(
    '/api/me/addresses',
    {
      schema: {
        operationId: 'addAddress',
        summary: 'Save an address. The first one becomes the default',
        tags,
        body: savedAddressInputSchema,
        response: { 201: savedAddressSchema },
      },
    },
    async (request, reply) => {
      const { userId } = getViewer(request);
      const address = await runTransaction(context, (tx) => addAddress(tx, userId, request.body));
      return reply.status(201).send(address);
    },
  );

  api.put(
    '/api/me/addresses/:id',
    {
      schema: {
        operationId: 'updateAddress',
        summary: 'Replace a saved address',
        tags,
        params: idParamsSchema,
        body: savedAddressInputSchema,
        response: { 200: savedAddressSchema },
      },
    },
    (request) =>
      runTransaction(context, (tx) =>
        updateAddress(tx, getViewer(request).userId, request.params.id, request.body),
      ),
  );

  api.delete(
    '/api/me/addresses/:id',
    {
      schema: {
        operationId: 'deleteAddress',
        summary: 'Delete a saved address. Deleting the default promotes another',
        tags,
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const { userId } = getViewer(request);
      await runTransaction(context, (tx) => deleteAddress(tx, userId, request.params.id));
      return reply.status(204).send(null);
    },
  );
}
