import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';

export const FIRST_SCREEN_BUDGET_BYTES = 620_000;

/** The gzipped size of the scripts that `page` has fetched from the build in `buildDirectory`. */
export async function measureGzippedScriptBytes(page: Page, buildDirectory: string) {
  const urls = await page.evaluate(
    () =>
      new Promise<string[]>((resolve) => {
        const observer = new PerformanceObserver((list) =>
          resolve(list.getEntries().map(({ name }) => name)),
        );
        observer.observe({ type: 'resource', buffered: true });
      }),
  );
  return urls
    .filter((url) => url.endsWith('.js'))
    .map((url) => readFileSync(path.join(buildDirectory, new URL(url).pathname)))
    .map((script) => gzipSync(script).length)
    .reduce((sum, length) => sum + length);
}
