import { randomUUID } from 'node:crypto';
import type { ApiClient } from '../../support/api-client';
import { createParties, placeOrder } from '../../support/engagements';
import type { TestServer } from '../../support/test-server';

export async function createPaidOrder(server: TestServer) {
  const parties = await createParties(server);
  const { id: orderId } = await placeOrder(parties);
  await server.waitForJobs();
  return { ...parties, orderId };
}

/** Returns the response, whatever its status. */
export function sendMessage(
  client: ApiClient,
  engagementId: string,
  text: string,
  id = randomUUID(),
) {
  return client.send('POST', `/api/engagements/${engagementId}/messages`, { id, text });
}

export async function listMessageTexts(client: ApiClient, engagementId: string) {
  const { items } = await client.get(`/api/engagements/${engagementId}/messages`);
  return items.map(({ text }: { text: string }) => text);
}
