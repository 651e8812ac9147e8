import { kitchenSchema } from '@chef-hire/core/chefs/kitchen';
import { kitchenDocumentsSchema, newKitchenSchema } from '@chef-hire/core/chefs/kitchen-settings';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { getOwnChef } from './chef-rows';
import { createKitchen } from './create-kitchen';
import { editKitchen } from './edit-kitchen';
import { presentKitchen } from './present-chef';
import { submitApplication } from './submit-application';
import { updateDocuments } from './update-documents';

const tags = ['Chefs'];

export function registerApplicationRoutes(api: Api, context: Context): void {
  api.get(
    '/api/kitchen',
    {
      schema: {
        operationId: 'getKitchen',
        summary: 'Get your own kitchen and the state of its application',
        tags,
        response: { 200: kitchenSchema },
      },
    },
    async (request) => {
      const chef = await getOwnChef(context.db, getViewer(request).userId);
      return presentKitchen(context.db, chef, context.clock.now());
    },
  );

  api.post(
    '/api/kitchen',
    {
      schema: {
        operationId: 'createKitchen',
        summary: 'Start an application as a chef',
        tags,
        body: newKitchenSchema,
        response: { 200: kitchenSchema },
      },
    },
    (request) =>
      runTransaction(context, async (tx) => {
        const chef = await createKitchen(tx, getViewer(request).userId, request.body);
        return presentKitchen(tx.db, chef, tx.now);
      }),
  );

  api.put(
    '/api/kitchen/documents',
    {
      schema: {
        operationId: 'updateKitchenDocuments',
        summary: 'Set your permit number, ID and selfie',
        tags,
        body: kitchenDocumentsSchema,
        response: { 200: kitchenSchema },
      },
    },
    (request) =>
      editKitchen(context, getViewer(request), (tx, chef) =>
        updateDocuments(tx, chef, request.body),
      ),
  );

  api.post(
    '/api/kitchen/application',
    {
      schema: {
        operationId: 'submitApplication',
        summary: 'Ask an operator to admit or verify you',
        tags,
        response: { 200: kitchenSchema },
      },
    },
    (request) => editKitchen(context, getViewer(request), submitApplication),
  );
}
