import { TabBar } from '@chef-hire/kit/shell';
import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTabs } from './tab-definitions';
import { useOpenTab } from './use-open-tab';

/** The screens whose path does not start with the name of their tab. */
const TAB_NAMES_BY_SEGMENT: Record<string, string> = {
  'past-orders': 'orders',
  'cook-list': 'kitchen',
  earnings: 'kitchen',
  reviews: 'kitchen',
  blocked: 'account',
};

/** Sits beside the stack rather than in the tab navigator, so that a detail screen does not cover it. */
export function SideBar(): ReactNode {
  const [, firstSegment = ''] = usePathname().split('/');
  return (
    <TabBar
      tabs={useTabs()}
      selectedName={TAB_NAMES_BY_SEGMENT[firstSegment] ?? firstSegment}
      onSelect={useOpenTab()}
    />
  );
}
