import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { QueryScreen, useConfig, useIsSignedIn, useMe, type Me } from '../data';
import { RedirectAndReturn } from './return-href';

/** Sends a visitor through sign-in and back. Renders `children` once the user and the settings are known. */
export function SignInGate({ children }: { children: (me: Me) => ReactNode }): ReactNode {
  const isSignedIn = useIsSignedIn();
  const [wasSignedIn] = useState(isSignedIn);
  const meQuery = useMe();
  const configQuery = useConfig();

  if (!isSignedIn) {
    // After a sign-out, the next user must not land on the previous user's screen.
    return wasSignedIn ? <Redirect href="/sign-in" /> : <RedirectAndReturn pathname="/sign-in" />;
  }

  const screenProps = { title: 'Chef Hire', header: 'large' } as const;
  return (
    <QueryScreen query={configQuery} {...screenProps}>
      {() => (
        <QueryScreen query={meQuery} {...screenProps}>
          {children}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
