import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import type { AppName } from '@chef-hire/core/notifications/schemas';
import { globSync } from 'tinyglobby';
import { exportApp, REPOSITORY_DIRECTORY } from '../../support/export-app';

const SHARED_SOURCES = ['package-lock.json', 'core/src', 'kit/src'];
const UNBUNDLED_FILES = ['**/node_modules', '**/dist', '**/*.test.ts', '**/*.gen.ts', '**/*.d.ts'];

/** Minifying takes half of an export's time, and test/bundles runs the minified builds. */
const EXPORT_ARGUMENTS = ['--no-minify', '--max-workers', '1'];

const WEB_BUILDS = {
  customer: { project: 'dev/customer', sources: ['dev/customer', 'customer', ...SHARED_SOURCES] },
  partner: { project: 'partner', sources: ['partner', ...SHARED_SOURCES] },
};

export function getBuildDirectory(app: AppName) {
  return path.join(REPOSITORY_DIRECTORY, '.cache/journeys', app);
}

function hashSources(sources: string[]) {
  const hash = createHash('sha256');
  for (const file of globSync(sources, {
    cwd: REPOSITORY_DIRECTORY,
    ignore: UNBUNDLED_FILES,
  }).sort()) {
    hash.update(file).update(readFileSync(path.join(REPOSITORY_DIRECTORY, file)));
  }
  return hash.digest('hex');
}

/** Without a .gz file, the server compresses a script again for every browser context. */
function compressScripts(directory: string) {
  for (const file of globSync('**/*.js', { cwd: directory, absolute: true })) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
}

/** Exports `app` for the web, unless its sources are those of the previous export. */
export async function updateWebBuild(app: AppName) {
  const { project, sources } = WEB_BUILDS[app];
  const outputDirectory = getBuildDirectory(app);
  const hashPath = `${outputDirectory}.sha256`;
  const sourceHash = hashSources(sources);
  if (existsSync(hashPath) && readFileSync(hashPath, 'utf8') === sourceHash) return;

  rmSync(hashPath, { force: true });
  await exportApp({
    project,
    platforms: ['web'],
    outputDirectory,
    extraArguments: EXPORT_ARGUMENTS,
  });
  compressScripts(outputDirectory);
  writeFileSync(hashPath, sourceHash);
}
