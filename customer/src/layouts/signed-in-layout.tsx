import { usePushNotifications } from '@chef-hire/kit/device/push';
import { useEngagementList } from '@chef-hire/kit/engagements';
import { RedirectAndReturn, ScreenStack, SignInGate } from '@chef-hire/kit/shell';
import type { ReactNode } from 'react';
import { useAddresses } from '../features/addresses/address-queries';

/** Discover needs the addresses first, so they load in parallel with the profile. */
function AddressPrefetch(): ReactNode {
  useAddresses();
  return null;
}

function BackgroundTasks(): ReactNode {
  usePushNotifications('customer');
  // Orders and Review open offline from these lists, even if they were never visited.
  useEngagementList({ state: 'active' });
  useEngagementList({ state: 'past' });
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
