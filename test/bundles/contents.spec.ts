import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { globSync } from 'tinyglobby';
import { REPOSITORY_DIRECTORY } from '../support/export-app';
import { getProductionDirectory } from './production-builds';

/** String literals, because the minifier renames identifiers. */
const TOOLING_PATTERNS = {
  'the push stand-in': /New status: /,
  'the approved test card': /(4242 ?){4}/,
  'the declined test card': /4000 ?0000 ?0000 ?0002/,
  'a demo account': /@demo\.example/,
  'a demo kitchen': /Sichuan Home Table/,
  'the dev inbox': /\/dev\/inbox/,
};

function readFiles(directory: string, pattern: string) {
  return globSync(pattern, { cwd: directory, absolute: true, ignore: ['**/node_modules'] })
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
}

function findTooling(code: string) {
  return Object.entries(TOOLING_PATTERNS)
    .filter(([, pattern]) => pattern.test(code))
    .map(([name]) => name);
}

test('every pattern matches the dev tooling that it stands for', () => {
  const devCode = readFiles(REPOSITORY_DIRECTORY, 'dev/**/*.{ts,tsx,json}');

  expect(findTooling(devCode)).toEqual(Object.keys(TOOLING_PATTERNS));
});

for (const app of ['customer', 'partner'] as const) {
  for (const platform of ['web', 'ios', 'android'] as const) {
    test(`the ${app} bundle for ${platform} holds no stand-in, test card or demo data`, () => {
      const code = readFiles(
        getProductionDirectory(app, platform),
        `_expo/static/js/${platform}/*.js`,
      );

      expect(code.includes('/api/auth/sessions'), 'the bundle is readable').toBe(true);
      expect(findTooling(code)).toEqual([]);
    });
  }
}
