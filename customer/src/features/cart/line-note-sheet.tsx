import type { CartLine } from '@chef-hire/core/orders/cart-lines';
import { lineNoteSchema } from '@chef-hire/core/orders/schemas';
import { FormTextField, SubmitButton, useAppForm, useDiscardGuard } from '@chef-hire/kit/forms';
import { Sheet } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { setCartLineNote } from './cart-store';

interface LineNoteSheetProps {
  line: CartLine;
  onClose: () => void;
}

export function LineNoteSheet({ line, onClose }: LineNoteSheetProps): ReactNode {
  const form = useAppForm({
    schema: lineNoteSchema,
    defaultValues: { note: line.note },
    onSubmit: ({ note }) => {
      setCartLineNote(line, note);
      onClose();
    },
  });
  const guardDiscard = useDiscardGuard(form.formState.isDirty);

  return (
    <Sheet
      isOpen
      title={line.name}
      onClose={() => guardDiscard(onClose)}
      footer={<SubmitButton form={form} label="Save note" offlineReason={null} />}
    >
      <FormTextField
        control={form.control}
        name="note"
        label="Note for the chef"
        placeholder="Mild, please"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
