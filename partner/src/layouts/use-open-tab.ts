import { router, useNavigationContainerRef } from 'expo-router';
import type { NavigationContainerRef, ParamListBase } from 'expo-router/react-navigation';
import { useCallback } from 'react';
import { isTabName } from './tab-definitions';

/** `navigate` alone would push a second tab navigator, and `dismissTo` alone cannot switch tabs. */
export function useOpenTab(): (name: string) => void {
  const navigationRef: NavigationContainerRef<ParamListBase> = useNavigationContainerRef();
  return useCallback(
    (name) => {
      if (isTabName(navigationRef.getCurrentRoute()?.name)) router.navigate(`/${name}`);
      else router.dismissTo(`/${name}`);
    },
    [navigationRef],
  );
}
