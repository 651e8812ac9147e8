import { usePushNotifications } from '@chef-hire/kit/device/push';
import { ScreenStack, SignInGate } from '@chef-hire/kit/shell';
import type { ReactNode } from 'react';

function SignedInScreens(): ReactNode {
  usePushNotifications('partner');
  return <ScreenStack />;
}

export function SignedInLayout(): ReactNode {
  return <SignInGate>{() => <SignedInScreens />}</SignInGate>;
}
