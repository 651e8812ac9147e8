import type { Me } from '@chef-hire/kit/data';
import { usePushNotifications } from '@chef-hire/kit/device/push';
import { ScreenStack, SignInGate } from '@chef-hire/kit/shell';
import type { ReactNode } from 'react';
import { WorkAlerts } from '../features/alerts/work-alerts';

function SignedInScreens({ roles }: Pick<Me, 'roles'>): ReactNode {
  usePushNotifications('partner');
  return (
    <>
      <ScreenStack />
      {(roles.isAdmittedChef || roles.isCourier) && <WorkAlerts />}
    </>
  );
}

export function SignedInLayout(): ReactNode {
  return <SignInGate>{({ roles }) => <SignedInScreens roles={roles} />}</SignInGate>;
}
