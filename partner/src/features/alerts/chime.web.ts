import { Asset } from 'expo-asset';
import { useSyncExternalStore } from 'react';
import chimeAsset from '../../../assets/new-request.wav';

export async function playChime(): Promise<void> {
  try {
    await new Audio(Asset.fromModule(chimeAsset).uri).play();
  } catch {
    // The browser blocks sound until the first click, which the inbox asks for.
  }
}

function subscribeToClicks(onClick: () => void): () => void {
  window.addEventListener('click', onClick, { capture: true });
  return () => window.removeEventListener('click', onClick, { capture: true });
}

function isSoundBlocked(): boolean {
  return 'userActivation' in navigator && !navigator.userActivation.hasBeenActive;
}

export function useIsSoundBlocked(): boolean {
  return useSyncExternalStore(subscribeToClicks, isSoundBlocked);
}
