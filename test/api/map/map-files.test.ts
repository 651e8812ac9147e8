import { expect } from 'vitest';
import { test } from '../../support/api-test';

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

test("MapLibre's worker is served as JavaScript without a token", async ({ server }) => {
  const response = await server.anonymous.send('GET', '/api/map/worker.mjs?version=1');

  expect(response.headers.get('content-type')).toContain('text/javascript');
  expect(response.body.toString()).toContain('MapLibre GL JS');
});
