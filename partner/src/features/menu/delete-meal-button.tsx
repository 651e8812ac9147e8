import { isolateText } from '@chef-hire/core/common/isolate-text';
import type { KitchenMeal } from '@chef-hire/core/menus/menu';
import { Button, navigateBack, showErrorToast, useConfirm } from '@chef-hire/kit/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { deleteMeal } from './menu-queries';

export function DeleteMealButton({ meal }: { meal: KitchenMeal }): ReactNode {
  const form = useFormContext();
  const confirm = useConfirm();
  const deletion = useMutation({
    mutationFn: deleteMeal,
    onSuccess: () => navigateBack('/menu'),
    onError: showErrorToast,
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${isolateText(meal.name)}?`,
      message: 'It leaves your menu for good. Orders already placed stay as they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Otherwise leaving the screen would ask about unsaved changes to a deleted meal.
    form.reset();
    deletion.mutate(meal.id);
  }

  return (
    <Button
      variant="danger"
      label="Delete meal"
      isPending={deletion.isPending}
      onPress={() => void confirmDeletion()}
    />
  );
}
