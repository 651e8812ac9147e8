import { QueryScreen } from '@chef-hire/kit/data';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { createElement, type ComponentType } from 'react';
import type * as deferredScreens from './deferred-screens';

/** A query rather than React.lazy, so that a failed download has an offline state and a Retry. */
const screensQuery = queryOptions({
  queryKey: ['deferred-screens'],
  queryFn: () => import('./deferred-screens'),
  networkMode: 'offlineFirst',
  retry: 1,
  staleTime: 'static',
});

/** Returns a route component for a screen that the web app downloads on first use. */
export function deferScreen(
  selectScreen: (screens: typeof deferredScreens) => ComponentType,
): ComponentType {
  return function DeferredScreen() {
    const query = useQuery(screensQuery);
    return (
      <QueryScreen query={query} title="Chef Hire">
        {(screens) => createElement(selectScreen(screens))}
      </QueryScreen>
    );
  };
}
