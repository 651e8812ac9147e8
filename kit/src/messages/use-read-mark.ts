import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { Message } from '@chef-hire/core/messages/schemas';
import { focusManager, useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { useIsOnline } from '../data';
import { markMessagesRead } from './message-queries';

function subscribeToAppFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

function getRecipientRole({ authorRole }: Message): 'customer' | 'chef' {
  return authorRole === 'customer' ? 'chef' : 'customer';
}

/** Marks incoming `messages` as read while this screen is in front of the user. */
export function useReadMark({ id, viewerRole }: Engagement, messages: Message[]): void {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  const isOnline = useIsOnline();
  const canMark = isScreenFocused && isAppFocused && isOnline;

  const unreadSequence = messages
    .filter((message) => !message.isRead && getRecipientRole(message) === viewerRole)
    .at(-1)?.sequence;
  const { mutate } = useMutation({
    mutationFn: (sequence: number) => markMessagesRead(id, sequence),
  });

  useEffect(() => {
    if (canMark && unreadSequence !== undefined) mutate(unreadSequence);
  }, [canMark, unreadSequence, mutate]);
}
