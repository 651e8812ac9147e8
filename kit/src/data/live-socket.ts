import { SECOND_MS } from '@chef-hire/core/common/durations';
import {
  LIVE_PATH,
  liveEventSchema,
  UNAUTHORIZED_CLOSE_CODE,
  type AuthenticateMessage,
  type LiveEvent,
} from '@chef-hire/core/common/live-events';
import { SERVER_URL } from './server-url';

const MIN_RECONNECT_DELAY_MS = SECOND_MS / 2;

/** A status change must appear within 5 s of the connection returning. */
const MAX_RECONNECT_DELAY_MS = 4 * SECOND_MS;

interface LiveSocketOptions {
  token: string;
  onEvent: (event: LiveEvent) => void;
  onUnauthorized: () => void;
}

/** Keeps a socket open, with jittered exponential backoff. Returns a function that closes it. */
export function openLiveSocket({ token, onEvent, onUnauthorized }: LiveSocketOptions): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function scheduleReconnect(): void {
    reconnectTimer = setTimeout(connectSocket, reconnectDelayMs * (0.5 + Math.random() / 2));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function connectSocket(): void {
    socket = new WebSocket(SERVER_URL.replace(/^http/, 'ws') + LIVE_PATH);
    socket.onopen = () => {
      socket.send(JSON.stringify({ type: 'authenticate', token } satisfies AuthenticateMessage));
    };
    socket.onmessage = (message: MessageEvent<string>) => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      // A newer server can send event types that this version does not know.
      const { data: event } = liveEventSchema.safeParse(JSON.parse(message.data));
      if (event) onEvent(event);
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) onUnauthorized();
      else scheduleReconnect();
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
