import { isolateText } from '@chef-hire/core/common/isolate-text';
import {
  formatAllergenDeclaration,
  formatAllergies,
  hasAllergies,
} from '@chef-hire/core/diet/allergen-matches';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { EngagementCase } from '@chef-hire/core/operations/engagement-cases';
import type { OrderLine } from '@chef-hire/core/orders/schemas';
import { BookingSummary } from '@chef-hire/kit/bookings';
import { formatDateTime } from '@chef-hire/kit/format';
import { Badge, Card, ListGroup, Notice, Row, Section, Stack, Text } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { formatLine } from '../ticket/ticket-texts';
import { ActionButton } from './action-button';
import { withdrawMeal } from './desk-mutations';

function DietaryNotices({ dietary }: Pick<Engagement, 'dietary'>): ReactNode {
  if (!dietary) return null;
  const confirmation = dietary.confirmedAt
    ? `The chef confirmed it on ${formatDateTime(dietary.confirmedAt)}.`
    : "The chef hasn't confirmed it.";
  return (
    <>
      {hasAllergies(dietary) && (
        <Notice
          tone="danger"
          title={`Allergy: ${formatAllergies(dietary)}`}
          message={confirmation}
        />
      )}
      {dietary.note !== '' && <Notice title="Customer's note" message={dietary.note} />}
    </>
  );
}

interface LineRowProps {
  engagementId: string;
  line: OrderLine;
  isListed: boolean;
}

function LineRow({ engagementId, line, isListed }: LineRowProps): ReactNode {
  return (
    <Stack gap={8} paddingVertical={16}>
      <Stack gap={0}>
        <Text bold>{formatLine(line)}</Text>
        {line.note !== '' && <Text size="small">{line.note}</Text>}
        <Text size="small" color={line.allergenMatches.length > 0 ? 'danger' : 'muted'}>
          {formatAllergenDeclaration(line)}
          {line.allergenMatches.length > 0 && ' The customer was warned.'}
        </Text>
      </Stack>
      <Row>
        {isListed ? (
          <ActionButton
            label="Take off sale"
            accessibilityLabel={`Take off sale: ${line.name}`}
            variant="outline"
            size="small"
            consequence={`${isolateText(line.name)} leaves the menu until the chef declares its allergens again.`}
            onSubmit={({ reason }) => withdrawMeal(engagementId, { mealId: line.mealId, reason })}
          />
        ) : (
          <Badge label="Off sale" />
        )}
      </Row>
    </Stack>
  );
}

/** What was ordered or booked, with the allergens as they were declared at the time. */
export function ContentsSection({
  engagement,
  listedMealIds,
}: Pick<EngagementCase, 'engagement' | 'listedMealIds'>): ReactNode {
  const { id, order, dietary } = engagement;
  return (
    <Section title={order ? 'Meals' : 'Booking'}>
      <DietaryNotices dietary={dietary} />
      {order ? (
        <ListGroup>
          {order.lines.map((line) => (
            <LineRow
              key={line.id}
              engagementId={id}
              line={line}
              isListed={listedMealIds.includes(line.mealId)}
            />
          ))}
        </ListGroup>
      ) : (
        <Card>
          <BookingSummary engagement={engagement} />
        </Card>
      )}
    </Section>
  );
}
