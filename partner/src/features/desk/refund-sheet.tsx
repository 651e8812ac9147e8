import type { EngagementCase } from '@chef-hire/core/operations/engagement-cases';
import {
  computeRefund,
  refundInputSchema,
  type LineTarget,
  type RefundBasis,
  type RefundTarget,
} from '@chef-hire/core/operations/refunds';
import { createId } from '@chef-hire/kit/data';
import { formatPrice } from '@chef-hire/kit/format';
import { FormSheet, FormStepper, FormTextField, useAppForm } from '@chef-hire/kit/forms';
import { PriceLines, RadioRow, Stack } from '@chef-hire/kit/ui';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { MoneyField } from '../forms/money-field';
import { formatLine } from '../ticket/ticket-texts';
import { refundEngagement } from './desk-mutations';

/** A number field shows NaN as empty. */
const EMPTY_AMOUNT_TARGET: RefundTarget = { scope: 'amount', amount: NaN };

interface TargetChoiceProps {
  basis: RefundBasis;
  target: RefundTarget;
  onChange: (target: RefundTarget) => void;
}

function TargetChoice({ basis, target, onChange }: TargetChoiceProps): ReactNode {
  const refundableLines = basis.lines.filter((line) => line.refundedQuantity < line.quantity);
  return (
    <Stack gap={0} role="radiogroup" aria-label="What to refund">
      {refundableLines.map(({ id, name, quantity, refundedQuantity }) => (
        <RadioRow
          key={id}
          label={formatLine({ name, quantity: quantity - refundedQuantity })}
          isSelected={target.scope === 'line' && target.lineId === id}
          onPress={() =>
            onChange({ scope: 'line', lineId: id, quantity: quantity - refundedQuantity })
          }
        />
      ))}
      <RadioRow
        label="An amount"
        isSelected={target.scope === 'amount'}
        onPress={() => onChange(EMPTY_AMOUNT_TARGET)}
      />
      <RadioRow
        label="All that is left"
        isSelected={target.scope === 'all'}
        onPress={() => onChange({ scope: 'all' })}
      />
    </Stack>
  );
}

function getRefundableQuantity({ lines }: RefundBasis, { lineId }: LineTarget): number {
  const line = lines.find(({ id }) => id === lineId);
  return line ? line.quantity - line.refundedQuantity : 0;
}

function isPreviewable({ keptAmount }: RefundBasis, target: RefundTarget): boolean {
  return target.scope !== 'amount' || (target.amount > 0 && target.amount <= keptAmount);
}

interface RefundSheetProps extends Pick<EngagementCase, 'engagement' | 'refundBasis'> {
  onClose: () => void;
}

export function RefundSheet({ engagement, refundBasis, onClose }: RefundSheetProps): ReactNode {
  const [refundId] = useState(createId);
  const form = useAppForm({
    schema: refundInputSchema,
    defaultValues: { id: refundId, target: EMPTY_AMOUNT_TARGET, reason: '' },
    onSubmit: (input) => refundEngagement(engagement.id, input).then(onClose),
  });
  const { control } = form;
  const target = useWatch({ control, name: 'target' });

  const formatAmount = (amount: number): string => formatPrice(amount, engagement.currency);
  const maxQuantity = target.scope === 'line' ? getRefundableQuantity(refundBasis, target) : 0;
  const preview = isPreviewable(refundBasis, target) ? computeRefund(refundBasis, target) : null;

  function selectTarget(nextTarget: RefundTarget): void {
    form.clearErrors('target');
    form.setValue('target', nextTarget);
  }

  return (
    <FormSheet
      form={form}
      title={`Refund ${engagement.shortCode}`}
      submitButton={{ label: preview ? `Refund ${formatAmount(preview.amount)}` : 'Refund' }}
      onClose={onClose}
    >
      <TargetChoice basis={refundBasis} target={target} onChange={selectTarget} />
      {maxQuantity > 1 && (
        <FormStepper
          control={control}
          name="target.quantity"
          label="Portions"
          min={1}
          max={maxQuantity}
        />
      )}
      {target.scope === 'amount' && (
        <MoneyField
          control={control}
          name="target.amount"
          label="Amount"
          hint={`Up to ${formatAmount(refundBasis.keptAmount)}.`}
        />
      )}
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        hint="The customer and the chef both see it."
      />
      {preview && (
        <PriceLines
          lines={[
            { label: "From the chef's earnings", value: formatAmount(preview.chefShare) },
            {
              label: 'From the service fee',
              value: formatAmount(preview.amount - preview.chefShare),
            },
          ]}
        />
      )}
    </FormSheet>
  );
}
