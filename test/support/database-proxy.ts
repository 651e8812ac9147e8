import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { createClient } from '@chef-hire/server/platform/database/connection';

/** Forwards to a database, so that a test can simulate its outage without stopping it. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = createClient(databaseUrl);
  const openSockets = new Set<Socket>();
  let isReachable = true;

  const proxy = createServer((socket) => {
    if (!isReachable) return socket.destroy();
    openSockets.add(socket);
    pipeline(socket, connect({ host, port, noDelay: true }), socket, () =>
      openSockets.delete(socket),
    );
  })
    .listen(0, '127.0.0.1')
    .unref();
  await once(proxy, 'listening');

  const proxiedUrl = new URL(databaseUrl);
  proxiedUrl.host = `127.0.0.1:${proxy.address().port}`;
  return {
    databaseUrl: proxiedUrl.href,
    startOutage() {
      isReachable = false;
      for (const socket of openSockets) socket.destroy();
    },
    endOutage() {
      isReachable = true;
    },
  };
}
