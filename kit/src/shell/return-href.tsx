import { Redirect, useLocalSearchParams, useUnstableGlobalHref, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';

/** A path within the app. Browsers read `//host` and `/\host` as another site, and ignore tabs and newlines. */
const INTERNAL_PATH_PATTERN = /^\/(?![/\\\s])/;

export function getSignInHref(returnTo: string): Href {
  return { pathname: '/sign-in', params: { returnTo } };
}

/** Where to go after sign-in or profile setup: the `returnTo` parameter, or else the first screen. */
export function useReturnHref(): string {
  const { returnTo } = useLocalSearchParams();
  return typeof returnTo === 'string' && INTERNAL_PATH_PATTERN.test(returnTo) ? returnTo : '/';
}

/** Redirects to `pathname`, with the requested address in the `returnTo` parameter. */
export function RedirectAndReturn({ pathname }: { pathname: string }): ReactNode {
  // The global href changes during the redirect, so only its first value is the requested one.
  const [returnTo] = useState(useUnstableGlobalHref());
  return <Redirect href={{ pathname, params: returnTo === '/' ? {} : { returnTo } }} />;
}
