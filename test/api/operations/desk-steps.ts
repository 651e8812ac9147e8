import { randomUUID } from 'node:crypto';
import type { OperatorAction } from '@chef-hire/core/operations/actions';
import type { QueueItem } from '@chef-hire/core/operations/queue';
import type { TestServer } from '../../support/test-server';

export type Client = TestServer['anonymous'];

export function buildProblem(fields = {}) {
  return { id: randomUUID(), category: 'wrong_items', text: 'The spinach is missing.', ...fields };
}

/** Returns the report's id. */
export async function reportProblem(reporter: Client, engagementId: string, fields = {}) {
  const problem = buildProblem(fields);
  await reporter.post(`/api/engagements/${engagementId}/problems`, problem);
  return problem.id;
}

/** Follows every cursor of a paged route. */
export async function listAllItems<Item>(
  client: Client,
  path: string,
  query = {},
): Promise<Item[]> {
  const { items, nextCursor } = await client.get(`${path}?${new URLSearchParams(query)}`);
  if (nextCursor === null) return items;
  return [...items, ...(await listAllItems(client, path, { ...query, cursor: nextCursor }))];
}

/** The kinds of one engagement's items in the queue. */
export async function listQueueKinds(operator: Client, engagementId: string) {
  const items = await listAllItems<QueueItem>(operator, '/api/operator/queue');
  return items.filter(({ engagement }) => engagement.id === engagementId).map(({ kind }) => kind);
}

export function listActions(operator: Client, filter: { chefId?: string; engagementId?: string }) {
  return listAllItems<OperatorAction>(operator, '/api/operator/actions', filter);
}
