import { randomUUID } from 'node:crypto';
import { OPERATOR_EMAIL } from '@chef-hire/dev/local-settings';
import { createSession } from '@chef-hire/server/features/auth/index';
import { createApiClient } from './api-client';
import type { TestServer } from './test-server';

export const HOME_ADDRESS = {
  line1: '1500 N Damen Ave',
  line2: 'Apt 2',
  city: 'Chicago',
  region: 'US-IL',
  postcode: '60622',
  instructions: 'Side door',
  lat: 41.9088,
  lng: -87.6775,
  timeZone: 'America/Chicago',
};

/** Returns an API client with a new session, which lasts 30 days from the server's current time. */
export async function signInAs(server: TestServer, userId: string) {
  const token = await createSession(server.db, userId, server.clock.now());
  return { id: userId, token, ...createApiClient(server.url, token) };
}

/** `columns` override those of the `users` row. */
export async function createUser(server: TestServer, columns: Record<string, unknown> = {}) {
  const contact = String(columns.authId ?? `user-${randomUUID()}@test.example`);
  const { id } = await server.db
    .insertInto('users')
    .values({
      authId: contact,
      email: contact.includes('@') ? contact : null,
      name: 'Test Customer',
      createdAt: server.clock.now(),
      ...columns,
    })
    .onConflict((conflict) => conflict.column('authId').doUpdateSet({ authId: contact }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return { contact, ...(await signInAs(server, id)) };
}

export function createOperator(server: TestServer) {
  return createUser(server, { authId: OPERATOR_EMAIL, name: 'Test Operator' });
}

/** Returns the address's id. `columns` override those of `HOME_ADDRESS`. */
export async function createAddress(server: TestServer, userId: string, columns = {}) {
  const { id } = await server.db
    .insertInto('addresses')
    .values({
      ...HOME_ADDRESS,
      userId,
      label: 'Home',
      isDefault: false,
      createdAt: server.clock.now(),
      ...columns,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** A user whose default address is `HOME_ADDRESS`. */
export async function createCustomer(server: TestServer, columns = {}) {
  const user = await createUser(server, columns);
  return { ...user, addressId: await createAddress(server, user.id, { isDefault: true }) };
}
export type TestCustomer = Awaited<ReturnType<typeof createCustomer>>;
