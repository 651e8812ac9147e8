import { once } from 'node:events';
import { UNAUTHORIZED_CLOSE_CODE } from '@chef-hire/core/common/live-events';
import { runTransaction } from '@chef-hire/server/platform/database/transaction';
import { describe, expect, vi } from 'vitest';
import { startPeerServer, test } from '../../support/api-test';
import {
  APPROVED_CARD,
  createParties,
  placeDeliveredOrder,
  saveOrderDraft,
  sendPayment,
} from '../../support/engagements';
import { openRawSocket, openSocket } from '../../support/socket-client';
import { createUser } from '../../support/users';
import { findFreePort } from '../../support/find-free-port';

test('the content policy allows scripts only from the server itself', async ({ server }) => {
  const { headers } = await server.anonymous.send('GET', '/api/health');

  expect(headers.get('content-security-policy').split(';')).toContain("script-src 'self'");
});

test('a large reply is compressed', async ({ server }) => {
  const { headers } = await server.anonymous.send('GET', '/api/openapi.json');

  expect(headers.get('content-encoding')).toBe('gzip');
});

test.for([
  { trustedProxies: '', addresses: ['192.0.2.1', '192.0.2.2'], isLimitShared: true },
  { trustedProxies: '127.0.0.1', addresses: ['192.0.2.1', '192.0.2.2'], isLimitShared: false },
  { trustedProxies: '127.0.0.1', addresses: ['2001:db8::1', '2001:db8::2'], isLimitShared: true },
  {
    trustedProxies: '127.0.0.1',
    addresses: ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
    isLimitShared: false,
  },
])(
  'with the trusted proxies $trustedProxies, the forwarded $addresses share a limit: $isLimitShared',
  async ({ trustedProxies, addresses, isLimitShared }, { server }) => {
    const peer = await startPeerServer(server, {
      rateLimitMultiplier: 1,
      variables: { REQUESTS_PER_MINUTE: '1', TRUSTED_PROXIES: trustedProxies },
    });
    const statuses = [];

    for (const clientAddress of addresses) {
      statuses.push(
        (await fetch(`${peer.url}/api/config`, { headers: { 'x-forwarded-for': clientAddress } }))
          .status,
      );
    }

    expect(statuses).toEqual([200, isLimitShared ? 429 : 200]);
  },
);

test('metrics are served on their own port only', async ({ server }) => {
  const metricsPort = await findFreePort();
  const peer = await startPeerServer(server, { variables: { METRICS_PORT: String(metricsPort) } });
  await peer.anonymous.get('/api/health');

  const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();

  expect(metrics).toContain(
    'chef_hire_request_duration_seconds_count{method="GET",route="/api/health",status="200"} 1',
  );
  expect((await peer.anonymous.send('GET', '/metrics')).status).toBe(404);
});

test("a log line carries the id of the reply's request", async ({ server }) => {
  const logLines = [];
  const peer = await startPeerServer(server, {
    variables: { LOG_LEVEL: 'info' },
    logDestination: { write: (line) => logLines.push(JSON.parse(line)) },
  });

  const { headers } = await peer.anonymous.send('GET', '/api/health');

  await expect
    .poll(() => logLines)
    .toContainEqual(
      expect.objectContaining({
        reqId: headers.get('x-request-id'),
        route: '/api/health',
        statusCode: 200,
      }),
    );
});

test('logs hold no token, allergy or card number, even when the provider quotes the card', async ({
  server,
}) => {
  const logLines = [];
  const peer = await startPeerServer(server, {
    variables: { LOG_LEVEL: 'debug' },
    logDestination: { write: (line) => logLines.push(line) },
  });
  const parties = await createParties(peer, { customer: { allergies: 'kiwifruit' } });
  vi.spyOn(peer.payments, 'confirm').mockRejectedValueOnce(
    new Error(`Cannot charge ${APPROVED_CARD.number}`),
  );

  await sendPayment(parties.customer, await saveOrderDraft(parties));
  await placeDeliveredOrder(peer, parties);

  const log = logLines.join('');
  expect(log).toContain('Payment attempt failed');
  for (const secret of [APPROVED_CARD.number, parties.customer.token, 'kiwifruit']) {
    expect(log).not.toContain(secret);
  }
});

describe('live events', () => {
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
});

describe('map files', () => {
  const MAP_STYLE_URL = 'https://light.invalid/style.json';
  const MAP_DARK_STYLE_URL = 'https://dark.invalid/style.json';

  test('without a configured style, the apps get one that needs no other server', async ({
    server,
  }) => {
    const { mapStyleUrl } = await server.anonymous.get('/api/config');

    const style = await server.anonymous.get(new URL(mapStyleUrl).pathname);

    expect(style).toEqual({
      version: 8,
      sources: {},
      layers: [expect.objectContaining({ type: 'background' })],
    });
  });

  test('without a configured style, the dark theme gets a dark background', async ({ server }) => {
    const { mapDarkStyleUrl } = await server.anonymous.get('/api/config');
    const { pathname, search } = new URL(mapDarkStyleUrl);

    const { layers } = await server.anonymous.get(pathname + search);

    expect(layers[0].paint).toEqual({ 'background-color': '#2F2722' });
  });

  test('the dark theme gets its configured style', async ({ server }) => {
    const { anonymous } = await startPeerServer(server, {
      variables: { MAP_STYLE_URL, MAP_DARK_STYLE_URL },
    });

    expect((await anonymous.get('/api/config')).mapDarkStyleUrl).toBe(MAP_DARK_STYLE_URL);
  });

  test('the dark theme falls back to the configured light style', async ({ server }) => {
    const { anonymous } = await startPeerServer(server, { variables: { MAP_STYLE_URL } });

    expect((await anonymous.get('/api/config')).mapDarkStyleUrl).toBe(MAP_STYLE_URL);
  });

  test('the content policy allows the origins of both styles', async ({ server }) => {
    const { anonymous } = await startPeerServer(server, {
      variables: { MAP_STYLE_URL, MAP_DARK_STYLE_URL },
    });

    const { headers } = await anonymous.send('GET', '/api/health');

    expect(headers.get('content-security-policy')).toContain(
      'https://light.invalid https://dark.invalid',
    );
  });

  test("MapLibre's worker is served as JavaScript without a token", async ({ server }) => {
    const response = await server.anonymous.send('GET', '/api/map/worker.mjs?version=1');

    expect(response.headers.get('content-type')).toContain('text/javascript');
    expect(response.body.toString()).toContain('MapLibre GL JS');
  });
});

test('a socket that missed the end of its session is closed by the next sweep', async ({
  server,
}) => {
  const user = await createUser(server);
  const { socket } = await openSocket(server.url, user.token);
  await server.db.deleteFrom('sessions').where('userId', '=', user.id).execute();

  const [[closeCode]] = await Promise.all([once(socket, 'close'), server.runSweeps()]);

  expect(closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
});
