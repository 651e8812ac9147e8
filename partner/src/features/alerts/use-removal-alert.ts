import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { isServedStatus } from '@chef-hire/core/engagements/statuses';
import { sortByUrgency } from '@chef-hire/core/tracking/schedule';
import { formatEngagementTitle } from '@chef-hire/kit/engagements';
import { useConfirm } from '@chef-hire/kit/ui';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { findEngagement } from '../inbox/inbox-queries';
import { playChime } from './chime';
import { openTab } from './open-tab';

const MAX_RETRY_COUNT = 3;

interface RemovalAlert {
  title: string;
  message: string;
  openSubject: () => void;
}

/** Returns undefined if the engagement was served, or if the viewer ended it. */
function describeRemoval(
  previous: Engagement,
  current: Engagement | undefined,
): RemovalAlert | undefined {
  const subject = formatEngagementTitle(previous);
  if (current?.viewerRole !== previous.viewerRole) {
    const message = 'The chef gave this delivery to someone else.';
    return {
      title: `${subject} was reassigned`,
      message,
      openSubject: () => openTab('/deliveries'),
    };
  }

  const openSubject = (): void => router.navigate(`/orders/${current.id}`);
  const actor = current.timeline.at(-1)?.actor;
  if (actor === current.viewerRole) return undefined;
  // A series that the customer cancels counts as completed if one of its visits was done.
  if (isServedStatus(current.status) && actor !== 'customer') return undefined;
  if (current.status === 'declined' && actor === 'system') {
    const message = 'The time to answer ran out, so we declined it.';
    return { title: `${subject} expired`, message, openSubject };
  }
  return {
    title: `${subject} was cancelled`,
    message: 'There is nothing more to do for it.',
    openSubject,
  };
}

/**
 * Opens a dialog for each engagement that unexpectedly leaves `activeEngagements`. It compares
 * lists, because a live event is lost while the socket is down or the app is closed.
 */
export function useRemovalAlert(activeEngagements: Engagement[]): void {
  const confirm = useConfirm();
  const previousEngagements = useRef(activeEngagements);

  const { mutate: enqueueAlert } = useMutation({
    // Mutations of one scope run in sequence, so no dialog replaces another.
    scope: { id: 'removal-alert' },
    networkMode: 'online',
    retry: MAX_RETRY_COUNT,
    async mutationFn(engagement: Engagement) {
      const alert = describeRemoval(engagement, await findEngagement(engagement.id));
      if (!alert) return;
      void playChime();
      const shouldOpen = await confirm({ ...alert, confirmLabel: 'View', cancelLabel: 'OK' });
      if (shouldOpen) alert.openSubject();
    },
  });

  useEffect(() => {
    const activeIds = new Set(activeEngagements.map(({ id }) => id));
    const removedEngagements = previousEngagements.current.filter(({ id }) => !activeIds.has(id));
    for (const engagement of sortByUrgency(removedEngagements)) enqueueAlert(engagement);
    previousEngagements.current = activeEngagements;
  }, [activeEngagements, enqueueAlert]);
}
