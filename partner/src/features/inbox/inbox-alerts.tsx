import { SECOND_MS } from '@chef-hire/core/common/durations';
import { useLiveEvents, useMe } from '@chef-hire/kit/data';
import { useIsAppActive } from '@chef-hire/kit/device/app-state';
import { requestPushPermission } from '@chef-hire/kit/device/push';
import { formatEngagementTitle } from '@chef-hire/kit/engagements';
import { announceMessage, showToast, useConfirm } from '@chef-hire/kit/ui';
import { useKeepAwake } from 'expo-keep-awake';
import { router, usePathname } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { usePositionSharing } from '../deliveries/position-sharing';
import { playChime } from './chime';
import { useActiveEngagements, useUnansweredCount } from './inbox-queries';

const CHIME_INTERVAL_MS = 8 * SECOND_MS;
const NEW_REQUEST_MESSAGE = 'A new request is waiting for your answer.';

function useRepeatingChime(isSounding: boolean): void {
  useEffect(() => {
    if (!isSounding) return;
    void playChime();
    const timer = setInterval(() => void playChime(), CHIME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isSounding]);
}

function useNewRequestAlert(): void {
  const unansweredCount = useUnansweredCount();
  const previousCount = useRef(unansweredCount);
  const isInboxOpen = usePathname() === '/orders';
  useRepeatingChime(unansweredCount > 0);

  useEffect(() => {
    const hasNewRequest = unansweredCount > previousCount.current;
    previousCount.current = unansweredCount;
    if (!hasNewRequest) return;
    if (isInboxOpen) announceMessage(NEW_REQUEST_MESSAGE);
    else
      showToast(NEW_REQUEST_MESSAGE, {
        action: { label: 'View', onPress: () => router.navigate('/orders') },
      });
  }, [unansweredCount, isInboxOpen]);
}

/** A dialog rather than a toast, so that it is still there when the chef looks up from the stove. */
function useCancellationAlert(): void {
  const engagements = useActiveEngagements();
  const confirm = useConfirm();

  useLiveEvents((event) => {
    if (event.type !== 'status' || event.status !== 'cancelled') return;
    const engagement = engagements.find(({ id }) => id === event.parentId);
    if (!engagement) return;

    void playChime();
    void confirm({
      title: `${formatEngagementTitle(engagement)} was cancelled`,
      message: 'There is nothing more to do for it.',
      confirmLabel: 'View',
      cancelLabel: 'OK',
    }).then((shouldOpen) => {
      if (shouldOpen) router.navigate(`/orders/${engagement.id}`);
    });
  });
}

function KeepAwake(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function WorkAlerts(): ReactNode {
  useNewRequestAlert();
  useCancellationAlert();
  usePositionSharing(useActiveEngagements());
  useEffect(() => void requestPushPermission(), []);

  // A browser releases the wake lock of a hidden tab, so KeepAwake mounts again on return.
  const isAppActive = useIsAppActive();
  const isWorkScreenOpen = /^\/(orders|deliveries)/.test(usePathname());
  return isAppActive && isWorkScreenOpen && <KeepAwake />;
}

/** What must keep running on every screen while a chef or courier is signed in. */
export function InboxAlerts(): ReactNode {
  const roles = useMe().data?.roles;
  return roles && (roles.isAdmittedChef || roles.isCourier) && <WorkAlerts />;
}
