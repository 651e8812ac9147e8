import { useSyncExternalStore } from 'react';
import type { ColorSchemeName } from 'react-native';

const DARK_SCHEME_QUERY = '(prefers-color-scheme: dark)';

/**
 * Chromium drops a MediaQueryList's change event if its `matches` is read before the next frame.
 * react-native-web reads its list on every render, so this listens to a list that is never read.
 */
function subscribeToColorScheme(onChange: () => void): () => void {
  const queryList = matchMedia(DARK_SCHEME_QUERY);
  queryList.addEventListener('change', onChange);
  return () => queryList.removeEventListener('change', onChange);
}

function getColorScheme(): ColorSchemeName {
  return matchMedia(DARK_SCHEME_QUERY).matches ? 'dark' : 'light';
}

export function useColorScheme(): ColorSchemeName {
  return useSyncExternalStore(subscribeToColorScheme, getColorScheme);
}
