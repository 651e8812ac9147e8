import { randomUUID } from 'node:crypto';
import { batchLookup } from '@chef-hire/server/platform/database/batch-lookup';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../support/api-test';
import { createUser } from '../../support/users';

const lookUpUser = batchLookup({
  keyTypes: { userId: 'uuid' },
  selectRow: (_db, { userId }) =>
    sql`select id, name, txid_current() as transaction_id from users where id = ${userId}`,
});

test('simultaneous lookups each get their own row, or null', async ({ server }) => {
  const users = await Promise.all(Array.from({ length: 10 }, () => createUser(server)));
  const userIds = users.flatMap(({ id }) => [id, randomUUID(), id]);

  const rows = await Promise.all(userIds.map((userId) => lookUpUser(server.db, { userId })));

  expect(rows.map((row) => row && row.id)).toEqual(users.flatMap(({ id }) => [id, null, id]));
});

test('simultaneous lookups share a statement', async ({ server }) => {
  const users = [await createUser(server), await createUser(server)];

  const rows = await Promise.all(users.map(({ id }) => lookUpUser(server.db, { userId: id })));

  expect(rows[1].transactionId).toBe(rows[0].transactionId);
});

test('a repeated lookup sees a change', async ({ server }) => {
  const { id: userId } = await createUser(server);
  await lookUpUser(server.db, { userId });

  await server.db.updateTable('users').set({ name: 'Renamed' }).where('id', '=', userId).execute();

  expect(await lookUpUser(server.db, { userId })).toMatchObject({ name: 'Renamed' });
});
