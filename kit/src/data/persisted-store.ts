import { useSyncExternalStore } from 'react';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { getStorageKey, plainStorage } from '../device/storage';

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', State]]>>;

const resetCallbacks: (() => void)[] = [];

/** Creates a zustand store of JSON values that survives a restart and is cleared on sign-out. */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
): PersistedStore<State> {
  const store = create<State>()(
    persist(() => initialState, {
      name: getStorageKey('plain', name),
      storage: createJSONStorage<State>(() => plainStorage),
    }),
  );
  resetCallbacks.push(() => void store.setState(initialState, true));
  return store;
}

export function resetPersistedStores(): void {
  for (const resetStore of resetCallbacks) resetStore();
}

/** False while `store` still holds its initial state because storage has not been read yet. */
export function useHasHydrated<State>(store: PersistedStore<State>): boolean {
  return useSyncExternalStore(store.persist.onFinishHydration, store.persist.hasHydrated);
}
