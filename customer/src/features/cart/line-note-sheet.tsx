import type { CartLine } from '@chef-hire/core/orders/cart-lines';
import { lineNoteSchema } from '@chef-hire/core/orders/schemas';
import { FormSheet, FormTextField, useAppForm } from '@chef-hire/kit/forms';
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

  return (
    <FormSheet
      form={form}
      title={line.name}
      submitButton={{ label: 'Save note', offlineReason: null }}
      onClose={onClose}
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
    </FormSheet>
  );
}
