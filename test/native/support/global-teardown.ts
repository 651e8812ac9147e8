import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

declare const serverProcess: ChildProcess;

export default async function stopSeededServer() {
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
}
