import { usePushNotifications } from '@chef-hire/kit/device/push';
import { RedirectAndReturn, ScreenStack, SignInGate } from '@chef-hire/kit/shell';
import type { ReactNode } from 'react';
import { useAddresses } from '../features/addresses/address-queries';
import { useOrdersPrefetch } from '../features/orders/use-orders-prefetch';

/** Discover needs the addresses first, so they load in parallel with the profile. */
function AddressPrefetch(): ReactNode {
  useAddresses();
  return null;
}

function BackgroundTasks(): ReactNode {
  usePushNotifications('customer');
  useOrdersPrefetch();
  return null;
}

function SignedInScreens({ hasProfile }: { hasProfile: boolean }): ReactNode {
  if (!hasProfile) return <RedirectAndReturn pathname="/welcome" />;
  return (
    <>
      <ScreenStack />
      <BackgroundTasks />
    </>
  );
}

export function SignedInLayout(): ReactNode {
  return (
    <>
      <SignInGate>{(me) => <SignedInScreens hasProfile={me.name !== ''} />}</SignInGate>
      <AddressPrefetch />
    </>
  );
}
