import { once } from 'node:events';
import { LIVE_PATH, type LiveEvent } from '@chef-hire/core/common/live-events';
import { WebSocket } from 'ws';

export async function openRawSocket(serverUrl: string) {
  const socket = new WebSocket(serverUrl + LIVE_PATH);
  await once(socket, 'open');
  return socket;
}

/** Resolves once the socket is authenticated. `events` then collects everything except `ready`. */
export async function openSocket(serverUrl: string, token: string) {
  const socket = await openRawSocket(serverUrl);
  const events: LiveEvent[] = [];
  socket.on('message', (frame) => {
    const event = JSON.parse(frame.toString());
    if (event.type !== 'ready') events.push(event);
  });
  socket.send(JSON.stringify({ type: 'authenticate', token }));
  await once(socket, 'message');
  return { socket, events };
}
