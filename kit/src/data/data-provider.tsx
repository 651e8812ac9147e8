import { IsRestoringProvider, QueryClientProvider } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { useEffect, useState, type ReactNode } from 'react';
import { useLiveConnection } from './live-events';
import { monitorDeviceState, useIsOnline } from './online-state';
import { persistQueryCache, queryClient } from './query-client';
import { useSessionStore } from './session';
import { revokeSignedOutTokens } from './sign-out';

/** Returns true until the saved cache has been read. */
function useCachePersistence(): boolean {
  const cacheId = useSessionStore((state) => state.cacheId);
  const [isRestoring, setIsRestoring] = useState(true);
  useEffect(() => {
    // Another version of the app may have saved responses of another shape.
    const [unsubscribe, restoration] = persistQueryCache(
      [cacheId, Constants.expoConfig?.version].join('@'),
    );
    void Promise.allSettled([restoration]).then(() => setIsRestoring(false));
    return unsubscribe;
  }, [cacheId]);
  return isRestoring;
}

export function DataProvider({ children }: { children: ReactNode }): ReactNode {
  const isRestoring = useCachePersistence();
  const isOnline = useIsOnline();
  useEffect(() => monitorDeviceState(), []);
  useEffect(() => {
    if (isOnline) void revokeSignedOutTokens();
  }, [isOnline]);
  useLiveConnection();

  return (
    <QueryClientProvider client={queryClient}>
      <IsRestoringProvider value={isRestoring}>{children}</IsRestoringProvider>
    </QueryClientProvider>
  );
}
