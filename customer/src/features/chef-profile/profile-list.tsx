import type { ChefProfile } from '@chef-hire/core/chefs/chef-profile';
import { hasRestrictions } from '@chef-hire/core/discovery/meal-suitability';
import { QueryView } from '@chef-hire/kit/data';
import { List, Stack, SwitchRow, useIsDesktop } from '@chef-hire/kit/ui';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CategoryChips } from '../menu/category-chips';
import { EmptyMenu } from '../menu/empty-menu';
import { MealSheet } from '../menu/meal-sheet';
import { MENU_COLUMN_COUNT, MenuRowView } from '../menu/menu-row-view';
import { buildMenuRows } from '../menu/menu-rows';
import { MenuSkeleton } from '../menu/menu-skeleton';
import { useDietaryProfile } from '../menu/use-dietary-profile';
import { useMenu } from './chef-queries';
import { PinnedHeader } from './pinned-header';
import { ProfileFrame } from './profile-frame';
import { DeliveryTerms } from './service-terms';
import { useProfileScroll } from './use-profile-scroll';

/** The whole profile scrolls as one virtualised list, whose rows are the menu. */
export const ProfileList = memo(function ProfileList({ chef }: { chef: ChefProfile }): ReactNode {
  const menuQuery = useMenu(chef.id);
  const isDesktop = useIsDesktop();
  const profile = useDietaryProfile();
  const [isHidingExcluded, setIsHidingExcluded] = useState(false);
  const [openMealId, setOpenMealId] = useState<string | null>(null);

  const menu = chef.offersDelivery ? menuQuery.data : undefined;
  const rows = useMemo(
    () => buildMenuRows(menu?.categories ?? [], isHidingExcluded ? profile : null),
    [menu, isHidingExcluded, profile],
  );
  const openRow = rows.find(({ id }) => id === openMealId);
  const canHideMeals = hasRestrictions(profile) && (rows.length > 0 || isHidingExcluded);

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
        desktopColumnCount={MENU_COLUMN_COUNT}
        overrideItemLayout={(layout, row, _index, columnCount) => {
          layout.span = row.kind === 'category' ? columnCount : 1;
        }}
        onScroll={handleScroll}
        renderFrame={(content) => <ProfileFrame chef={chef} menu={content} />}
        header={
          <>
            <Stack gap={4} style={isDesktop && styles.desktopTerms}>
              {chef.offersDelivery && <DeliveryTerms chef={chef} />}
              {canHideMeals && (
                <SwitchRow
                  label="Hide what I can't eat"
                  value={isHidingExcluded}
                  onChange={setIsHidingExcluded}
                />
              )}
            </Stack>
            {categoryChips}
          </>
        }
        empty={
          <QueryView query={menuQuery} skeleton={<MenuSkeleton />}>
            {() => <EmptyMenu isFiltered={isHidingExcluded} />}
          </QueryView>
        }
      />
      {isTitlePinned && (
        <PinnedHeader chef={chef} categoryChips={pinnedCategoryId !== null && categoryChips} />
      )}
      {openRow?.kind === 'meal' && (
        <MealSheet chef={chef} meal={openRow.meal} onClose={() => setOpenMealId(null)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  desktopTerms: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
