import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { startMockHttpServer, type MockRequest } from './mock-http-server';

const MAX_MESSAGES_PER_REQUEST = 100;
const LIVE_TOKEN = 'ExponentPushToken[live]';
const DEAD_TOKEN = 'ExponentPushToken[dead]';
const DEAD_TOKEN_ERROR = {
  status: 'error',
  message: `"${DEAD_TOKEN}" is not a registered push notification recipient`,
  details: { error: 'DeviceNotRegistered', expoPushToken: DEAD_TOKEN },
};
const DEAD_TOKEN_FAILURE = { status: 'failed', reason: 'DeviceNotRegistered', isTokenDead: true };

// The SDK reads EXPO_BASE_URL at import, so the mock starts first.
const expoServer = await startMockHttpServer();
vi.stubEnv('EXPO_BASE_URL', expoServer.url);
const { createExpoPushSender } = await import('@chef-hire/server/adapters/expo-push-sender');
const sender = createExpoPushSender({ accessToken: 'test-access-token' });

function respondWithTickets({ body }: MockRequest) {
  const messages: { to: string }[] = JSON.parse(body);
  if (messages.length > MAX_MESSAGES_PER_REQUEST) {
    return { status: 400, body: { errors: [{ code: 'PUSH_TOO_MANY_NOTIFICATIONS' }] } };
  }
  const tickets = messages.map(({ to }) =>
    to === DEAD_TOKEN ? DEAD_TOKEN_ERROR : { status: 'ok', id: `receipt-${to}` },
  );
  return { status: 200, body: { data: tickets } };
}

function createMessage(token: string) {
  return { to: token, title: 'Accepted', body: 'Test Kitchen accepted your order.', data: {} };
}

beforeEach(() => {
  expoServer.handleRequest.mockReset().mockImplementation(respondWithTickets);
});
afterAll(expoServer.stop);

test('a message is sent with high priority, a sound and the Android channel', async () => {
  await sender.sendMessages([createMessage(LIVE_TOKEN)]);

  expect(JSON.parse(expoServer.getLastRequest().body)).toEqual([
    { ...createMessage(LIVE_TOKEN), priority: 'high', sound: 'default', channelId: 'updates' },
  ]);
});

test('the access token is sent as a bearer token', async () => {
  await sender.sendMessages([createMessage(LIVE_TOKEN)]);

  expect(expoServer.getLastRequest().headers.authorization).toBe('Bearer test-access-token');
});

test('more messages than one request allows get their tickets in order', async () => {
  const tokens = Array.from({ length: 101 }, (_, index) => `ExponentPushToken[${index}]`);

  const tickets = await sender.sendMessages(tokens.map(createMessage));

  expect(tickets).toEqual(
    tokens.map((token) => ({ status: 'accepted', receiptId: `receipt-${token}` })),
  );
});

test('an error ticket in a 200 response marks its token dead without quoting it', async () => {
  const tickets = await sender.sendMessages([DEAD_TOKEN, LIVE_TOKEN].map(createMessage));

  expect(tickets).toEqual([
    DEAD_TOKEN_FAILURE,
    { status: 'accepted', receiptId: `receipt-${LIVE_TOKEN}` },
  ]);
});

test('HTTP 429 is retried', async () => {
  expoServer.handleRequest.mockReturnValueOnce({
    status: 429,
    body: { errors: [{ code: 'TOO_MANY_REQUESTS', message: 'Rate limit exceeded' }] },
  });

  const tickets = await sender.sendMessages([createMessage(LIVE_TOKEN)]);

  expect(tickets).toMatchObject([{ status: 'accepted' }]);
});

test('HTTP 503 is an error, which leaves the retry to the job', async () => {
  expoServer.handleRequest.mockReturnValueOnce({ status: 503, body: 'Service Unavailable' });

  await expect(sender.sendMessages([createMessage(LIVE_TOKEN)])).rejects.toThrow('503');
});

test('a service that never responds times out', async () => {
  expoServer.handleRequest.mockReturnValue(null);

  const sending = createExpoPushSender({ timeoutMs: 50 }).sendMessages([createMessage(LIVE_TOKEN)]);

  await expect(sending).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('receipts tell deliveries, dead tokens and other failures apart', async () => {
  const data = {
    delivered: { status: 'ok' },
    dead: DEAD_TOKEN_ERROR,
    throttled: { status: 'error', message: 'Too fast', details: { error: 'MessageRateExceeded' } },
  };
  expoServer.handleRequest.mockReturnValue({ status: 200, body: { data } });

  const receipts = await sender.getReceipts(['delivered', 'dead', 'throttled', 'pending']);

  expect(Object.fromEntries(receipts)).toEqual({
    delivered: { status: 'delivered' },
    dead: DEAD_TOKEN_FAILURE,
    throttled: { status: 'failed', reason: 'MessageRateExceeded', isTokenDead: false },
  });
});
