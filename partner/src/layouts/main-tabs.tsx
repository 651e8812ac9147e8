import { useMe } from '@chef-hire/kit/data';
import { TabLayout, type TabDefinition } from '@chef-hire/kit/shell';
import { Redirect } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import Calendar from 'lucide-react-native/icons/calendar';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Inbox from 'lucide-react-native/icons/inbox';
import User from 'lucide-react-native/icons/user';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useUnansweredCount } from '../features/inbox/inbox-queries';

const ORDERS_TAB = { name: 'orders', label: 'Orders', icon: Inbox };
const CHEF_TABS = [
  { name: 'calendar', label: 'Calendar', icon: Calendar },
  { name: 'menu', label: 'Menu', icon: Utensils },
];
const COURIER_TABS = [{ name: 'deliveries', label: 'Deliveries', icon: Bike }];
const OPERATOR_TABS = [{ name: 'desk', label: 'Desk', icon: ClipboardList }];

/** Everyone has this tab, because a newcomer applies there. */
const KITCHEN_TAB = { name: 'kitchen', label: 'Kitchen', icon: ChefHat };
const ACCOUNT_TAB = { name: 'account', label: 'Account', icon: User };

function useRoleTabs(): TabDefinition[] {
  const roles = useMe().data?.roles;
  const badgeCount = useUnansweredCount();
  return [
    ...(roles?.isAdmittedChef ? [{ ...ORDERS_TAB, badgeCount }, ...CHEF_TABS] : []),
    ...(roles?.isCourier ? COURIER_TABS : []),
    ...(roles?.isOperator ? OPERATOR_TABS : []),
  ];
}

export function MainTabs(): ReactNode {
  const roleTabs = useRoleTabs();
  return <TabLayout tabs={[...roleTabs, KITCHEN_TAB, ACCOUNT_TAB]} />;
}

export function FirstTabRedirect(): ReactNode {
  const [firstTab = KITCHEN_TAB] = useRoleTabs();
  return <Redirect href={`/${firstTab.name}`} />;
}
