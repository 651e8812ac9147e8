import { usePushNotifications } from '@chef-hire/kit/device/push';
import { RedirectAndReturn, ScreenStack, SignInGate } from '@chef-hire/kit/shell';
import type { ReactNode } from 'react';

function SignedInScreens(): ReactNode {
  usePushNotifications('customer');
  return <ScreenStack />;
}

/** A new account has no name until profile setup is done. */
export function SignedInLayout(): ReactNode {
  return (
    <SignInGate>
      {(me) => (me.name === '' ? <RedirectAndReturn pathname="/welcome" /> : <SignedInScreens />)}
    </SignInGate>
  );
}
