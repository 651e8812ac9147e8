import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../support/api-client';
import type { TestServer } from '../../support/test-server';

export function createEmailAddress() {
  return `${randomUUID()}@test.example`;
}

/** Returns the body of a correct `POST /api/auth/sessions`. */
export async function requestCode(server: TestServer, contact = createEmailAddress()) {
  const { challengeId } = await server.anonymous.post('/api/auth/codes', { contact });
  const code = server.messages.at(-1)?.text.match(/\d{6}/)?.[0];
  return { challengeId, code };
}

export async function signInWithCode(server: TestServer, contact = createEmailAddress()) {
  const { token } = await server.anonymous.post(
    '/api/auth/sessions',
    await requestCode(server, contact),
  );
  return { token, ...createApiClient(server.url, token) };
}
