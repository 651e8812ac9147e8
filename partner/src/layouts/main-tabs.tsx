import { useMe } from '@chef-hire/kit/data';
import { TabLayout, type TabDefinition } from '@chef-hire/kit/shell';
import { Redirect, usePathname } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import Calendar from 'lucide-react-native/icons/calendar';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Inbox from 'lucide-react-native/icons/inbox';
import User from 'lucide-react-native/icons/user';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useUnansweredCount } from '../features/inbox/inbox-queries';

const ROLE_TABS = [
  { name: 'orders', label: 'Orders', icon: Inbox, role: 'isAdmittedChef' },
  { name: 'calendar', label: 'Calendar', icon: Calendar, role: 'isAdmittedChef' },
  { name: 'menu', label: 'Menu', icon: Utensils, role: 'isAdmittedChef' },
  { name: 'deliveries', label: 'Deliveries', icon: Bike, role: 'isCourier' },
  { name: 'desk', label: 'Desk', icon: ClipboardList, role: 'isOperator' },
] as const;

/** Everyone has this tab, because a newcomer applies there. */
const KITCHEN_TAB = { name: 'kitchen', label: 'Kitchen', icon: ChefHat };
const ACCOUNT_TAB = { name: 'account', label: 'Account', icon: User };

function useRoleTabs(): TabDefinition[] {
  const roles = useMe().data?.roles;
  const badgeCount = useUnansweredCount();
  return ROLE_TABS.filter(({ role }) => roles?.[role]).map((tab) =>
    tab.name === 'orders' ? { ...tab, badgeCount } : tab,
  );
}

/** True on the tab of a role that the user lacks, as after a suspension. Cached roles are not trusted. */
function useIsTabForbidden(): boolean {
  const { data: me, isFetching } = useMe();
  const pathname = usePathname();
  return (
    !isFetching && ROLE_TABS.some(({ name, role }) => pathname === `/${name}` && !me?.roles[role])
  );
}

export function FirstTabRedirect(): ReactNode {
  const [firstTab = KITCHEN_TAB] = useRoleTabs();
  return <Redirect href={`/${firstTab.name}`} />;
}

export function MainTabs(): ReactNode {
  const roleTabs = useRoleTabs();
  const isTabForbidden = useIsTabForbidden();
  return (
    <>
      <TabLayout tabs={[...roleTabs, KITCHEN_TAB, ACCOUNT_TAB]} />
      {isTabForbidden && <FirstTabRedirect />}
    </>
  );
}
