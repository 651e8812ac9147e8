import type { ChefSection, InboxEntry } from '@chef-hire/core/engagements/inbox';
import { PagedList } from '@chef-hire/kit/data';
import { EmptyState } from '@chef-hire/kit/ui';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { InboxCard } from './inbox-card';
import { listSectionIds, refetchInbox, type SectionQuery } from './inbox-queries';

const SECTION_NAMES = { new: 'New', cooking: 'Cooking', later: 'Later' };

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

export interface ChefInbox {
  entries: InboxEntry[];
  sectionQueries: Record<ChefSection, SectionQuery>;
}

/** "Cooking · 3", or "Cooking" when it is empty. */
export function formatSectionLabel({ entries }: ChefInbox, section: ChefSection): string {
  const count = listSectionIds(entries, section).length;
  return count === 0 ? SECTION_NAMES[section] : `${SECTION_NAMES[section]} · ${count}`;
}

interface SectionListProps {
  inbox: ChefInbox;
  section: ChefSection;
  header?: ReactNode;
  desktopColumnCount?: number;
}

export function SectionList({ inbox, section, ...listProps }: SectionListProps): ReactNode {
  const query = inbox.sectionQueries[section];
  // The entries can be newer than the pages. A section that has work must not look empty meanwhile.
  const isOutdated =
    listSectionIds(inbox.entries, section).length > 0 && query.data?.pages[0]?.items.length === 0;

  return (
    <PagedList
      {...listProps}
      query={{ ...query, data: isOutdated ? undefined : query.data, refetch: refetchInbox }}
      getKey={(engagement) => engagement.id}
      renderItem={(engagement) => <InboxCard key={engagement.id} engagement={engagement} />}
      empty={<EmptyState {...EMPTY_STATES[section]} />}
    />
  );
}
