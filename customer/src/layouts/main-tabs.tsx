import { TabLayout } from '@chef-hire/kit/shell';
import { useUnreadCounts } from '@chef-hire/kit/engagements';
import Compass from 'lucide-react-native/icons/compass';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';

export function MainTabs(): ReactNode {
  const unreadCounts = useUnreadCounts();
  return (
    <TabLayout
      isPreloaded
      tabs={[
        { name: 'index', label: 'Discover', icon: Compass },
        { name: 'orders', label: 'Orders', icon: ReceiptText, badgeCount: unreadCounts.size },
        { name: 'profile', label: 'Profile', icon: User },
      ]}
    />
  );
}
