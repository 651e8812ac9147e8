import { formatList } from '@chef-hire/core/common/text';
import { formatAllergenMatch } from '@chef-hire/core/diet/allergen-matches';
import type { OrderLine } from '@chef-hire/core/orders/schemas';
import { Checkbox, Notice } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';

/** "Kung pao chicken contains peanuts.", one meal to a line. Empty when no meal matches. */
export function describeAllergenMatches(lines: OrderLine[]): string {
  const sentences = lines
    .filter(({ allergenMatches }) => allergenMatches.length > 0)
    .map(
      ({ name, allergenMatches }) =>
        `${name} ${formatList(allergenMatches.map(formatAllergenMatch)).toLowerCase()}.`,
    );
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
