import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

// The Navigation API is missing from TypeScript's DOM library, and from older browsers.
interface NavigateEvent extends Event {
  navigationType: string;
  userInitiated: boolean;
  destination: { key: string };
}

declare const window: Window & {
  navigation?: {
    addEventListener(
      type: 'navigate',
      listener: (event: NavigateEvent) => void,
      options: AddEventListenerOptions,
    ): void;
    traverseTo(key: string): unknown;
  };
};

/** Guards the browser's Back, reload and close, which the navigator cannot prevent. */
export function useBrowserExitGuard(
  isEnabled: boolean,
  guardDiscard: (discard: () => void) => void,
): void {
  const isFocused = useIsFocused();

  const guardTraversal = useEffectEvent((event: NavigateEvent) => {
    const isBrowserButton = event.navigationType === 'traverse' && event.userInitiated;
    if (!isFocused || !isBrowserButton || !event.cancelable) return;
    event.preventDefault();
    guardDiscard(() => window.navigation?.traverseTo(event.destination.key));
  });

  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('beforeunload', (event) => event.preventDefault(), options);
    window.navigation?.addEventListener('navigate', (event) => guardTraversal(event), options);
    return () => controller.abort();
  }, [isEnabled]);
}
