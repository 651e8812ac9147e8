import { idParamsSchema, noContentSchema } from '@chef-hire/core/common/scalars';
import {
  createdItemSchema,
  mealAvailabilitySchema,
  mealInputSchema,
} from '@chef-hire/core/menus/menu-inputs';
import type { Context } from '../../platform/context';
import { getViewer } from '../../platform/http/access';
import type { Api } from '../../platform/http/api';
import { runKitchenTransaction } from '../chefs';
import { createMeal, deleteMeal, setMealAvailability, updateMeal } from './edit-meals';

const tags = ['Menus'];

export function registerMealRoutes(api: Api, context: Context): void {
  api.post(
    '/api/kitchen/meals',
    {
      schema: {
        operationId: 'createMeal',
        summary: 'Add a meal at the end of a category',
        tags,
        body: mealInputSchema,
        response: { 201: createdItemSchema },
      },
    },
    async (request, reply) => {
      const meal = await runKitchenTransaction(context, getViewer(request), (tx, chef) =>
        createMeal(tx, chef, request.body),
      );
      return reply.status(201).send(meal);
    },
  );

  api.put(
    '/api/kitchen/meals/:id',
    {
      schema: {
        operationId: 'updateMeal',
        summary: 'Change a meal. Past orders are unaffected',
        tags,
        params: idParamsSchema,
        body: mealInputSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await runKitchenTransaction(context, getViewer(request), (tx, chef) =>
        updateMeal(tx, chef, request.params.id, request.body),
      );
      return reply.status(204).send(null);
    },
  );

  api.put(
    '/api/kitchen/meals/:id/availability',
    {
      schema: {
        operationId: 'setMealAvailability',
        summary: 'Mark a meal sold out, or put it on sale',
        tags,
        params: idParamsSchema,
        body: mealAvailabilitySchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await runKitchenTransaction(context, getViewer(request), (tx, chef) =>
        setMealAvailability(tx, chef, request.params.id, request.body.available),
      );
      return reply.status(204).send(null);
    },
  );

  api.delete(
    '/api/kitchen/meals/:id',
    {
      schema: {
        operationId: 'deleteMeal',
        summary: 'Delete a meal. Past orders are unaffected',
        tags,
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await runKitchenTransaction(context, getViewer(request), (tx, chef) =>
        deleteMeal(tx, chef, request.params.id),
      );
      return reply.status(204).send(null);
    },
  );
}
