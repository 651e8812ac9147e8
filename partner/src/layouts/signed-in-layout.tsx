import { ScreenStack, SignInGate } from '@chef-hire/kit/shell';
import type { ReactNode } from 'react';

function SignedInScreens(): ReactNode {
  return <ScreenStack />;
}

export function SignedInLayout(): ReactNode {
  return <SignInGate>{() => <SignedInScreens />}</SignInGate>;
}
