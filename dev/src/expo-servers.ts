import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';

const POLL_INTERVAL_MS = 300;

interface ExpoServerOptions {
  projectDirectory: string;
  url: string;
  apiUrl: string;
  isLan: boolean;
  stopSignal: AbortSignal;
}

/** Requests the web bundle, so that the first visit does not wait for Metro to build it. */
async function warmUpBundle(url: string, signal: AbortSignal): Promise<void> {
  const requestPage = (): Promise<Response | null> =>
    fetch(url, { headers: { accept: 'text/html' } }).catch(() => null);
  let page = await requestPage();
  while (!page) {
    await sleep(POLL_INTERVAL_MS, undefined, { signal });
    page = await requestPage();
  }
  const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(await page.text())?.[1];
  if (bundlePath) await (await fetch(new URL(bundlePath, url), { signal })).arrayBuffer();
}

/** Starts Metro for one Expo project, and resolves once its web bundle is built. */
export async function startExpoServer({
  projectDirectory,
  url,
  apiUrl,
  isLan,
  stopSignal,
}: ExpoServerOptions): Promise<void> {
  const metro = execa(
    'expo',
    ['start', isLan ? '--lan' : '--localhost', '--port', new URL(url).port],
    {
      cwd: projectDirectory,
      preferLocal: true,
      stdio: ['ignore', 'ignore', 'inherit'],
      cancelSignal: stopSignal,
      reject: false,
      env: {
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
      },
    },
  );
  const exit = metro.then(({ exitCode }) => {
    // Ctrl-C reaches Metro too, which then exits with 0.
    if (exitCode && !stopSignal.aborted) {
      throw new Error(`Expo exited with code ${exitCode} in ${projectDirectory}`);
    }
  });
  await Promise.race([warmUpBundle(url, stopSignal), exit]);
}
