import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { ApiError } from '../data';
import { getErrorMessage, UserFacingError } from '../format';

export interface AppForm<Values extends FieldValues, Output = Values> extends UseFormReturn<
  Values,
  unknown,
  Output
> {
  /** Validates and calls `onSubmit`. It does nothing while a submission or an upload is in flight. */
  submit: () => void;
  isUploading: boolean;
  setUploading: (fieldName: string, isUploading: boolean) => void;
}

interface AppFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  /** A thrown ApiError is shown beside the fields that it names, or else above SubmitButton. */
  onSubmit: (values: NoInfer<Output>) => unknown;
}

function showSubmitError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  if (!(error instanceof UserFacingError)) console.error(error);

  const messagesByField = error instanceof ApiError ? error.fields : {};
  const fieldNames = Object.keys(messagesByField).filter(
    (name): name is FieldPath<Values> => get(form.getValues(), name) !== undefined,
  );
  fieldNames.forEach((name, index) => {
    form.setError(
      name,
      { type: 'server', message: messagesByField[name] },
      { shouldFocus: index === 0 },
    );
  });
  if (fieldNames.length === 0) form.setError('root', { message: getErrorMessage(error) });
}

export function useAppForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: AppFormOptions<Values, Output>): AppForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  // formState.isSubmitting changes only at the next render, which is too late for a double tap.
  const isInFlight = useRef(false);
  const [isUploadingByField, setIsUploadingByField] = useState<Record<string, boolean>>({});
  const isUploading = Object.values(isUploadingByField).includes(true);

  function setUploading(fieldName: string, isFieldUploading: boolean): void {
    setIsUploadingByField((current) => ({ ...current, [fieldName]: isFieldUploading }));
  }

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      showSubmitError(form, error);
    }
  }

  function submitForm(): void {
    if (isInFlight.current || isUploading) return;
    isInFlight.current = true;
    void form
      .handleSubmit(submitValues)()
      .finally(() => {
        isInFlight.current = false;
      });
  }

  return { ...form, submit: submitForm, isUploading, setUploading };
}
