import { once } from 'node:events';
import { createServer } from 'node:net';
import { describeConnectionError } from '@chef-hire/server/platform/database/check-connection';
import { SettingsError } from '@chef-hire/server/platform/settings';
import { createDatabaseIfMissing } from './databases';

/** Its message is one sentence that says what to do. */
class SetupError extends Error {}

export function isSetupError(error: unknown): error is Error {
  return error instanceof SetupError || error instanceof SettingsError;
}

export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    throw new SetupError(describeConnectionError(error, databaseUrl));
  }
}

export async function assertPortFree(host: string, port: number): Promise<void> {
  const probe = createServer().listen(port, host);
  try {
    await once(probe, 'listening');
  } catch {
    throw new SetupError(
      `Port ${port} is in use or not allowed, so stop the program that has it or set PORT to another number.`,
    );
  }
  await once(probe.close(), 'close');
}
