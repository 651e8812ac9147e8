import { LIVE_PATH } from '@chef-hire/core/common/live-events';
import { isFinalStatus, type Status } from '@chef-hire/core/engagements/statuses';
import { WebSocket } from 'ws';
import type { Cluster } from './cluster';

const RECONNECT_DELAY_MS = 200;

/** Follows statuses as the app does: from events, with a refetch on every `ready`. It polls only when told to. */
export function startLiveClient(cluster: Cluster, token: string) {
  const shownEngagements = new Map<string, { status: Status; sequence: number }>();
  let socket: WebSocket;
  let isStopped = false;

  function showStatus(id: string, { status, sequence }) {
    if (sequence > (shownEngagements.get(id)?.sequence ?? -1)) {
      shownEngagements.set(id, { status, sequence });
    }
  }

  async function refetchEngagements() {
    for (const [id, { status }] of shownEngagements) {
      if (isFinalStatus(status) || isStopped) continue;
      const response = await cluster.sendRequest(token, 'GET', `/api/engagements/${id}`);
      if (response?.status === 200) showStatus(id, response.body);
      if (response?.status === 404) shownEngagements.delete(id);
    }
  }

  function connectSocket() {
    if (isStopped) return;
    socket = new WebSocket(cluster.pickServerUrl() + LIVE_PATH);
    socket.on('open', () => socket.send(JSON.stringify({ type: 'authenticate', token })));
    socket.on('error', () => socket.terminate());
    socket.on('close', () => setTimeout(connectSocket, RECONNECT_DELAY_MS));
    socket.on('message', (frame) => {
      const event = JSON.parse(frame.toString());
      if (event.type === 'ready') void refetchEngagements();
      if (event.type === 'status') showStatus(event.parentId, event);
    });
  }

  connectSocket();
  return {
    shownEngagements,
    refetchEngagements,
    showDraft: (id: string) => showStatus(id, { status: 'draft', sequence: 0 }),
    stop() {
      isStopped = true;
      socket.terminate();
    },
  };
}
export type LiveClient = ReturnType<typeof startLiveClient>;
