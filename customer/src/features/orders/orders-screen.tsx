import type { EngagementListQuery } from '@chef-hire/core/engagements/schemas';
import { PagedList } from '@chef-hire/kit/data';
import { useEngagementList } from '@chef-hire/kit/engagements';
import { useNow } from '@chef-hire/kit/format';
import {
  createOptions,
  EmptyState,
  Screen,
  SCREEN_PADDING,
  SegmentedControl,
  Stack,
  TabPanel,
} from '@chef-hire/kit/ui';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { memo, useState, type ReactNode } from 'react';
import { EngagementCard } from './engagement-card';

type ListState = EngagementListQuery['state'];

const STATE_OPTIONS = createOptions(['active', 'past'], { active: 'Active', past: 'Past' });

const EMPTY_TEXTS: Record<ListState, { title: string; message: string }> = {
  active: {
    title: 'Nothing on its way',
    message: 'Order a meal or book a chef, and follow it here.',
  },
  past: {
    title: 'No past orders yet',
    message: 'Finished orders and bookings stay here, to review or order again.',
  },
};

const EngagementList = memo(function EngagementList({ state }: { state: ListState }): ReactNode {
  const now = useNow();
  return (
    <PagedList
      query={useEngagementList({ state })}
      empty={
        <EmptyState
          icon={ReceiptText}
          {...EMPTY_TEXTS[state]}
          action={{ label: 'Find a chef', href: '/' }}
        />
      }
      desktopColumnCount={2}
      getKey={(engagement) => engagement.id}
      renderItem={(engagement) => <EngagementCard engagement={engagement} now={now} />}
    />
  );
});

export function OrdersScreen(): ReactNode {
  const [state, setState] = useState<ListState>('active');
  return (
    <Screen title="Orders" header="large" width="wide" isScrollable={false}>
      <Stack paddingHorizontal={SCREEN_PADDING} paddingVertical={8}>
        <SegmentedControl
          label="Orders and bookings"
          options={STATE_OPTIONS}
          value={state}
          onChange={setState}
        />
      </Stack>
      <Stack grow>
        {STATE_OPTIONS.map(({ value }) => (
          <TabPanel key={value} grow isSelected={value === state}>
            <EngagementList state={value} />
          </TabPanel>
        ))}
      </Stack>
    </Screen>
  );
}
