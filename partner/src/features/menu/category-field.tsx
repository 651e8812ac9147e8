import type { KitchenCategory } from '@chef-hire/core/menus/menu';
import type { MealInput } from '@chef-hire/core/menus/menu-inputs';
import { Chip, ChipRow, Field } from '@chef-hire/kit/ui';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { CategoryNameSheet } from './category-name-sheet';
import { createCategory } from './menu-queries';

interface CategoryFieldProps {
  control: Control<MealInput>;
  categories: KitchenCategory[];
}

/** Selects a category, or creates one without leaving the meal. */
export function CategoryField({ control, categories }: CategoryFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'categoryId' });
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Field label="Category" error={fieldState.error?.message}>
      <ChipRow role="radiogroup" aria-label="Category">
        {categories.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            isSelected={id === field.value}
            onPress={() => field.onChange(id)}
          />
        ))}
        <Chip icon={Plus} label="New category" onPress={() => setIsAdding(true)} />
      </ChipRow>
      {isAdding && (
        <CategoryNameSheet
          title="New category"
          onSave={(name) => createCategory(name).then(field.onChange)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Field>
  );
}
