import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { clearPlainStorage, getStorageKey, secureStorage } from '../device/storage';
import { resetPersistedStores } from './persisted-store';
import { queryClient } from './query-client';

interface SessionState {
  token: string | null;
  /** Differs for each sign-in, so that one account's saved cache is never restored for another. */
  cacheId: string;
  /** Tokens of signed-out sessions that the server has not revoked yet. */
  tokensToRevoke: string[];
}

const SIGNED_OUT_STATE = { token: null, cacheId: 'signed-out' };

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ ...SIGNED_OUT_STATE, tokensToRevoke: [] }), {
    name: getStorageKey('secure', 'session'),
    storage: createJSONStorage(() => secureStorage),
  }),
);

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.token !== null);
}

/** Removes the token and all account data from the device. It does not contact the server. */
export async function endSession(): Promise<void> {
  useSessionStore.setState(SIGNED_OUT_STATE);
  queryClient.clear();
  resetPersistedStores();
  // This also covers the stores whose modules have not been loaded.
  await clearPlainStorage();
}

/** Keeps what a signed-out visitor has stored, such as a cart, but nothing of another account. */
export function startSession(token: string): void {
  if (useSessionStore.getState().token !== null) void endSession();
  useSessionStore.setState({ token, cacheId: randomUUID() });
  void queryClient.invalidateQueries();
}
