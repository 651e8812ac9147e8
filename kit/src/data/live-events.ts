import { SECOND_MS } from '@chef-hire/core/common/durations';
import type { LiveEvent } from '@chef-hire/core/common/live-events';
import { useEffect, useEffectEvent } from 'react';
import { setServerTime } from '../format';
import { ALL_LIVE_TOPICS, createEventInvalidator, invalidateTopics } from './live-queries';
import { openLiveSocket } from './live-socket';
import { useIsOnline } from './online-state';
import { endSession, useSessionStore } from './session';

/** Polling covers a socket that a proxy blocks or that has died without closing. */
const POLL_INTERVAL_MS = 30 * SECOND_MS;

type LiveEventListener = (event: LiveEvent) => void;

const listeners = new Set<LiveEventListener>();

/** Calls `listener` for each live event. To refetch a query, use its `meta.liveTopics` instead. */
export function useLiveEvents(listener: LiveEventListener): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => {
    const subscriber: LiveEventListener = (event) => handleEvent(event);
    listeners.add(subscriber);
    return () => {
      listeners.delete(subscriber);
    };
  }, []);
}

/** Holds the app's one socket while it is signed in and online. */
export function useLiveConnection(): void {
  const token = useSessionStore((state) => state.token);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (token === null || !isOnline) return;
    const invalidateQueries = createEventInvalidator();
    const closeSocket = openLiveSocket({
      token,
      onEvent(event) {
        if (event.type === 'ready') setServerTime(event.serverTime);
        invalidateQueries(event);
        for (const listener of listeners) listener(event);
      },
      onUnauthorized: () => void endSession(),
    });
    const pollTimer = setInterval(() => invalidateTopics(ALL_LIVE_TOPICS), POLL_INTERVAL_MS);
    return () => {
      closeSocket();
      clearInterval(pollTimer);
    };
  }, [token, isOnline]);
}
