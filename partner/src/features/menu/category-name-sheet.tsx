import { categoryInputSchema } from '@chef-hire/core/menus/menu-inputs';
import { FormSheet, FormTextField, useAppForm } from '@chef-hire/kit/forms';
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

  return (
    <FormSheet
      form={form}
      title={title}
      submitButton={{ label: 'Save category' }}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Category name"
        hint="Such as Mains, Sides or Desserts."
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
