import {
  CHEF_SECTIONS,
  type ChefSection,
  type InboxEntry,
} from '@chef-hire/core/engagements/inbox';
import { PagedList, QueryScreen } from '@chef-hire/kit/data';
import { useUnreadCounts } from '@chef-hire/kit/engagements';
import { joinFacts } from '@chef-hire/kit/format';
import { EmptyState, IconButton, Row, Screen, SegmentedControl } from '@chef-hire/kit/ui';
import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useKitchen } from '../kitchen/kitchen-queries';
import { PauseButton } from '../kitchen/pause-button';
import { useMenu } from '../menu/menu-queries';
import { InboxCard } from './inbox-card';
import { InboxNotices } from './inbox-notices';
import {
  listSectionIds,
  useInboxEntries,
  useInboxSection,
  type SectionQuery,
} from './inbox-queries';
import { useOpenSection } from './use-open-section';

const SCREEN_PROPS = { title: 'Orders', header: 'large', width: 'wide' } as const;

const SECTION_LABELS: Record<ChefSection, string> = {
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

interface InboxListProps {
  entries: InboxEntry[];
  sectionQueries: Record<ChefSection, SectionQuery>;
}

function InboxList({ entries, sectionQueries }: InboxListProps): ReactNode {
  const [section, chooseSection] = useOpenSection(entries);
  const countEntries = (name: ChefSection): number => listSectionIds(entries, name).length;
  const options = CHEF_SECTIONS.map((value) => ({
    value,
    label: joinFacts([
      SECTION_LABELS[value],
      countEntries(value) > 0 && String(countEntries(value)),
    ]),
  }));

  // The entries can be newer than the pages. A section that has work must not look empty meanwhile.
  const query = sectionQueries[section];
  const isOutdated = countEntries(section) > 0 && query.data?.pages[0]?.items.length === 0;

  return (
    <PagedList
      query={isOutdated ? { ...query, data: undefined } : query}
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
          <InboxNotices entries={entries} />
        </>
      }
      empty={<EmptyState {...EMPTY_STATES[section]} />}
    />
  );
}

export function InboxScreen(): ReactNode {
  // Every section's first page stays loaded, so that it opens at once and offline.
  const sectionQueries = {
    new: useInboxSection('new'),
    cooking: useInboxSection('cooking'),
    later: useInboxSection('later'),
  };
  // These load in parallel with the inbox, although only its notices read them.
  useKitchen();
  useMenu();
  useUnreadCounts('partner');

  return (
    <QueryScreen query={useInboxEntries()} {...SCREEN_PROPS}>
      {(entries) => (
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
          <InboxList entries={entries} sectionQueries={sectionQueries} />
        </Screen>
      )}
    </QueryScreen>
  );
}
