import { describeIngredients } from '@chef-hire/core/bookings/descriptions';
import { INCLUDED_GUEST_COUNT } from '@chef-hire/core/bookings/estimate';
import { MAX_WEEKS } from '@chef-hire/core/bookings/schemas';
import { FREE_CANCELLATION_HOURS, MIN_NOTICE_HOURS } from '@chef-hire/core/bookings/time-limits';
import type { ChefProfile } from '@chef-hire/core/chefs/chef-profile';
import { formatList } from '@chef-hire/core/common/text';
import { useMoneyFormatter } from '@chef-hire/kit/data';
import { formatDistance } from '@chef-hire/kit/format';
import { ActionBar, Button, ListGroup, ListRow } from '@chef-hire/kit/ui';
import { useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

function describeServiceArea({ serviceRegions, travelLimitMeters }: ChefProfile): string {
  const regions = formatList(serviceRegions.map(({ name }) => name));
  if (travelLimitMeters === null) return `Anywhere in ${regions}`;
  return `In ${regions}, up to ${formatDistance(travelLimitMeters)} from the kitchen`;
}

export function BookingTab({ chef }: { chef: ChefProfile }): ReactNode {
  const formatAmount = useMoneyFormatter();
  const hasGuestFee = chef.guestFee > 0;
  return (
    <ListGroup>
      <ListRow
        icon={ChefHat}
        title="Dinner, party, event or meal prep"
        subtitle={`Meal prep repeats for up to ${MAX_WEEKS} weeks`}
      />
      <ListRow
        icon={Users}
        title={hasGuestFee ? `${INCLUDED_GUEST_COUNT} guests included` : 'All guests included'}
        subtitle={hasGuestFee ? `${formatAmount(chef.guestFee)} for each extra guest` : undefined}
      />
      <ListRow
        icon={ShoppingBasket}
        title={chef.includesIngredients ? 'Ingredients included' : 'Ingredients not included'}
        subtitle={describeIngredients(chef.includesIngredients)}
      />
      <ListRow icon={MapPin} title="Cooks at your place" subtitle={describeServiceArea(chef)} />
      <ListRow icon={CalendarCheck} title={`Book at least ${MIN_NOTICE_HOURS} hours ahead`} />
      <ListRow
        icon={Undo2}
        title="Free cancellation"
        subtitle={`Until ${FREE_CANCELLATION_HOURS} hours before a visit`}
      />
    </ListGroup>
  );
}

/** Passes on the date that the customer searched for in Discover. */
export function BookingBar({ chef }: { chef: ChefProfile }): ReactNode {
  const formatAmount = useMoneyFormatter();
  const { date } = useLocalSearchParams<{ date?: string }>();
  return (
    <ActionBar>
      <Button
        label="Request a booking"
        detail={`${formatAmount(chef.hourlyRate)}/h`}
        href={{ pathname: `/book/${chef.id}`, params: { date } }}
      />
    </ActionBar>
  );
}
