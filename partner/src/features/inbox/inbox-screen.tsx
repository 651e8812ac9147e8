import { QueryScreen } from '@chef-hire/kit/data';
import { useUnreadCounts } from '@chef-hire/kit/engagements';
import { IconButton, Row, Screen, useFrozenWhileSheetOpen } from '@chef-hire/kit/ui';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKitchen } from '../kitchen/kitchen-queries';
import { PauseButton } from '../kitchen/pause-button';
import { useMenu } from '../menu/menu-queries';
import { InboxBoard } from './inbox-board';
import { refetchInbox, useInboxEntries, useInboxSection } from './inbox-queries';
import { InboxTabs } from './inbox-tabs';

const SCREEN_PROPS = { title: 'Orders', header: 'large', width: 'wide' } as const;

/** The side bar and three columns, each as wide as a small phone. */
const MIN_BOARD_WIDTH = 1180;

function HeaderActions(): ReactNode {
  return (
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
  );
}

export function InboxScreen(): ReactNode {
  const isWide = useFrozenWhileSheetOpen(useWindowDimensions().width >= MIN_BOARD_WIDTH);
  const Layout = isWide ? InboxBoard : InboxTabs;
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
    <QueryScreen query={{ ...useInboxEntries(), refetch: refetchInbox }} {...SCREEN_PROPS}>
      {(entries) => (
        <Screen {...SCREEN_PROPS} isScrollable={false} headerAction={<HeaderActions />}>
          <Layout inbox={{ entries, sectionQueries }} />
        </Screen>
      )}
    </QueryScreen>
  );
}
