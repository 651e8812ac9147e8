import type { AllowedMove } from '@chef-hire/core/engagements/moves';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { EngagementKind } from '@chef-hire/core/engagements/statuses';
import type { ReactNode } from 'react';
import { FormSheet, useAppForm } from '../forms';
import { Chip, ChipRow, Text } from '../ui';
import { ReasonField, requiredReasonSchema } from './reason-field';

const DECLINE_SUGGESTIONS: Record<EngagementKind, string[]> = {
  order: ['Too busy right now', 'Out of an ingredient', "Can't cook for this allergy"],
  booking: ['Not free at that time', 'Too far to travel', "Can't cook for this allergy"],
};

interface MoveReasonSheetProps {
  engagement: Engagement;
  move: AllowedMove;
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

export function MoveReasonSheet({
  engagement,
  move,
  onSubmit,
  onClose,
}: MoveReasonSheetProps): ReactNode {
  const form = useAppForm({
    schema: requiredReasonSchema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await onSubmit(reason);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={`${move.label} ${engagement.shortCode}`}
      submitButton={{ label: move.label, variant: move.endsEarly ? 'danger' : 'primary' }}
      onClose={onClose}
    >
      {move.endsEarly && (
        <Text color="muted">The customer is refunded for all that has not been served.</Text>
      )}
      {engagement.viewerRole === 'chef' && (
        <ChipRow>
          {DECLINE_SUGGESTIONS[engagement.kind].map((reason) => (
            <Chip
              key={reason}
              label={reason}
              onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
            />
          ))}
        </ChipRow>
      )}
      <ReasonField form={form} viewerRole={engagement.viewerRole} />
    </FormSheet>
  );
}
