// The native half of Expo's fetch, on Node's HTTP client. The JavaScript half is the one that phones run.
import { once, type EventEmitter } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterAll, jest } from '@jest/globals';
import { WebSocket } from 'ws';

const connectionClosings: Promise<unknown>[] = [];

function trackConnection(connection: EventEmitter) {
  connectionClosings.push(new Promise((resolve) => connection.once('close', resolve)));
}

// The last test's socket is still closing when the test ends, and would keep Jest's worker alive.
afterAll(() => Promise.all(connectionClosings));

class NativeResponse extends globalThis.expo.SharedObject {
  received = { status: 0, headers: {}, text: '' };

  get status() {
    return this.received.status;
  }

  get _rawHeaders() {
    return Object.entries(this.received.headers);
  }

  async text() {
    return this.received.text;
  }
}

class NativeRequest {
  private isCancelled = false;

  constructor(private readonly response: NativeResponse) {}

  async start(url: string, init: { method: string; headers: string[][] }, body: Uint8Array | null) {
    const options = {
      method: init.method,
      headers: Object.fromEntries(init.headers),
      agent: false,
    };
    const sentRequest = request(url, options).end(body);
    trackConnection(sentRequest);
    const [message]: IncomingMessage[] = await once(sentRequest, 'response');
    this.response.received = {
      status: message.statusCode ?? 0,
      headers: message.headers,
      text: await text(message),
    };
    if (this.isCancelled) throw new Error('The request was cancelled');
  }

  cancel() {
    this.isCancelled = true;
  }
}

/** `ws` throws an error that has no listener, such as a close while connecting. A phone does not. */
class NativeWebSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', () => {});
    trackConnection(this);
  }
}

Object.assign(globalThis.expo.modules.ExpoFetchModule, { NativeRequest, NativeResponse });

// React Native's own classes. Loading them also loads Expo's fetch, so they come after its native half.
const { Headers, Request } = jest.requireActual<typeof globalThis>('whatwg-fetch');
Object.assign(globalThis, { Headers, Request, WebSocket: NativeWebSocket });
