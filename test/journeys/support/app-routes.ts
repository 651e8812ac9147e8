import path from 'node:path';
import type { AppName } from '@chef-hire/core/notifications/schemas';
import { globSync } from 'tinyglobby';
import { REPOSITORY_DIRECTORY } from '../../support/export-app';

/** `(signed-in)/orders/[id]/index.tsx` becomes `/orders/[id]`. */
function convertToRoute(filePath: string) {
  const segments = filePath
    .replace(/\.tsx$/, '')
    .split('/')
    .filter((segment) => segment !== 'index' && !segment.startsWith('('));
  return `/${segments.join('/')}`;
}

/** The route of each screen in the app's `src/app`, sorted. */
export function listAppRoutes(app: AppName) {
  const cwd = path.join(REPOSITORY_DIRECTORY, app, 'src/app');
  return globSync('**/*.tsx', { cwd, ignore: '**/_layout.tsx' }).map(convertToRoute).sort();
}
