import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts a script of this directory, and resolves once it reports its address. Throws if it exits first. */
export async function startChildProcess(fileName: string, args: (string | number)[]) {
  const child = fork(new URL(fileName, import.meta.url), args.map(String), {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');
  const [message] = await Promise.race([once(child, 'message'), exit]);
  if (!message?.url) throw new Error(`${fileName} exited with code ${message} during start-up`);

  return {
    child,
    exit,
    url: message.url as string,
    sendMessage(value: string | number) {
      // The callback absorbs the error of a message that races with a kill.
      child.send(value, () => undefined);
    },
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
export type RunningProcess = Awaited<ReturnType<typeof startChildProcess>>;
