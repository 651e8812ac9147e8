import type { ChefProfile } from '@chef-hire/core/chefs/chef-profile';
import { hasRestrictions } from '@chef-hire/core/discovery/meal-suitability';
import { QueryView } from '@chef-hire/kit/data';
import { Columns, createOptions, List, Section, Stack, SwitchRow, Tabs } from '@chef-hire/kit/ui';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { BookingTab } from '../booking/booking-tab';
import { CategoryChips } from '../menu/category-chips';
import { EmptyMenu } from '../menu/empty-menu';
import { MealSheet } from '../menu/meal-sheet';
import { MenuRowView } from '../menu/menu-row-view';
import { buildMenuRows } from '../menu/menu-rows';
import { useDietaryProfile } from '../menu/use-dietary-profile';
import { ChefDetails } from './chef-details';
import { ChefHero } from './chef-hero';
import type { useMenu } from './chef-queries';
import { ChefSummary } from './chef-summary';
import { LatestReviews } from './latest-reviews';
import { PinnedHeader } from './pinned-header';
import { useProfileScroll } from './use-profile-scroll';

const TAB_OPTIONS = createOptions(['menu', 'book'], { menu: 'Menu', book: 'Book this chef' });

interface ProfileListProps {
  chef: ChefProfile;
  menuQuery: ReturnType<typeof useMenu>;
  tab: 'menu' | 'book';
}

function ProfileFooter({ chef }: { chef: ChefProfile }): ReactNode {
  return (
    <Stack paddingVertical={16}>
      <Columns
        left={
          <Section title="About the chef">
            <ChefDetails chef={chef} />
          </Section>
        }
        right={<LatestReviews chefId={chef.id} />}
      />
    </Stack>
  );
}

/** The whole profile scrolls as one virtualised list, whose rows are the menu. */
export function ProfileList({ chef, menuQuery, tab }: ProfileListProps): ReactNode {
  const profile = useDietaryProfile();
  const [isHidingExcluded, setIsHidingExcluded] = useState(false);
  const [openMealId, setOpenMealId] = useState<string | null>(null);

  const menu = tab === 'menu' && chef.offersDelivery ? menuQuery.data : undefined;
  const rows = useMemo(
    () => buildMenuRows(menu?.categories ?? [], isHidingExcluded ? profile : null),
    [menu, isHidingExcluded, profile],
  );
  const openRow = rows.find(({ id }) => id === openMealId);

  const { listRef, isTitlePinned, pinnedCategoryId, handleScroll, scrollToCategory } =
    useProfileScroll(rows);
  const categoryChips = (
    <CategoryChips rows={rows} selectedId={pinnedCategoryId} onSelect={scrollToCategory} />
  );

  return (
    <>
      <List
        ref={listRef}
        items={rows}
        getKey={(row) => row.id}
        getItemType={(row) => row.kind}
        renderItem={(row) => <MenuRowView row={row} chef={chef} onOpenMeal={setOpenMealId} />}
        desktopColumnCount={2}
        overrideItemLayout={(layout, row, _index, columnCount) => {
          layout.span = row.kind === 'category' ? columnCount : 1;
        }}
        onScroll={handleScroll}
        hero={<ChefHero chef={chef} />}
        header={
          <>
            <ChefSummary chef={chef} isBooking={tab === 'book'} />
            {chef.offersDelivery && chef.offersBooking && (
              <Tabs
                label="Service"
                options={TAB_OPTIONS}
                value={tab}
                onChange={(nextTab) => router.setParams({ tab: nextTab })}
              />
            )}
            {menu && hasRestrictions(profile) && (
              <SwitchRow
                label="Hide what I can't eat"
                value={isHidingExcluded}
                onChange={setIsHidingExcluded}
              />
            )}
            {categoryChips}
          </>
        }
        empty={
          tab === 'book' ? (
            <BookingTab chef={chef} />
          ) : (
            <QueryView query={menuQuery}>
              {() => <EmptyMenu isFiltered={isHidingExcluded} />}
            </QueryView>
          )
        }
        footer={<ProfileFooter chef={chef} />}
      />
      {isTitlePinned && (
        <PinnedHeader title={chef.displayName}>
          {pinnedCategoryId !== null && categoryChips}
        </PinnedHeader>
      )}
      {openRow?.kind === 'meal' && (
        <MealSheet chef={chef} meal={openRow.meal} onClose={() => setOpenMealId(null)} />
      )}
    </>
  );
}
