import { SECOND_MS } from '@chef-hire/core/common/durations';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';
import { SERVER_URL } from './server-url';

const OFFLINE_PROBE_INTERVAL_MS = 2 * SECOND_MS;

export const OFFLINE_REASON = "You're offline. Reconnect to continue.";

function refreshNetworkState(): void {
  void NetInfo.refresh();
}

/** Tells TanStack Query whether our server is reachable and whether the app is in the foreground. */
export function monitorDeviceState(): void {
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/api/health`,
    // An error status still proves that the connection works.
    reachabilityTest: () => Promise.resolve(true),
    reachabilityShortTimeout: OFFLINE_PROBE_INTERVAL_MS,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      setOnline(isConnected !== false && isInternetReachable !== false);
    }),
  );
  // In Chromium, NetInfo listens only to navigator.connection, which misses some changes.
  if (Platform.OS === 'web') {
    window.addEventListener('online', refreshNetworkState);
    window.addEventListener('offline', refreshNetworkState);
  }

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

/** Probes the server after a failed request. While offline, NetInfo already probes at an interval. */
export function checkReachability(): void {
  if (onlineManager.isOnline()) refreshNetworkState();
}

function subscribeToOnlineState(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

/** A Button's `disabledReason` for an action that needs the server. */
export function useOfflineReason(): string | undefined {
  return useIsOnline() ? undefined : OFFLINE_REASON;
}
