import { groupItems } from '@chef-hire/core/common/group-items';
import { isolateText } from '@chef-hire/core/common/isolate-text';
import { formatAllergens } from '@chef-hire/core/diet/allergen-matches';
import type { OrderLine } from '@chef-hire/core/orders/schemas';
import { Checkbox, Notice } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';

function describeMeal({ name, allergenMatches }: OrderLine): string {
  const clauses = groupItems(allergenMatches, ({ certainty }) =>
    certainty === 'contains' ? 'contains' : 'may contain',
  ).map(([verb, matches]) => `${verb} ${formatAllergens(matches.map(({ allergen }) => allergen))}`);
  return `${isolateText(name)} ${clauses.join(', and ')}.`;
}

/** "Kung pao chicken contains peanuts.", one meal to a line. Empty when no meal matches. */
export function describeAllergenMatches(lines: OrderLine[]): string {
  const sentences = lines
    .filter(({ allergenMatches }) => allergenMatches.length > 0)
    .map(describeMeal);
  return [...new Set(sentences)].join('\n');
}

interface AllergenConfirmationProps {
  warning: string;
  isConfirmed: boolean;
  onChange: (isConfirmed: boolean) => void;
}

export function AllergenConfirmation({
  warning,
  isConfirmed,
  onChange,
}: AllergenConfirmationProps): ReactNode {
  return (
    <Notice tone="danger" title="Allergy warning" message={warning}>
      <Checkbox
        label="I understand and still want to order"
        color="danger"
        value={isConfirmed}
        onChange={onChange}
      />
    </Notice>
  );
}
