import { usePushNotifications } from '@chef-hire/kit/device/push';
import { ScreenStack, SignInGate } from '@chef-hire/kit/shell';
import type { ReactNode } from 'react';
import { InboxAlerts } from '../features/inbox/inbox-alerts';

function SignedInScreens(): ReactNode {
  usePushNotifications('partner');
  return (
    <>
      <ScreenStack />
      <InboxAlerts />
    </>
  );
}

export function SignedInLayout(): ReactNode {
  return <SignInGate>{() => <SignedInScreens />}</SignInGate>;
}
