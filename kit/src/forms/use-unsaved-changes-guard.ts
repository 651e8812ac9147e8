import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useConfirm } from '../ui';
import { useBrowserExitGuard } from './use-browser-exit-guard';

/** Returns a function that runs `discard`, after asking if `hasUnsavedChanges`. For a form in a Sheet. */
export function useDiscardGuard(hasUnsavedChanges: boolean): (discard: () => void) => void {
  const confirm = useConfirm();
  return (discard) => {
    if (!hasUnsavedChanges) {
      discard();
      return;
    }
    void confirm({
      title: 'Discard changes?',
      message: "What you entered hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) discard();
    });
  };
}

/** Asks before the screen closes with unsaved changes. Navigation from within `onSubmit` passes. */
export function useUnsavedChangesGuard<Values extends FieldValues, Output>({
  control,
  getValues,
  reset,
}: UseFormReturn<Values, unknown, Output>): void {
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const hasUnsavedChanges = isDirty && !isSubmitting && !isSubmitSuccessful;
  const guardDiscard = useDiscardGuard(hasUnsavedChanges);

  // The saved values become the baseline for later changes.
  useEffect(() => {
    if (isSubmitSuccessful) reset(getValues());
  }, [isSubmitSuccessful, getValues, reset]);

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    guardDiscard(() => navigation.dispatch(data.action)),
  );
  useBrowserExitGuard(hasUnsavedChanges, guardDiscard);
}
