import type { KitchenCategory } from '@chef-hire/core/menus/menu';
import { getPhotoUrl, QueryScreen } from '@chef-hire/kit/data';
import { NotFoundScreen } from '@chef-hire/kit/shell';
import {
  Button,
  EmptyState,
  IconButton,
  List,
  navigateBack,
  Photo,
  Row,
  Screen,
  showErrorToast,
  Stack,
  Text,
} from '@chef-hire/kit/ui';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState, type ReactNode } from 'react';
import { CategoryNameSheet } from './category-name-sheet';
import { deleteCategory, renameCategory, useMenu, useSortMeals } from './menu-queries';
import { ReorderButtons } from './reorder-buttons';

const BACK_HREF = '/menu/categories';

interface CategoryProps {
  category: KitchenCategory;
}

function RenameButton({ category }: CategoryProps): ReactNode {
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <IconButton
        variant="outline"
        icon={Pencil}
        iconSize={18}
        label="Rename"
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && (
        <CategoryNameSheet
          title="Rename category"
          initialName={category.name}
          onSave={(name) => renameCategory(category.id, name)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

function DeleteButton({ category }: CategoryProps): ReactNode {
  const deletion = useMutation({
    mutationFn: deleteCategory,
    onSuccess: () => navigateBack(BACK_HREF),
    onError: showErrorToast,
  });
  return (
    <Button
      variant="danger"
      size="small"
      label="Delete category"
      isPending={deletion.isPending}
      disabledReason={category.meals.length > 0 ? 'Move or delete its meals first.' : undefined}
      onPress={() => deletion.mutate(category.id)}
    />
  );
}

function CategoryEditor({ category }: CategoryProps): ReactNode {
  const sortMeals = useSortMeals();
  return (
    <Screen
      title={category.name}
      backHref={BACK_HREF}
      isScrollable={false}
      headerAction={<RenameButton category={category} />}
    >
      <List
        items={category.meals}
        getKey={(meal) => meal.id}
        renderItem={(meal) => (
          <Row gap={12}>
            <Photo uri={getPhotoUrl(meal.photoId, 'thumbnail')} seed={meal.name} width={48} />
            <Text bold grow numberOfLines={3}>
              {meal.name}
            </Text>
            <ReorderButtons
              item={meal}
              items={category.meals}
              onReorder={(meals) => sortMeals({ ...category, meals })}
            />
          </Row>
        )}
        empty={
          <EmptyState
            icon={Utensils}
            title="No meals here yet"
            action={{ label: 'Add a meal', href: `/menu/meals/new?categoryId=${category.id}` }}
          />
        }
        footer={
          <Stack align="center" paddingVertical={16}>
            <DeleteButton category={category} />
          </Stack>
        }
      />
    </Screen>
  );
}

export function CategoryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useMenu()} title="Category" backHref={BACK_HREF}>
      {(menu) => {
        const category = menu.categories.find((candidate) => candidate.id === id);
        return category ? <CategoryEditor category={category} /> : <NotFoundScreen />;
      }}
    </QueryScreen>
  );
}
