import { once } from 'node:events';
import { UNAUTHORIZED_CLOSE_CODE } from '@chef-hire/core/common/live-events';
import { runTransaction } from '@chef-hire/server/platform/database/transaction';
import { expect } from 'vitest';
import { startPeerServer, test } from '../../support/api-test';
import { openRawSocket, openSocket } from '../../support/socket-client';
import { createUser } from '../../support/users';

test("an event reaches the user's socket on another server", async ({ server }) => {
  const peer = await startPeerServer(server);
  const user = await createUser(server);
  const { events } = await openSocket(peer.url, user.token);

  server.context.live.publishEvent([user.id], { type: 'account' });

  await expect.poll(() => events).toEqual([{ type: 'account' }]);
});

test('a transaction that rolls back sends no event', async ({ server }) => {
  const user = await createUser(server);
  const { events } = await openSocket(server.url, user.token);

  const transaction = runTransaction(server.context, async (tx) => {
    tx.publishEvent([user.id], { type: 'changed', parentType: 'order', parentId: user.id });
    throw new Error('rollback');
  });
  await expect(transaction).rejects.toThrow('rollback');
  server.context.live.publishEvent([user.id], { type: 'account' });

  await expect.poll(() => events).toEqual([{ type: 'account' }]);
});

test('a socket with an unknown token is closed as unauthorized', async ({ server }) => {
  const socket = await openRawSocket(server.url);

  socket.send(JSON.stringify({ type: 'authenticate', token: 'unknown' }));

  const [closeCode] = await once(socket, 'close');
  expect(closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});
