import type { InboxEntry } from '@chef-hire/core/engagements/inbox';
import { useUnreadCounts } from '@chef-hire/kit/engagements';
import { Button } from '@chef-hire/kit/ui';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { playChime, useIsSoundBlocked } from '../alerts/chime';
import { ClosedNotice } from '../kitchen/closed-notice';

function SoundButton(): ReactNode {
  if (!useIsSoundBlocked()) return null;
  return (
    <Button
      variant="outline"
      size="small"
      icon={Volume2}
      label="Turn on sound"
      onPress={() => void playChime()}
    />
  );
}

/** An engagement that has ended has no card here to carry its unread mark. */
function PastMessageLink({ entries }: { entries: InboxEntry[] }): ReactNode {
  const engagementId = [...useUnreadCounts('partner').keys()].find(
    (unreadId) => !entries.some(({ id }) => id === unreadId),
  );
  if (!engagementId) return null;
  return (
    <Button
      variant="outline"
      size="small"
      icon={MessageCircle}
      label="New message about a past order"
      href={`/orders/${engagementId}/messages`}
    />
  );
}

export function InboxNotices({ entries }: { entries: InboxEntry[] }): ReactNode {
  return (
    <>
      <SoundButton />
      <ClosedNotice />
      <PastMessageLink entries={entries} />
    </>
  );
}
