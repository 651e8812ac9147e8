import { fork } from 'node:child_process';
import path from 'node:path';
import type { Seed } from './seeded-server';

/** Starts the real server in a process of its own, because Jest compiles modules for a phone. */
export default async function startSeededServer() {
  const serverProcess = fork(path.join(__dirname, 'seeded-server.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const seed = await new Promise<Seed>((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
  });

  // Workers inherit the environment, and global-teardown.ts shares the globals.
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: seed.serverUrl,
    SEED_JSON: JSON.stringify(seed),
  });
  Object.assign(globalThis, { serverProcess });
}
