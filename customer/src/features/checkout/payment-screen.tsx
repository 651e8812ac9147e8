import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { useConfig, useOfflineReason } from '@chef-hire/kit/data';
import { formatPrice } from '@chef-hire/kit/format';
import { SubmitButton } from '@chef-hire/kit/forms';
import { Screen, Section } from '@chef-hire/kit/ui';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { AllergenConfirmation, describeAllergenMatches } from './allergen-confirmation';
import { CardFields } from './card-fields';
import { useEditHref } from './edit-draft-button';
import { PaymentFailureView } from './payment-failure-view';
import { usePayment } from './use-payment';

interface PaymentScreenProps {
  draft: Engagement;
  /** What is being paid for, above the card form. */
  summary: ReactNode;
  /** Where and when, under the card form. */
  details: ReactNode;
  /** A problem and its remedy. It disables the Pay button and stands above it. */
  problem?: ReactNode;
}

function getDisabledReason(
  draft: Engagement,
  isPaymentEnabled: boolean,
  needsConfirmation: boolean,
): string | undefined {
  if (!isPaymentEnabled) return "Payments are not set up yet, so you can't pay here.";
  if (draft.payment?.state === 'pending') {
    return 'Your payment is still being processed. This takes two minutes at most.';
  }
  return needsConfirmation ? 'Confirm the allergy warning above to pay.' : undefined;
}

export function PaymentScreen({ draft, summary, details, problem }: PaymentScreenProps): ReactNode {
  // A confirmation holds only for the warning that was on the screen when it was given.
  const allergenWarning = describeAllergenMatches(draft.order?.lines ?? []);
  const [confirmedWarning, setConfirmedWarning] = useState<string | null>(null);
  const isConfirmed = confirmedWarning === allergenWarning;
  const hasWarning = allergenWarning !== '';

  const { form, failure, dismissFailure } = usePayment(draft, isConfirmed);
  const isPaymentEnabled = useConfig().data?.isPaymentEnabled ?? false;
  const disabledReason =
    useOfflineReason() ?? getDisabledReason(draft, isPaymentEnabled, hasWarning && !isConfirmed);
  const editHref = useEditHref(draft);
  const canPay = disabledReason === undefined && problem === undefined;

  return (
    <Screen
      title="Checkout"
      subtitle={draft.chef.displayName}
      backHref={editHref}
      footer={
        <>
          {problem ??
            (failure && (
              <PaymentFailureView failure={failure} draft={draft} onDismiss={dismissFailure} />
            ))}
          <SubmitButton
            form={form}
            label={`Pay ${formatPrice(draft.total, draft.currency)}`}
            icon={Lock}
            isDisabled={!canPay}
            disabledReason={disabledReason}
          />
        </>
      }
    >
      {summary}
      {hasWarning && (
        <AllergenConfirmation
          warning={allergenWarning}
          isConfirmed={isConfirmed}
          onChange={(isChecked) => setConfirmedWarning(isChecked ? allergenWarning : null)}
        />
      )}
      {isPaymentEnabled && <CardFields form={form} onSubmit={canPay ? form.submit : undefined} />}
      <Section title={draft.order ? 'Delivery details' : 'Booking details'}>{details}</Section>
    </Screen>
  );
}
