import { formatCount } from '@chef-hire/core/common/text';
import type { QueueCounts } from '@chef-hire/core/operations/queue';
import { Screen, SCREEN_PADDING, Stack, Tabs, useIsDesktop } from '@chef-hire/kit/ui';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LogSection } from './action-log';
import { ChefsSection } from './chefs-section';
import { useQueueCounts } from './desk-queries';
import { OrdersSection } from './orders-section';
import { PayoutsSection } from './payouts-section';
import { QueueSection } from './queue-section';

const SECTIONS = [
  { value: 'queue', label: 'Queue', Content: QueueSection },
  { value: 'chefs', label: 'Chefs', Content: ChefsSection },
  { value: 'orders', label: 'Orders', Content: OrdersSection },
  { value: 'payouts', label: 'Payouts', Content: PayoutsSection },
  { value: 'log', label: 'Log', Content: LogSection },
] as const;

function describeCounts({ itemCount, waitingChefCount }: QueueCounts): string {
  if (itemCount + waitingChefCount === 0) return 'All caught up';
  return `${itemCount} in the queue · ${formatCount(waitingChefCount, 'chef')} to verify`;
}

export function DeskScreen(): ReactNode {
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find(({ value }) => value === params.section) ?? SECTIONS[0];
  const counts = useQueueCounts().data;
  const isDesktop = useIsDesktop();

  return (
    <Screen
      title="Desk"
      subtitle={counts && describeCounts(counts)}
      header="large"
      width="wide"
      isScrollable={false}
    >
      <Stack paddingHorizontal={isDesktop ? SCREEN_PADDING : 0} paddingVertical={4}>
        <Tabs
          label="Section"
          options={SECTIONS}
          value={section.value}
          onChange={(value) => router.setParams({ section: value })}
        />
      </Stack>
      <section.Content />
    </Screen>
  );
}
