import { formatCount } from '@chef-hire/core/common/text';
import type { KitchenCategory } from '@chef-hire/core/menus/menu';
import { QueryView } from '@chef-hire/kit/data';
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Row,
  Screen,
  Stack,
  Text,
} from '@chef-hire/kit/ui';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { CategoryNameSheet } from './category-name-sheet';
import { createCategory, useMenu, useSortCategories } from './menu-queries';
import { ReorderButtons } from './reorder-buttons';

function CategoryList({ categories }: { categories: KitchenCategory[] }): ReactNode {
  const sortCategories = useSortCategories();
  if (categories.length === 0) {
    return (
      <EmptyState
        icon={LayoutList}
        title="No categories yet"
        message="Add one, such as Mains, to group your meals."
      />
    );
  }
  return (
    <>
      <Text color="muted">Open a category to rename it or arrange its meals.</Text>
      <ListGroup>
        {categories.map((category) => (
          <Row key={category.id}>
            <Stack grow>
              <ListRow
                title={category.name}
                subtitle={formatCount(category.meals.length, 'meal')}
                href={`/menu/categories/${category.id}`}
              />
            </Stack>
            <ReorderButtons item={category} items={categories} onReorder={sortCategories} />
          </Row>
        ))}
      </ListGroup>
    </>
  );
}

export function CategoriesScreen(): ReactNode {
  const menuQuery = useMenu();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      title="Categories"
      backHref="/menu"
      footer={<Button icon={Plus} label="Add a category" onPress={() => setIsAdding(true)} />}
    >
      <QueryView query={menuQuery}>
        {(menu) => <CategoryList categories={menu.categories} />}
      </QueryView>
      {isAdding && (
        <CategoryNameSheet
          title="New category"
          onSave={createCategory}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
