import { dateSchema } from '@chef-hire/core/common/scalars';
import { countPortions } from '@chef-hire/core/orders/cart-lines';
import type { CookList, CookListMeal } from '@chef-hire/core/orders/cook-list';
import { QueryScreen } from '@chef-hire/kit/data';
import { formatCalendarDate } from '@chef-hire/kit/format';
import { ChipGroup, EmptyState, List, Screen, type Option } from '@chef-hire/kit/ui';
import { router, useLocalSearchParams } from 'expo-router';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import type { ReactNode } from 'react';
import { useCookList } from './cook-list-queries';
import { MealCard } from './meal-card';

const SCREEN_PROPS = { title: 'Cook list', backHref: '/kitchen', width: 'wide' } as const;

function listMeals({ days }: CookList, date: string): CookListMeal[] {
  return days.find((day) => day.date === date)?.meals ?? [];
}

/** Today, the selected day, and each day that has something to cook. */
function listDayOptions(cookList: CookList, selectedDate: string): Option<string>[] {
  const dates = new Set([cookList.today, selectedDate, ...cookList.days.map(({ date }) => date)]);
  return [...dates].sort().map((date) => {
    const dayName = date === cookList.today ? 'Today' : formatCalendarDate(date);
    return { value: date, label: `${dayName} · ${countPortions(listMeals(cookList, date))}` };
  });
}

function CookListView({ cookList }: { cookList: CookList }): ReactNode {
  const selectedDate = dateSchema.catch(cookList.today).parse(useLocalSearchParams().date);
  return (
    <Screen {...SCREEN_PROPS} isScrollable={false}>
      <List
        header={
          <ChipGroup
            label="Portions left to cook"
            isScrollable
            options={listDayOptions(cookList, selectedDate)}
            value={selectedDate}
            onChange={(date) => router.setParams({ date })}
          />
        }
        empty={
          <EmptyState
            icon={CookingPot}
            title="Nothing to cook on this day"
            message="Orders appear here, added up by meal, until they leave your kitchen."
          />
        }
        items={listMeals(cookList, selectedDate)}
        desktopColumnCount={2}
        // A renamed meal has one row for each name that it was ordered under.
        getKey={(meal) => meal.mealId + meal.name}
        renderItem={(meal) => <MealCard meal={meal} timeZone={cookList.timeZone} />}
      />
    </Screen>
  );
}

export function CookListScreen(): ReactNode {
  return (
    <QueryScreen query={useCookList()} {...SCREEN_PROPS}>
      {(cookList) => <CookListView cookList={cookList} />}
    </QueryScreen>
  );
}
