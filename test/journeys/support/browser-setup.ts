import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import type { AppName } from '@chef-hire/core/notifications/schemas';

const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

const SESSION_KEYS = {
  customer: 'chef-hire.secure.session',
  partner: 'chef-hire-partner.secure.session',
};

export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export function createSignedInState(origin: string, app: AppName, token: string) {
  const value = JSON.stringify({ state: { token, cacheId: randomUUID() }, version: 0 });
  return {
    cookies: [],
    origins: [{ origin, localStorage: [{ name: SESSION_KEYS[app], value }] }],
  };
}
