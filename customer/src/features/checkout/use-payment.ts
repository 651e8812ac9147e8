import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { cardFormSchema, type CardForm } from '@chef-hire/core/payments/card';
import { ApiError, fetchClient, invalidatePaths, readData } from '@chef-hire/kit/data';
import { cacheEngagement } from '@chef-hire/kit/engagements';
import { useAppForm, type AppForm } from '@chef-hire/kit/forms';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { refetchQuoteAndMenu } from '../cart/order-queries';

export interface PaymentFailure {
  error: ApiError;
  /** The revision of the draft that the payment was for. */
  revision: number;
}

interface Payment {
  form: AppForm<CardForm>;
  failure: PaymentFailure | null;
  dismissFailure: () => void;
}

function isCardFieldError({ fields }: ApiError): boolean {
  return Object.keys(fields).some((field) => field.startsWith('card.'));
}

/** The card exists only in the form's state. It bypasses useMutation, whose cache keeps variables. */
export function usePayment(
  { id, revision }: Engagement,
  allergenMatchesConfirmed: boolean,
): Payment {
  const [failure, setFailure] = useState<PaymentFailure | null>(null);

  async function sendPayment({ card }: CardForm): Promise<void> {
    Keyboard.dismiss();
    setFailure(null);
    try {
      const engagement = await readData(
        fetchClient.POST('/api/engagements/{id}/payment', {
          params: { path: { id } },
          body: { card, revision, allergenMatchesConfirmed },
        }),
      );
      await cacheEngagement(engagement);
    } catch (error) {
      if (!(error instanceof ApiError) || isCardFieldError(error)) throw error;
      setFailure({ error, revision });
      // The draft may now be revised, pending or, after a lost response, paid.
      void invalidatePaths('/api/engagements');
      if (error.status === 409) void refetchQuoteAndMenu();
    }
  }

  const form = useAppForm({
    schema: cardFormSchema,
    defaultValues: { card: { number: '', expiry: '', cvc: '' } },
    onSubmit: sendPayment,
  });
  return { form, failure, dismissFailure: () => setFailure(null) };
}
