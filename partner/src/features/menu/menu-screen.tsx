import type { KitchenCategory, KitchenMeal, KitchenMenu } from '@chef-hire/core/menus/menu';
import { QueryScreen } from '@chef-hire/kit/data';
import {
  Button,
  EmptyState,
  Heading,
  IconButton,
  List,
  Row,
  Screen,
  SCREEN_PADDING,
  SearchField,
  Stack,
} from '@chef-hire/kit/ui';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Utensils from 'lucide-react-native/icons/utensils';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { MealRow } from './meal-row';
import { useMenu } from './menu-queries';

const SCREEN_PROPS = { title: 'Menu', header: 'large', width: 'wide' } as const;
const MIN_SEARCHABLE_MEAL_COUNT = 8;

type MenuItem = KitchenCategory | KitchenMeal;

function isCategory(item: MenuItem): item is KitchenCategory {
  return 'meals' in item;
}

function normalizeForSearch(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().trim();
}

/** Flattens the menu for a virtualised list. A search hides the categories that have no match. */
function listMenuItems(menu: KitchenMenu, searchText: string): MenuItem[] {
  const searchTerm = normalizeForSearch(searchText);
  return menu.categories.flatMap((category) => {
    const meals = category.meals.filter((meal) =>
      normalizeForSearch(meal.name).includes(searchTerm),
    );
    return searchTerm !== '' && meals.length === 0 ? [] : [category, ...meals];
  });
}

function CategoryHeader({ category }: { category: KitchenCategory }): ReactNode {
  return (
    <Row>
      <Heading grow>{category.name}</Heading>
      <IconButton
        icon={Plus}
        color="brand"
        label={`Add to ${category.name}`}
        href={`/menu/meals/new?categoryId=${category.id}`}
      />
    </Row>
  );
}

function EmptyMenu({ isSearching }: { isSearching: boolean }): ReactNode {
  return isSearching ? (
    <EmptyState icon={SearchX} title="No meal with that name" message="Try fewer letters." />
  ) : (
    <EmptyState
      icon={Utensils}
      title="Your menu is empty"
      message="Start with the meal that people ask you for most."
    />
  );
}

function MenuList({ menu }: { menu: KitchenMenu }): ReactNode {
  const [searchText, setSearchText] = useState('');
  const appliedSearchText = useDeferredValue(searchText);
  const mealCount = menu.categories.flatMap((category) => category.meals).length;
  return (
    <>
      {(searchText !== '' || mealCount >= MIN_SEARCHABLE_MEAL_COUNT) && (
        <Stack paddingHorizontal={SCREEN_PADDING} paddingVertical={4}>
          <SearchField label="Find a meal" value={searchText} onChangeText={setSearchText} />
        </Stack>
      )}
      <List
        // Remounting starts each result at the top. FlashList can also throw if its items shrink during layout.
        key={appliedSearchText}
        items={listMenuItems(menu, appliedSearchText)}
        getKey={(item) => item.id}
        desktopColumnCount={2}
        overrideItemLayout={(layout, item, _index, columnCount) => {
          layout.span = isCategory(item) ? columnCount : 1;
        }}
        getItemType={(item) => (isCategory(item) ? 'category' : 'meal')}
        renderItem={(item) =>
          isCategory(item) ? <CategoryHeader category={item} /> : <MealRow meal={item} />
        }
        empty={<EmptyMenu isSearching={appliedSearchText !== ''} />}
      />
    </>
  );
}

export function MenuScreen(): ReactNode {
  return (
    <QueryScreen query={useMenu()} {...SCREEN_PROPS}>
      {(menu) => (
        <Screen
          {...SCREEN_PROPS}
          isScrollable={false}
          headerAction={
            menu.categories.length > 0 && (
              <Button
                size="small"
                variant="outline"
                icon={ArrowUpDown}
                label="Arrange"
                href="/menu/categories"
              />
            )
          }
          footer={<Button icon={Plus} label="Add a meal" href="/menu/meals/new" />}
        >
          <MenuList menu={menu} />
        </Screen>
      )}
    </QueryScreen>
  );
}
