import { existsSync } from 'node:fs';
import { SECOND_MS } from '@chef-hire/core/common/durations';
import closeWithGrace from 'close-with-grace';
import { createPorts } from './adapters/create-ports';
import { checkConnection, describeConnectionError } from './platform/database/check-connection';
import { createWebAppsFeature } from './platform/http/web-apps';
import { parseSettings, SettingsError } from './platform/settings';
import { startServer } from './server';
import { WEB_APP_DIRECTORIES } from './web-app-directories';

/** Longer than a call to the payment provider, and shorter than the 30 seconds that most supervisors wait. */
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

try {
  const settings = parseSettings(process.env);
  const ports = await createPorts(settings);
  await checkConnection(settings.databaseUrl).catch((error: unknown) =>
    exitWithMessage(describeConnectionError(error, settings.databaseUrl)),
  );
  if (!Object.values(WEB_APP_DIRECTORIES).every(existsSync)) {
    exitWithMessage('The web apps are not built. Run `npm run build`.');
  }

  const server = await startServer({
    settings,
    ...ports,
    extraFeatures: [createWebAppsFeature(WEB_APP_DIRECTORIES)],
  });
  const { logger } = server.context;
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err: error, signal }) => {
    logger[error ? 'error' : 'info']({ err: error, signal }, 'Shutting down');
    await server.stop();
  });
} catch (error) {
  if (error instanceof SettingsError) exitWithMessage(error.message);
  throw error;
}
