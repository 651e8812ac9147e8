import { createSession } from '@chef-hire/server/features/auth/index';
import type { Context } from '@chef-hire/server/platform/context';
import type { RunningServer } from '@chef-hire/server/server';
import createClient, { type Client } from 'openapi-fetch';
import type { paths } from '../../../kit/src/data/api.gen';

export type DemoClient = Client<paths>;

/** Returns the id of the account, which is created if it does not exist. */
export async function upsertUser(
  { db, clock }: Context,
  email: string,
  name: string,
): Promise<string> {
  const { id } = await db
    .insertInto('users')
    .values({ authId: email, email, name, createdAt: clock.now() })
    .onConflict((conflict) => conflict.column('authId').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** A client of the real API that is signed in as a demo account. It throws on any refusal. */
export async function createDemoClient(
  { url, context }: RunningServer,
  email: string,
  name: string,
): Promise<DemoClient> {
  const token = await createSession(context.db, await upsertUser(context, email, name), new Date());
  const client = createClient<paths>({
    baseUrl: url,
    headers: { authorization: `Bearer ${token}` },
  });
  client.use({
    async onResponse({ request, response, schemaPath }) {
      if (!response.ok) {
        throw new Error(
          `${request.method} ${schemaPath} returned ${response.status}: ${await response.text()}`,
        );
      }
    },
  });
  return client;
}

export async function readBody<Body>(request: Promise<{ data?: Body }>): Promise<Body> {
  const { data } = await request;
  if (data === undefined) throw new Error('The response has no body');
  return data;
}
