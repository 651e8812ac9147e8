import { formatAllergies, hasAllergies } from '@chef-hire/core/diet/allergen-matches';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { Checkbox, Notice, Text } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { listMatchWarnings } from './ticket-texts';

interface DietaryPanelProps {
  engagement: Engagement;
  isConfirmed: boolean;
  onConfirmedChange: (isConfirmed: boolean) => void;
}

/** The customer's allergies and note, with the confirmation that accepting requires. */
export function DietaryPanel({
  engagement,
  isConfirmed,
  onConfirmedChange,
}: DietaryPanelProps): ReactNode {
  const { dietary, allowedMoves } = engagement;
  if (!dietary) return null;
  if (!hasAllergies(dietary)) {
    return (
      dietary.note !== '' && (
        <Notice tone="caution" title="Customer's note" message={dietary.note} />
      )
    );
  }

  return (
    <Notice tone="danger" title={`Allergy: ${formatAllergies(dietary)}`}>
      {dietary.note !== '' && <Text color="danger">{`“${dietary.note}”`}</Text>}
      {listMatchWarnings(engagement).map((warning) => (
        <Text key={warning} color="danger" bold>
          {warning}
        </Text>
      ))}
      {allowedMoves.some((move) => move.needsAllergyConfirmation) && (
        <Checkbox
          label="I have read this and can cook for it"
          color="danger"
          value={isConfirmed}
          onChange={onConfirmedChange}
        />
      )}
    </Notice>
  );
}
