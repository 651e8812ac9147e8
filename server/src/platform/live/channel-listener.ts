import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { createClient } from '../database/connection';

const RECONNECT_DELAY_MS = 500;

interface ChannelListenerOptions {
  databaseUrl: string;
  channel: string;
  logger: Logger;
  onPayload: (payload: string) => void;
  /** Runs on every connection. Notifications sent while disconnected are lost. */
  onListening: () => void;
}

/** Keeps a LISTEN connection open until the returned function is called. */
export function startChannelListener(options: ChannelListenerOptions): () => Promise<void> {
  const abortController = new AbortController();
  const { signal } = abortController;

  async function listenUntilDisconnected(): Promise<void> {
    const client = createClient(options.databaseUrl);
    client.on('error', logError);
    client.on('notification', ({ payload }) => {
      if (payload) options.onPayload(payload);
    });
    try {
      await client.connect();
      await client.query(`listen ${client.escapeIdentifier(options.channel)}`);
      options.onListening();
      await once(client, 'end', { signal });
    } finally {
      await client.end();
    }
  }

  function logError(error: unknown): void {
    if (!signal.aborted)
      options.logger.warn({ err: error, channel: options.channel }, 'LISTEN connection lost');
  }

  async function listenUntilAborted(): Promise<void> {
    while (!signal.aborted) {
      await listenUntilDisconnected().catch(logError);
      await sleep(RECONNECT_DELAY_MS, undefined, { signal }).catch(logError);
    }
  }

  const listening = listenUntilAborted();
  return async () => {
    abortController.abort();
    await listening;
  };
}
