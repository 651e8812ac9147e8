import { useIsAppActive } from '@chef-hire/kit/device/app-state';
import { requestPushPermission } from '@chef-hire/kit/device/push';
import { useKeepAwake } from 'expo-keep-awake';
import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { usePositionSharing } from '../deliveries/position-sharing';
import { useNewRequestAlert } from './use-new-request-alert';
import { useRemovalAlert } from './use-removal-alert';

function KeepAwake(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** What must keep running on every screen while a chef or courier is signed in. */
export function WorkAlerts(): ReactNode {
  useNewRequestAlert();
  useRemovalAlert();
  usePositionSharing();
  useEffect(() => void requestPushPermission(), []);

  // A browser releases the wake lock of a hidden tab, so KeepAwake mounts again on return.
  const isAppActive = useIsAppActive();
  const isWorkScreenOpen = /^\/(orders|deliveries)/.test(usePathname());
  return isAppActive && isWorkScreenOpen && <KeepAwake />;
}
