import { createTemporaryDatabase, dropDatabase } from '@chef-hire/dev/databases';
import { expect, onTestFinished, vi } from 'vitest';
import { startIsolatedServer, startPeerServer, test } from '../../support/api-test';
import { startDatabaseProxy } from '../../support/database-proxy';
import { createParties, placeDeliveredOrder } from '../../support/engagements';
import { registerDevice } from '../../support/push-devices';
import { startTestServer } from '../../support/test-server';

async function startServerBehindProxy() {
  const directServer = await startIsolatedServer();
  await directServer.stop();
  const proxy = await startDatabaseProxy(directServer.databaseUrl);
  const server = await startPeerServer(
    { ...directServer, databaseUrl: proxy.databaseUrl },
    { variables: { LOG_LEVEL: 'silent' } },
  );
  return { server, proxy };
}

test('the health check fails while the database is unreachable', async () => {
  const { server, proxy } = await startServerBehindProxy();
  onTestFinished(proxy.endOutage);

  proxy.startOutage();

  expect((await server.anonymous.send('GET', '/api/health')).status).toBe(503);
});

test('after a database outage, the same server takes an order and runs its jobs', async () => {
  const { server, proxy } = await startServerBehindProxy();
  proxy.startOutage();
  await server.anonymous.send('GET', '/api/health');

  proxy.endOutage();
  const order = await placeDeliveredOrder(server, await createParties(server));

  expect(order).toMatchObject({ status: 'delivered', payment: { state: 'captured' } });
});

test('an order goes through while mail, push and the road router are down', async () => {
  const [sendMail, sendMessages, findRoute] = Array.from({ length: 3 }, () =>
    vi.fn().mockRejectedValue(new Error('connection refused')),
  );
  const server = await startIsolatedServer({
    mail: { sendMail },
    push: { sendMessages, getReceipts: vi.fn() },
    roads: { findRoute },
  });
  const parties = await createParties(server);
  await registerDevice(parties.customer);

  const order = await placeDeliveredOrder(server, parties);

  expect(order.status).toBe('delivered');
  for (const failingCall of [sendMail, sendMessages, findRoute]) {
    expect(failingCall).toHaveBeenCalled();
  }
});

test('two servers that start at once on an empty database both come up', async () => {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  // A small country keeps the import of places short.
  const options = { variables: { COUNTRIES: 'LU' } };

  const servers = await Promise.all([
    startTestServer(databaseUrl, options),
    startTestServer(databaseUrl, options),
  ]);
  for (const server of servers) onTestFinished(server.stop);

  expect(await Promise.all(servers.map(({ anonymous }) => anonymous.get('/api/health')))).toEqual([
    { status: 'ok' },
    { status: 'ok' },
  ]);
});
