import { destination as createDestination, pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

/** Lines are written in batches, so a request never waits for the log's reader. pino flushes at exit. */
const STANDARD_OUTPUT = createDestination({ sync: false, minLength: 4096, periodicFlush: 100 });

/** Omits an error's other properties: PostgreSQL puts row values in `detail`, and SDKs attach whole requests. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message,
    stack: error.stack,
  };
}

export function createLogger(
  level: Settings['logLevel'],
  destination: DestinationStream = STANDARD_OUTPUT,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
