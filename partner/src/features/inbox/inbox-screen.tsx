import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { groupInbox, INBOX_SECTIONS, type InboxSection } from '@chef-hire/core/tracking/schedule';
import { QueryScreen } from '@chef-hire/kit/data';
import { useInbox, useUnreadCounts } from '@chef-hire/kit/engagements';
import { joinFacts, useNow } from '@chef-hire/kit/format';
import {
  Button,
  EmptyState,
  IconButton,
  List,
  Row,
  Screen,
  SegmentedControl,
} from '@chef-hire/kit/ui';
import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactNode } from 'react';
import { playChime, useIsSoundBlocked } from '../alerts/chime';
import { ClosedNotice } from '../kitchen/closed-notice';
import { useKitchen } from '../kitchen/kitchen-queries';
import { PauseButton } from '../kitchen/pause-button';
import { useMenu } from '../menu/menu-queries';
import { InboxCard } from './inbox-card';

const SCREEN_PROPS = { title: 'Orders', header: 'large', width: 'wide' } as const;

const SECTION_LABELS: Record<InboxSection, string> = {
  new: 'New',
  cooking: 'Cooking',
  later: 'Later',
};

const EMPTY_STATES = {
  new: {
    icon: Inbox,
    title: 'No new requests',
    message: "Keep this screen open and you'll hear each one arrive.",
  },
  cooking: {
    icon: CookingPot,
    title: 'Nothing on the stove',
    message: 'What you take on shows here until it is served.',
  },
  later: {
    icon: CalendarClock,
    title: 'Nothing planned',
    message: 'Orders placed ahead and bookings wait here until they are due.',
  },
};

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
function PastMessageLink({ activeEngagements }: { activeEngagements: Engagement[] }): ReactNode {
  const engagementId = [...useUnreadCounts('partner').keys()].find(
    (unreadId) => !activeEngagements.some(({ id }) => id === unreadId),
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

/** The first section that has work. The chef's own choice holds until another request arrives. */
function useOpenSection(
  sections: Record<InboxSection, Engagement[]>,
): [InboxSection, (section: InboxSection) => void] {
  const [choice, setChoice] = useState<{ section: InboxSection; seenRequestIds: string[] }>();
  const requestIds = sections.new.map(({ id }) => id);
  const chooseSection = (section: InboxSection): void =>
    setChoice({ section, seenRequestIds: requestIds });

  if (choice && requestIds.every((id) => choice.seenRequestIds.includes(id))) {
    return [choice.section, chooseSection];
  }
  return [INBOX_SECTIONS.find((name) => sections[name].length > 0) ?? 'new', chooseSection];
}

function InboxList({ engagements }: { engagements: Engagement[] }): ReactNode {
  const sections = groupInbox(engagements, useNow());
  const [section, chooseSection] = useOpenSection(sections);
  const options = INBOX_SECTIONS.map((value) => ({
    value,
    label: joinFacts([
      SECTION_LABELS[value],
      sections[value].length > 0 && String(sections[value].length),
    ]),
  }));

  return (
    <List
      items={sections[section]}
      getKey={(engagement) => engagement.id}
      renderItem={(engagement) => <InboxCard key={engagement.id} engagement={engagement} />}
      desktopColumnCount={2}
      header={
        <>
          <SegmentedControl
            label="Orders"
            options={options}
            value={section}
            onChange={chooseSection}
          />
          <SoundButton />
          <ClosedNotice />
          <PastMessageLink activeEngagements={engagements} />
        </>
      }
      empty={<EmptyState {...EMPTY_STATES[section]} />}
    />
  );
}

export function InboxScreen(): ReactNode {
  // These load in parallel with the inbox, although only its header reads them.
  useKitchen();
  useMenu();
  useUnreadCounts('partner');

  return (
    <QueryScreen query={useInbox('chef')} {...SCREEN_PROPS}>
      {(engagements) => (
        <Screen
          {...SCREEN_PROPS}
          isScrollable={false}
          headerAction={
            <Row>
              <IconButton
                variant="outline"
                icon={Archive}
                iconSize={18}
                label="Past orders"
                href="/past-orders"
              />
              <PauseButton />
            </Row>
          }
        >
          <InboxList engagements={engagements} />
        </Screen>
      )}
    </QueryScreen>
  );
}
