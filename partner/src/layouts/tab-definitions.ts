import { useMe } from '@chef-hire/kit/data';
import type { TabDefinition } from '@chef-hire/kit/shell';
import Bike from 'lucide-react-native/icons/bike';
import Calendar from 'lucide-react-native/icons/calendar';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Inbox from 'lucide-react-native/icons/inbox';
import User from 'lucide-react-native/icons/user';
import Utensils from 'lucide-react-native/icons/utensils';
import { useUnansweredCount } from '../features/inbox/inbox-queries';

/** Everyone has the tabs without a role. Kitchen is one, because a newcomer applies there. */
const TABS = [
  { name: 'orders', label: 'Orders', icon: Inbox, role: 'isAdmittedChef' },
  { name: 'calendar', label: 'Calendar', icon: Calendar, role: 'isAdmittedChef' },
  { name: 'menu', label: 'Menu', icon: Utensils, role: 'isAdmittedChef' },
  { name: 'deliveries', label: 'Deliveries', icon: Bike, role: 'isCourier' },
  { name: 'desk', label: 'Desk', icon: ClipboardList, role: 'isOperator' },
  { name: 'kitchen', label: 'Kitchen', icon: ChefHat, role: null },
  { name: 'account', label: 'Account', icon: User, role: null },
] as const;

export function isTabName(routeName: string | undefined): boolean {
  return TABS.some(({ name }) => name === routeName);
}

/** The tabs of the user's roles. */
export function useTabs(): TabDefinition[] {
  const roles = useMe().data?.roles;
  const badgeCount = useUnansweredCount();
  return TABS.filter(({ role }) => role === null || roles?.[role]).map((tab) =>
    tab.name === 'orders' ? { ...tab, badgeCount } : tab,
  );
}
