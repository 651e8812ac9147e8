import { formatAllergenDeclaration } from '@chef-hire/core/diet/allergen-matches';
import type { OrderLine } from '@chef-hire/core/orders/schemas';
import { Stack, Text } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { formatLine } from './ticket-texts';

interface OrderLinesProps {
  lines: OrderLine[];
  showsAllergens?: boolean;
}

export function OrderLines({ lines, showsAllergens }: OrderLinesProps): ReactNode {
  return lines.map((line) => (
    <Stack key={line.id} gap={0}>
      <Text size="large" bold>
        {formatLine(line)}
      </Text>
      {line.note !== '' && <Text>{line.note}</Text>}
      {showsAllergens && (
        <Text size="small" color="muted">
          {formatAllergenDeclaration(line)}
        </Text>
      )}
    </Stack>
  ));
}
