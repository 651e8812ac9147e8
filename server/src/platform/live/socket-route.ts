import { SECOND_MS } from '@chef-hire/core/common/durations';
import {
  authenticateMessageSchema,
  LIVE_PATH,
  UNAUTHORIZED_CLOSE_CODE,
} from '@chef-hire/core/common/live-events';
import fastifyWebsocket, { type WebSocket } from '@fastify/websocket';
import type { Context } from '../context';
import type { Authenticator } from '../http/access';
import type { Api } from '../http/api';
import { TRY_AGAIN_LATER_CLOSE_CODE, type SocketRegistry } from './socket-registry';

const MAX_SOCKETS_PER_SERVER = 20_000;
const MAX_MESSAGE_BYTES = 1024;
const AUTHENTICATION_TIMEOUT_MS = 10 * SECOND_MS;
const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

function parseToken(message: Buffer): string | undefined {
  try {
    return authenticateMessageSchema.parse(JSON.parse(message.toString())).token;
  } catch {
    return undefined;
  }
}

/** Each socket has its own timer, because pinging thousands at once would stall every request. */
function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) socket.terminate();
    else socket.ping();
    isAwaitingPong = true;
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.once('close', () => clearInterval(timer));
}

export async function registerSocketRoute(
  api: Api,
  context: Context,
  sockets: SocketRegistry,
  authenticateToken: Authenticator,
): Promise<void> {
  await api.register(fastifyWebsocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    errorHandler(error, socket) {
      context.logger.debug({ err: error }, 'Socket protocol error');
      socket.terminate();
    },
  });

  async function authenticateSocket(socket: WebSocket, message: Buffer): Promise<void> {
    const token = parseToken(message);
    if (token === undefined) {
      socket.close(
        POLICY_VIOLATION_CLOSE_CODE,
        'The first message must be {type: "authenticate", token}',
      );
      return;
    }
    const viewer = await authenticateToken(token);
    if (!viewer) socket.close(UNAUTHORIZED_CLOSE_CODE, 'Invalid token');
    else if (socket.readyState === socket.OPEN) sockets.addSocket(socket, viewer);
  }

  api.get(
    LIVE_PATH,
    { websocket: true, config: { access: 'public' }, schema: { hide: true } },
    (socket) => {
      if (api.websocketServer.clients.size > MAX_SOCKETS_PER_SERVER) {
        socket.close(TRY_AGAIN_LATER_CLOSE_CODE, 'Too many sockets on this server');
        return;
      }
      const authenticationTimer = setTimeout(() => {
        socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Authentication timed out');
      }, AUTHENTICATION_TIMEOUT_MS).unref();

      startHeartbeat(socket);
      socket.once('message', (message: Buffer) => {
        clearTimeout(authenticationTimer);
        authenticateSocket(socket, message).catch((error: unknown) => {
          context.logger.warn({ err: error }, 'Socket authentication failed');
          socket.close(TRY_AGAIN_LATER_CLOSE_CODE, 'Authentication is unavailable');
        });
      });
    },
  );
}
