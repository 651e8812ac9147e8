import { once } from 'node:events';
import type { Logger } from 'pino';
import { createClient } from '../database/connection';
import { keepRunning } from '../keep-running';

interface ChannelListenerOptions {
  databaseUrl: string;
  channel: string;
  logger: Logger;
  onPayload: (payload: string) => void;
  /** Runs on every connection. Notifications sent while disconnected are lost. */
  onListening: () => void;
}

/** Keeps a LISTEN connection open until the returned function is called. */
export function startChannelListener({
  databaseUrl,
  channel,
  logger,
  onPayload,
  onListening,
}: ChannelListenerOptions): () => Promise<void> {
  return keepRunning('channel listener', logger, async (stopSignal) => {
    const client = createClient(databaseUrl);
    // A dropped connection can emit several errors, and one without a listener would end the process.
    client.on('error', (error) => logger.debug({ err: error }, 'LISTEN connection error'));
    client.on('notification', ({ payload }) => {
      if (payload) onPayload(payload);
    });
    try {
      await client.connect();
      await client.query(`listen ${client.escapeIdentifier(channel)}`);
      onListening();
      await once(client, 'end', { signal: stopSignal });
    } finally {
      await client.end();
    }
  });
}
