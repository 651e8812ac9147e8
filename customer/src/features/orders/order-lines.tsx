import { isolateText } from '@chef-hire/core/common/isolate-text';
import { formatAllergenDeclaration, formatAllergens } from '@chef-hire/core/diet/allergen-matches';
import type { OrderLine } from '@chef-hire/core/orders/schemas';
import { formatPrice } from '@chef-hire/kit/format';
import { Badge, FieldError, Row, Stack, Text } from '@chef-hire/kit/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

interface OrderLinesProps {
  lines: OrderLine[];
  currency: string;
  getError?: (line: OrderLine) => string | undefined;
}

export function OrderLines({ lines, currency, getError }: OrderLinesProps): ReactNode {
  return lines.map((line) => (
    <Stack key={line.id} role="article" aria-label={line.name} gap={4}>
      <Row align="flex-start">
        <Text bold grow>
          {line.quantity} × {isolateText(line.name)}
        </Text>
        <Text>{formatPrice(line.unitPrice * line.quantity, currency)}</Text>
      </Row>
      {line.note !== '' && <Text size="small">“{line.note}”</Text>}
      <Text size="small" color="muted">
        {formatAllergenDeclaration(line)}
      </Text>
      {line.allergenMatches.length > 0 && (
        <Badge
          tone="danger"
          icon={TriangleAlert}
          label={`Your allergy: ${formatAllergens(line.allergenMatches.map(({ allergen }) => allergen))}`}
        />
      )}
      <FieldError message={getError?.(line)} />
    </Stack>
  ));
}
