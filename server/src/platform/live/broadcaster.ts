import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { LiveEvent } from '@chef-hire/core/common/live-events';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Database } from '../database/connection';
import type { Viewer } from '../viewer';
import { startChannelListener } from './channel-listener';
import type { SocketRegistry } from './socket-registry';

const CHANNEL = 'chef_hire_live';

/** NOTIFY takes a global lock at commit, so it is sent outside business transactions and in batches. */
const BATCH_INTERVAL_MS = 10;

type Command =
  | { action: 'send'; userIds: string[]; event: LiveEvent }
  | { action: 'close'; userId: string; sessionId: string | undefined };

interface Notification {
  serverId: string;
  command: Command;
}

/** Reaches users' sockets on every server. */
export interface LivePublisher {
  publishEvent(userIds: string[], event: LiveEvent): void;
  /** Closes the sockets of one session, or of all the user's sessions when `sessionId` is omitted. */
  closeSockets(userId: string, sessionId?: string): void;
  /** One for each socket of this server alone. */
  listLocalViewers(): Viewer[];
}

interface Broadcaster extends LivePublisher {
  stop(): Promise<void>;
}

interface BroadcasterOptions {
  db: Database;
  databaseUrl: string;
  sockets: SocketRegistry;
  logger: Logger;
}

export function startBroadcaster({
  db,
  databaseUrl,
  sockets,
  logger,
}: BroadcasterOptions): Broadcaster {
  const serverId = randomUUID();
  const pendingPayloads: string[] = [];
  let flushing: Promise<void> | undefined;

  function executeCommand(command: Command): void {
    if (command.action === 'send') sockets.sendEvent(command.userIds, command.event);
    else sockets.closeSockets(command.userId, command.sessionId);
  }

  /** Sends one batch at a time, which keeps this server's events in order. */
  async function flushPayloads(): Promise<void> {
    while (pendingPayloads.length > 0) {
      await sleep(BATCH_INTERVAL_MS);
      const payloads = pendingPayloads.splice(0);
      try {
        await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
          db,
        );
      } catch (error) {
        // Clients recover: they refetch on a sequence gap, and poll slowly.
        logger.warn({ err: error, payloadCount: payloads.length }, 'NOTIFY failed');
      }
    }
    flushing = undefined;
  }

  function broadcastCommand(command: Command): void {
    executeCommand(command);
    pendingPayloads.push(JSON.stringify({ serverId, command } satisfies Notification));
    flushing ??= flushPayloads();
  }

  const stopListener = startChannelListener({
    databaseUrl,
    channel: CHANNEL,
    logger,
    onPayload(payload) {
      const notification = JSON.parse(payload) as Notification;
      if (notification.serverId !== serverId) executeCommand(notification.command);
    },
    onListening() {
      sockets.requestRefetchFromAll();
    },
  });

  return {
    publishEvent(userIds, event) {
      broadcastCommand({ action: 'send', userIds, event });
    },
    closeSockets(userId, sessionId) {
      broadcastCommand({ action: 'close', userId, sessionId });
    },
    listLocalViewers: () => sockets.listViewers(),
    async stop() {
      await Promise.all([flushing, stopListener()]);
    },
  };
}
