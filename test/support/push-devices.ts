import { randomUUID } from 'node:crypto';
import type { createApiClient } from './api-client';
import type { TestServer } from './test-server';

/** Registers a push token for the client's session, and returns it. */
export async function registerDevice(
  client: ReturnType<typeof createApiClient>,
  app = 'customer',
  token = `ExponentPushToken[${randomUUID()}]`,
) {
  await client.put('/api/me/push-token', { app, token });
  return token;
}

export function listPushes(server: TestServer, token: string) {
  return server.pushes.filter((push) => push.to === token);
}
