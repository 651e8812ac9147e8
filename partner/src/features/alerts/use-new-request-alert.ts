import { SECOND_MS } from '@chef-hire/core/common/durations';
import { announceMessage, showToast } from '@chef-hire/kit/ui';
import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { listSectionIds, useInboxEntries, useUnansweredCount } from '../inbox/inbox-queries';
import { playChime } from './chime';
import { useOpenTab } from '../../layouts/use-open-tab';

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

export function useNewRequestAlert(): void {
  const entries = useInboxEntries().data;
  const previousEntries = useRef(entries);
  const pathname = usePathname();
  const openTab = useOpenTab();
  useRepeatingChime(useUnansweredCount() > 0);

  useEffect(() => {
    if (!entries) return;
    // The first load is the baseline. The tab's badge counts its requests, and a toast would cover controls.
    const knownIds = listSectionIds(previousEntries.current ?? entries, 'new');
    previousEntries.current = entries;
    const newId = listSectionIds(entries, 'new').find((id) => !knownIds.includes(id));
    if (!newId) return;

    if (pathname === '/orders' || pathname === `/orders/${newId}`) {
      announceMessage(NEW_REQUEST_MESSAGE);
    } else {
      const action = { label: 'View', onPress: () => openTab('orders') };
      showToast(NEW_REQUEST_MESSAGE, { action });
    }
  }, [entries, pathname, openTab]);
}
