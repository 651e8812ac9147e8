import type { Me } from '@chef-hire/kit/data';
import { usePushNotifications } from '@chef-hire/kit/device/push';
import { ScreenStack, SignInGate } from '@chef-hire/kit/shell';
import { Row, useIsDesktop } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { WorkAlerts } from '../features/alerts/work-alerts';
import { SideBar } from './side-bar';

function SignedInScreens({ roles }: Pick<Me, 'roles'>): ReactNode {
  usePushNotifications('partner');
  const isDesktop = useIsDesktop();
  return (
    <Row gap={0} align="stretch" grow>
      {isDesktop && <SideBar />}
      <ScreenStack />
      {(roles.isAdmittedChef || roles.isCourier) && <WorkAlerts />}
    </Row>
  );
}

export function SignedInLayout(): ReactNode {
  return <SignInGate>{({ roles }) => <SignedInScreens roles={roles} />}</SignInGate>;
}
