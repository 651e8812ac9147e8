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
import { useOpenTab } from '../../layouts/use-open-tab';

const MAX_RETRY_COUNT = 3;

interface RemovalAlert {
  title: string;
  message: string;
  /** The viewer can no longer open the engagement. */
  isReassigned?: boolean;
}

/** Returns undefined if the engagement was served, or if the viewer ended it. */
function describeRemoval(
  entry: InboxEntry,
  current: Engagement | undefined,
): RemovalAlert | undefined {
  const subject = formatEngagementTitle(current ?? { kind: 'order', shortCode: entry.shortCode });
  if (current?.viewerRole !== 'chef' && current?.viewerRole !== 'courier') {
    const message = 'The chef gave this delivery to someone else.';
    return { title: `${subject} was reassigned`, message, isReassigned: true };
  }

  const actor = current.timeline.at(-1)?.actor;
  if (actor === current.viewerRole) return undefined;
  // A series that the customer cancels counts as completed if one of its visits was done.
  if (isServedStatus(current.status) && actor !== 'customer') return undefined;
  if (current.status === 'declined' && actor === 'system') {
    const message = 'The time to answer ran out, so we declined it.';
    return { title: `${subject} expired`, message };
  }
  return { title: `${subject} was cancelled`, message: 'There is nothing more to do for it.' };
}

/**
 * Opens a dialog for each engagement that unexpectedly leaves the inbox. It compares
 * lists, because a live event is lost while the socket is down or the app is closed.
 */
export function useRemovalAlert(): void {
  const confirm = useConfirm();
  const openTab = useOpenTab();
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
      if (!shouldOpen) return;
      if (alert.isReassigned) openTab('deliveries');
      else router.navigate(`/orders/${entry.id}`);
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
