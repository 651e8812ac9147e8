import { randomUUID } from 'node:crypto';
import type { OperatorAction } from '@chef-hire/core/operations/actions';
import type { QueueItem } from '@chef-hire/core/operations/queue';
import type { ApiClient } from '../../support/api-client';

export function buildProblem(fields = {}) {
  return { id: randomUUID(), category: 'wrong_items', text: 'The spinach is missing.', ...fields };
}

/** Returns the report's id. */
export async function reportProblem(reporter: ApiClient, engagementId: string, fields = {}) {
  const problem = buildProblem(fields);
  await reporter.post(`/api/engagements/${engagementId}/problems`, problem);
  return problem.id;
}

/** Follows every cursor of a paged route. */
export async function listAllItems<Item>(
  client: ApiClient,
  path: string,
  query = {},
): Promise<Item[]> {
  const { items, nextCursor } = await client.get(`${path}?${new URLSearchParams(query)}`);
  if (nextCursor === null) return items;
  return [...items, ...(await listAllItems(client, path, { ...query, cursor: nextCursor }))];
}

/** The kinds of one engagement's items in the queue. */
export async function listQueueKinds(operator: ApiClient, engagementId: string) {
  const items = await listAllItems<QueueItem>(operator, '/api/operator/queue');
  return items.filter(({ engagement }) => engagement.id === engagementId).map(({ kind }) => kind);
}

export function listActions(
  operator: ApiClient,
  filter: { chefId?: string; engagementId?: string },
) {
  return listAllItems<OperatorAction>(operator, '/api/operator/actions', filter);
}

export function sendChefDecision(
  operator: ApiClient,
  chefId: string,
  decision: string,
  fields = {},
) {
  const body = { decision, reason: 'The permit was checked.', ...fields };
  return operator.send('POST', `/api/operator/chefs/${chefId}/decisions`, body);
}

export function sendReviewDecision(operator: ApiClient, reviewId: string, decision: string) {
  const body = { decision, reason: 'I read it.' };
  return operator.send('POST', `/api/operator/reviews/${reviewId}/decisions`, body);
}
