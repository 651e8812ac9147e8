import { idParamsSchema, noContentSchema } from '@chef-hire/core/common/scalars';
import {
  categoryInputSchema,
  createdItemSchema,
  sortOrderSchema,
} from '@chef-hire/core/menus/menu-inputs';
import type { Context } from '../../platform/context';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { runKitchenTransaction } from '../chefs';
import { createCategory, deleteCategory, renameCategory } from './edit-categories';
import { sortCategories, sortMeals } from './sort-menu';

const tags = ['Menus'];

export function registerCategoryRoutes(api: Api, context: Context): void {
  api.post(
    '/api/kitchen/categories',
    {
      schema: {
        operationId: 'createCategory',
        summary: 'Add a category at the end of your menu',
        tags,
        body: categoryInputSchema,
        response: { 201: createdItemSchema },
      },
    },
    async (request, reply) => {
      const category = await runKitchenTransaction(context, getViewer(request), (tx, chef) =>
        createCategory(tx, chef.id, request.body.name),
      );
      return reply.status(201).send(category);
    },
  );

  api.put(
    '/api/kitchen/categories/:id',
    {
      schema: {
        operationId: 'renameCategory',
        summary: 'Rename a category',
        tags,
        params: idParamsSchema,
        body: categoryInputSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await runKitchenTransaction(context, getViewer(request), (tx, chef) =>
        renameCategory(tx, chef.id, request.params.id, request.body.name),
      );
      return reply.status(204).send(null);
    },
  );

  api.delete(
    '/api/kitchen/categories/:id',
    {
      schema: {
        operationId: 'deleteCategory',
        summary: 'Delete an empty category',
        tags,
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await runKitchenTransaction(context, getViewer(request), (tx, chef) =>
        deleteCategory(tx, chef.id, request.params.id),
      );
      return reply.status(204).send(null);
    },
  );

  api.put(
    '/api/kitchen/category-order',
    {
      schema: {
        operationId: 'sortCategories',
        summary: 'Set the order of your categories',
        tags,
        body: sortOrderSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await runKitchenTransaction(context, getViewer(request), (tx, chef) =>
        sortCategories(tx, chef.id, request.body.ids),
      );
      return reply.status(204).send(null);
    },
  );

  api.put(
    '/api/kitchen/categories/:id/meal-order',
    {
      schema: {
        operationId: 'sortMeals',
        summary: "Set the order of a category's meals",
        tags,
        params: idParamsSchema,
        body: sortOrderSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await runKitchenTransaction(context, getViewer(request), (tx, chef) =>
        sortMeals(tx, chef.id, request.params.id, request.body.ids),
      );
      return reply.status(204).send(null);
    },
  );
}
