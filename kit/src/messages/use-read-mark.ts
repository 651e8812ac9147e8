import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { Message } from '@chef-hire/core/messages/schemas';
import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useIsOnline } from '../data';
import { useIsAppActive } from '../device/app-state';
import { markMessagesRead } from './message-queries';

function getRecipientRole({ authorRole }: Message): 'customer' | 'chef' {
  return authorRole === 'customer' ? 'chef' : 'customer';
}

/** Marks incoming `messages` as read while this screen is in front of the user. */
export function useReadMark({ id, viewerRole }: Engagement, messages: Message[]): void {
  const isScreenFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const canMark = isScreenFocused && isAppActive && isOnline;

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
