import { categoryInputSchema } from '@chef-hire/core/menus/menu-inputs';
import { FormTextField, SubmitButton, useAppForm, useDiscardGuard } from '@chef-hire/kit/forms';
import { Sheet } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';

interface CategoryNameSheetProps {
  title: string;
  initialName?: string;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function CategoryNameSheet({
  title,
  initialName = '',
  onSave,
  onClose,
}: CategoryNameSheetProps): ReactNode {
  const form = useAppForm({
    schema: categoryInputSchema,
    defaultValues: { name: initialName },
    onSubmit: ({ name }) => onSave(name).then(onClose),
  });
  const guardDiscard = useDiscardGuard(form.formState.isDirty);

  return (
    <Sheet
      title={title}
      isOpen
      onClose={() => guardDiscard(onClose)}
      footer={<SubmitButton form={form} label="Save category" />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Category name"
        hint="Such as Mains, Sides or Desserts."
        autoFocus
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
