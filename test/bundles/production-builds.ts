import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { appNameSchema, type AppName } from '@chef-hire/core/notifications/schemas';
import { provideTemplateDatabase } from '../journeys/support/global-setup';
import { exportApp, OFFLINE_EXPO_ENVIRONMENT, REPOSITORY_DIRECTORY } from '../support/export-app';

export function getProductionDirectory(app: AppName, platform: 'web' | 'ios' | 'android') {
  return path.join(
    REPOSITORY_DIRECTORY,
    platform === 'web' ? `${app}/dist` : `.cache/bundles/${app}`,
  );
}

/** The native exports also catch an import that only the web can resolve. */
export default async function buildProductionApps() {
  console.log('Running npm run build');
  execFileSync('npm', ['run', 'build'], {
    cwd: REPOSITORY_DIRECTORY,
    env: OFFLINE_EXPO_ENVIRONMENT,
    encoding: 'utf8',
  });
  for (const app of appNameSchema.options) {
    await exportApp({
      project: app,
      platforms: ['ios', 'android'],
      outputDirectory: getProductionDirectory(app, 'ios'),
      serverUrl: 'https://server.invalid',
    });
  }
  return provideTemplateDatabase();
}
