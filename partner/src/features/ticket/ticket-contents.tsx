import { formatAllergenDeclaration } from '@chef-hire/core/diet/allergen-matches';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { OrderLine } from '@chef-hire/core/orders/schemas';
import { BookingSummary } from '@chef-hire/kit/bookings';
import { Stack, Text } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { formatLine } from './ticket-texts';

interface TicketContentsProps {
  engagement: Engagement;
  showsAllergens?: boolean;
}

function hasAllergens({ containsAllergens, mayContainAllergens }: OrderLine): boolean {
  return containsAllergens.length > 0 || mayContainAllergens.length > 0;
}

/** What to cook: an order's lines, or a booking's occasion and menu wish. */
export function TicketContents({ engagement, showsAllergens }: TicketContentsProps): ReactNode {
  if (!engagement.order) return <BookingSummary engagement={engagement} />;
  return engagement.order.lines.map((line) => (
    <Stack key={line.id} gap={0}>
      <Text size="large" bold>
        {formatLine(line)}
      </Text>
      {line.note !== '' && <Text color="caution">“{line.note}”</Text>}
      {showsAllergens && hasAllergens(line) && (
        <Text size="small" color="muted">
          {formatAllergenDeclaration(line)}
        </Text>
      )}
    </Stack>
  ));
}
