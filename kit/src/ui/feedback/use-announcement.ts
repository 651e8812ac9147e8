import { useEffect, useRef } from 'react';
import { announceMessage } from './announce-message';

/** Announces each change of `message` to screen readers, but not its first value. */
export function useAnnouncement(message: string | undefined): void {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message && previousMessage.current && message !== previousMessage.current) {
      announceMessage(message);
    }
    previousMessage.current = message;
  }, [message]);
}
