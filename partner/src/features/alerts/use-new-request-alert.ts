import { SECOND_MS } from '@chef-hire/core/common/durations';
import { announceMessage, showToast } from '@chef-hire/kit/ui';
import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useUnansweredCount } from '../inbox/inbox-queries';
import { playChime } from './chime';
import { openTab } from '../../layouts/open-tab';

const CHIME_INTERVAL_MS = 8 * SECOND_MS;
const NEW_REQUEST_MESSAGE = 'A new request is waiting for your answer.';
const OPEN_INBOX_ACTION = { label: 'View', onPress: () => openTab('/orders') };

function useRepeatingChime(isSounding: boolean): void {
  useEffect(() => {
    if (!isSounding) return;
    void playChime();
    const timer = setInterval(() => void playChime(), CHIME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isSounding]);
}

export function useNewRequestAlert(): void {
  const unansweredCount = useUnansweredCount();
  const previousCount = useRef(unansweredCount);
  const isInboxOpen = usePathname() === '/orders';
  useRepeatingChime(unansweredCount > 0);

  useEffect(() => {
    const hasNewRequest = unansweredCount > previousCount.current;
    previousCount.current = unansweredCount;
    if (!hasNewRequest) return;
    if (isInboxOpen) announceMessage(NEW_REQUEST_MESSAGE);
    else showToast(NEW_REQUEST_MESSAGE, { action: OPEN_INBOX_ACTION });
  }, [unansweredCount, isInboxOpen]);
}
