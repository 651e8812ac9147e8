import { isolateText } from '@chef-hire/core/common/isolate-text';
import { payoutInputSchema, type ChefBalance } from '@chef-hire/core/earnings/earnings';
import { createId, useMoneyFormatter } from '@chef-hire/kit/data';
import { FormSheet, FormTextField, useAppForm } from '@chef-hire/kit/forms';
import { Button, Card, PriceLines, showToast, Text } from '@chef-hire/kit/ui';
import { useState, type ReactNode } from 'react';
import { MoneyField } from '../forms/money-field';
import { recordPayout } from './desk-mutations';

function PayoutSheet({
  balance,
  onClose,
}: {
  balance: ChefBalance;
  onClose: () => void;
}): ReactNode {
  const [payoutId] = useState(createId);
  const form = useAppForm({
    schema: payoutInputSchema,
    defaultValues: { id: payoutId, chefId: balance.chefId, amount: balance.owed, reference: '' },
    async onSubmit(payout) {
      await recordPayout(payout);
      onClose();
      showToast('Payout recorded');
    },
  });

  return (
    <FormSheet
      form={form}
      title="Record a payout"
      submitButton={{ label: 'Record payout' }}
      onClose={onClose}
    >
      <Text color="muted">
        This sends no money. Pay {isolateText(balance.displayName)} first, then record it here.
      </Text>
      <MoneyField control={form.control} name="amount" label="Amount" />
      <FormTextField
        control={form.control}
        name="reference"
        label="Reference"
        hint="Such as a transfer number. The chef sees it."
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

interface BalanceCardProps {
  balance: ChefBalance;
  header?: ReactNode;
}

export function BalanceCard({ balance, header }: BalanceCardProps): ReactNode {
  const formatAmount = useMoneyFormatter();
  const [isRecording, setIsRecording] = useState(false);
  const { displayName, earned, paid, owed } = balance;

  return (
    <Card>
      {header}
      <PriceLines
        lines={[
          { label: 'Earned', value: formatAmount(earned) },
          { label: 'Paid', value: formatAmount(paid) },
        ]}
        total={{ label: owed < 0 ? 'Overpaid' : 'Owed', value: formatAmount(Math.abs(owed)) }}
      />
      {owed < 0 && (
        <Text size="small" color="muted">
          A refund came after the payout. It comes off the next earnings.
        </Text>
      )}
      {owed > 0 && (
        <Button
          label="Record a payout"
          accessibilityLabel={`Record a payout to ${displayName}`}
          variant="secondary"
          size="small"
          onPress={() => setIsRecording(true)}
        />
      )}
      {isRecording && <PayoutSheet balance={balance} onClose={() => setIsRecording(false)} />}
    </Card>
  );
}
