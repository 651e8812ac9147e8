import { createOsrmRouter } from '@chef-hire/server/adapters/osrm-router';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startMockHttpServer } from './mock-http-server';

const KITCHEN = { lat: 41.92, lng: -87.64 };
const HOME = { lat: 41.9088, lng: -87.6775 };

const osrmServer = await startMockHttpServer();
const router = createOsrmRouter({ baseUrl: osrmServer.url, timeoutMs: 20_000 });

beforeEach(() => {
  osrmServer.handleRequest.mockReturnValue({
    status: 200,
    body: { code: 'Ok', routes: [{ distance: 4250.4, duration: 611.7 }] },
  });
});
afterAll(osrmServer.stop);

test('a route is returned in whole meters and seconds', async () => {
  expect(await router.findRoute(KITCHEN, HOME)).toEqual({
    distanceMeters: 4250,
    durationSeconds: 612,
  });
});

test('the request puts longitude first and limits the snap radius', async () => {
  await router.findRoute(KITCHEN, HOME);

  expect(osrmServer.getLastRequest().url).toBe(
    '/route/v1/driving/-87.640000,41.920000;-87.677500,41.908800?overview=false&radiuses=1000;1000',
  );
});

test.for(['NoRoute', 'NoSegment'])(
  'HTTP 400 with %s means that there is no route',
  async (code) => {
    osrmServer.handleRequest.mockReturnValue({ status: 400, body: { code } });

    expect(await router.findRoute(KITCHEN, HOME)).toBeNull();
  },
);

test('HTTP 400 with any other code is an error', async () => {
  osrmServer.handleRequest.mockReturnValue({ status: 400, body: { code: 'InvalidQuery' } });

  await expect(router.findRoute(KITCHEN, HOME)).rejects.toThrow('InvalidQuery');
});

test('HTTP 503 is an error', async () => {
  osrmServer.handleRequest.mockReturnValue({ status: 503, body: 'Service Unavailable' });

  await expect(router.findRoute(KITCHEN, HOME)).rejects.toThrow('HTTP 503');
});

test('a router that never responds times out', async () => {
  osrmServer.handleRequest.mockReturnValue(null);

  const routing = createOsrmRouter({ baseUrl: osrmServer.url, timeoutMs: 50 }).findRoute(
    KITCHEN,
    HOME,
  );

  await expect(routing).rejects.toMatchObject({ name: 'TimeoutError' });
});
