import { UNAUTHORIZED_CLOSE_CODE, type LiveEvent } from '@chef-hire/core/common/live-events';
import type { WebSocket } from '@fastify/websocket';
import type { Clock } from '../../ports/clock';
import type { Viewer } from '../viewer';

const MAX_SOCKETS_PER_USER = 20;
export const TRY_AGAIN_LATER_CLOSE_CODE = 1013;

/** The authenticated sockets of this server. */
export class SocketRegistry {
  private readonly socketsByUserId = new Map<string, Map<WebSocket, Viewer>>();

  constructor(private readonly clock: Clock) {}

  private createReadyEvent(): LiveEvent {
    return { type: 'ready', serverTime: this.clock.now().toISOString() };
  }

  addSocket(socket: WebSocket, viewer: Viewer): void {
    const sockets = this.socketsByUserId.get(viewer.userId) ?? new Map<WebSocket, Viewer>();
    if (sockets.size >= MAX_SOCKETS_PER_USER) {
      socket.close(TRY_AGAIN_LATER_CLOSE_CODE, 'Too many sockets for this user');
      return;
    }
    this.socketsByUserId.set(viewer.userId, sockets.set(socket, viewer));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.socketsByUserId.delete(viewer.userId);
    });
    socket.send(JSON.stringify(this.createReadyEvent()));
  }

  sendEvent(userIds: Iterable<string>, event: LiveEvent): void {
    const frame = JSON.stringify(event);
    for (const userId of new Set(userIds)) {
      for (const socket of this.socketsByUserId.get(userId)?.keys() ?? []) socket.send(frame);
    }
  }

  requestRefetchFromAll(): void {
    this.sendEvent(this.socketsByUserId.keys(), this.createReadyEvent());
  }

  /** Closes the sockets of one session, or of all the user's sessions when `sessionId` is omitted. */
  closeSockets(userId: string, sessionId?: string): void {
    for (const [socket, viewer] of this.socketsByUserId.get(userId) ?? []) {
      if (sessionId === undefined || viewer.sessionId === sessionId) {
        socket.close(UNAUTHORIZED_CLOSE_CODE, 'Session revoked');
      }
    }
  }

  listViewers(): Viewer[] {
    return [...this.socketsByUserId.values()].flatMap((sockets) => [...sockets.values()]);
  }
}
