import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { vi } from 'vitest';

export interface MockRequest {
  url: string;
  headers: IncomingHttpHeaders;
  body: string;
}

/** Starts a JSON server on loopback. A test programs `handleRequest`, whose null leaves a request unanswered. */
export async function startMockHttpServer() {
  const handleRequest = vi.fn<(request: MockRequest) => { status: number; body: unknown } | null>();

  const server = createServer(async (incoming, outgoing) => {
    const bytes = await buffer(incoming);
    const isGzipped = incoming.headers['content-encoding'] === 'gzip';
    const response = handleRequest({
      url: incoming.url ?? '',
      headers: incoming.headers,
      body: (isGzipped ? gunzipSync(bytes) : bytes).toString(),
    });
    if (!response) return;
    outgoing.writeHead(response.status, { 'content-type': 'application/json' });
    outgoing.end(JSON.stringify(response.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    handleRequest,
    getLastRequest() {
      const request = handleRequest.mock.lastCall?.[0];
      if (!request) throw new Error('The mock server received no request');
      return request;
    },
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
