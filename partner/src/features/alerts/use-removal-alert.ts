import type { InboxEntry } from '@chef-hire/core/engagements/inbox';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { isServedStatus } from '@chef-hire/core/engagements/statuses';
import { formatEngagementTitle } from '@chef-hire/kit/engagements';
import { useConfirm } from '@chef-hire/kit/ui';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { findEngagement, useInboxEntries } from '../inbox/inbox-queries';
import { playChime } from './chime';
import { openTab } from '../../layouts/open-tab';

const MAX_RETRY_COUNT = 3;

interface RemovalAlert {
  title: string;
  message: string;
  openSubject: () => void;
}

/** Returns undefined if the engagement was served, or if the viewer ended it. */
function describeRemoval(
  entry: InboxEntry,
  current: Engagement | undefined,
): RemovalAlert | undefined {
  const subject = formatEngagementTitle(current ?? { kind: 'order', shortCode: entry.shortCode });
  if (current?.viewerRole !== 'chef' && current?.viewerRole !== 'courier') {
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
 * Opens a dialog for each engagement that unexpectedly leaves the inbox. It compares
 * lists, because a live event is lost while the socket is down or the app is closed.
 */
export function useRemovalAlert(): void {
  const confirm = useConfirm();
  const entries = useInboxEntries().data;
  const previousEntries = useRef(entries ?? []);

  const { mutate: enqueueAlert } = useMutation({
    // Mutations of one scope run in sequence, so no dialog replaces another.
    scope: { id: 'removal-alert' },
    networkMode: 'online',
    retry: MAX_RETRY_COUNT,
    async mutationFn(entry: InboxEntry) {
      const alert = describeRemoval(entry, await findEngagement(entry.id));
      if (!alert) return;
      void playChime();
      const shouldOpen = await confirm({ ...alert, confirmLabel: 'View', cancelLabel: 'OK' });
      if (shouldOpen) alert.openSubject();
    },
  });

  useEffect(() => {
    if (!entries) return;
    const activeIds = new Set(entries.map(({ id }) => id));
    for (const entry of previousEntries.current) {
      if (!activeIds.has(entry.id)) enqueueAlert(entry);
    }
    previousEntries.current = entries;
  }, [entries, enqueueAlert]);
}
