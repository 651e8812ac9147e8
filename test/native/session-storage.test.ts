import { beforeEach, expect, jest, test } from '@jest/globals';

const mockKeychain = new Map<string, string>();
const mockReadKeychain = jest.fn((key: string) => mockKeychain.get(key) ?? null);

jest.mock('expo-secure-store', () => ({
  getItem: mockReadKeychain,
  setItem: (key: string, value: string) => void mockKeychain.set(key, value),
}));

const fetchMock = jest.fn<(request: Request) => Promise<Response>>();

/** Loads the modules again, as a restart of the app does. Only the keychain persists. */
function startApp() {
  jest.resetModules();
  const app = {
    ...jest.requireActual<typeof import('@chef-hire/kit/device/storage')>(
      '@chef-hire/kit/device/storage',
    ),
    ...jest.requireActual<typeof import('../../kit/src/data/api-client')>(
      '../../kit/src/data/api-client',
    ),
    ...jest.requireActual<typeof import('../../kit/src/data/session')>(
      '../../kit/src/data/session',
    ),
    ...jest.requireActual<typeof import('../../kit/src/data/sign-out')>(
      '../../kit/src/data/sign-out',
    ),
  };
  // Expo installs its own fetch each time that it loads.
  Object.assign(globalThis, { fetch: fetchMock });
  return app;
}

function startSignedInApp() {
  const app = startApp();
  app.startSession('first-token');
  return app;
}

function respondWith(status: number) {
  fetchMock.mockImplementation(async () => new Response(null, { status }));
}

beforeEach(() => {
  mockKeychain.clear();
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
});

test('the session is read from the keychain after a restart', () => {
  startSignedInApp();

  expect(startApp().getAuthorizationHeaders()).toEqual({ authorization: 'Bearer first-token' });
});

test('the token is never written to plain storage', async () => {
  const { plainStorage } = startSignedInApp();

  const entries = await plainStorage.multiGet(await plainStorage.getAllKeys());

  expect(JSON.stringify(entries)).not.toContain('first-token');
});

test('an unreadable keychain starts the app signed out', () => {
  startSignedInApp();
  mockReadKeychain.mockImplementationOnce(() => {
    throw new Error('Could not decrypt the value');
  });

  expect(startApp().getAuthorizationHeaders()).toEqual({});
});

test('signing out removes the token from the keychain', async () => {
  respondWith(204);

  await startSignedInApp().signOut();

  expect([...mockKeychain.values()].join()).not.toContain('first-token');
});

test('signing out clears plain storage', async () => {
  const { plainStorage, getStorageKey, signOut } = startSignedInApp();
  await plainStorage.setItem(getStorageKey('plain', 'cart'), 'Mapo tofu');

  await signOut();

  expect(await plainStorage.getAllKeys()).toEqual([]);
});

test('a token that is signed out offline is revoked after a restart', async () => {
  await startSignedInApp().signOut();
  fetchMock.mockClear();
  respondWith(204);

  await startApp().revokeSignedOutTokens();

  const requests = fetchMock.mock.calls.map(([{ method, headers }]) => [
    method,
    headers.get('authorization'),
  ]);
  expect(requests).toEqual([['DELETE', 'Bearer first-token']]);
});

test('a 401 ends the session', async () => {
  const app = startSignedInApp();
  respondWith(401);

  await expect(app.fetchClient.GET('/api/me')).rejects.toMatchObject({ status: 401 });

  expect(app.getAuthorizationHeaders()).toEqual({});
});

test('a network failure keeps the session', async () => {
  const app = startSignedInApp();

  await expect(app.fetchClient.GET('/api/me')).rejects.toMatchObject({ code: 'network_error' });

  expect(app.getAuthorizationHeaders()).toEqual({ authorization: 'Bearer first-token' });
});

test('a late 401 for the previous token keeps the new session', async () => {
  const app = startSignedInApp();
  fetchMock.mockImplementation(async () => {
    app.startSession('second-token');
    return new Response(null, { status: 401 });
  });

  await expect(app.fetchClient.GET('/api/me')).rejects.toMatchObject({ status: 401 });

  expect(app.getAuthorizationHeaders()).toEqual({ authorization: 'Bearer second-token' });
});
