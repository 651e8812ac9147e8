import { formatCount } from '@chef-hire/core/common/text';
import { formatAllergies, hasAllergies } from '@chef-hire/core/diet/allergen-matches';
import { countPortions } from '@chef-hire/core/orders/cart-lines';
import type { CookListLine, CookListMeal } from '@chef-hire/core/orders/cook-list';
import { formatTime } from '@chef-hire/kit/format';
import {
  Badge,
  Card,
  Divider,
  Heading,
  Icon,
  Row,
  Stack,
  Text,
  Touchable,
} from '@chef-hire/kit/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment, type ReactNode } from 'react';
import { formatLine } from '../ticket/ticket-texts';

function LineRow({ line, timeZone }: { line: CookListLine; timeZone: string }): ReactNode {
  return (
    <Touchable href={`/orders/${line.orderId}`}>
      <Row>
        <Stack gap={2} grow>
          <Text bold>
            {formatCount(line.quantity, 'portion')} by {formatTime(line.readyAt, timeZone)}
          </Text>
          <Text size="small" color="muted">
            Order {line.shortCode}
            {!line.isAccepted && ' · not accepted yet'}
          </Text>
          {line.note !== '' && <Text color="caution">“{line.note}”</Text>}
          {line.dietaryNote !== '' && <Text size="small">{line.dietaryNote}</Text>}
          {hasAllergies(line) && (
            <Badge tone="danger" icon={TriangleAlert} label={`Allergy: ${formatAllergies(line)}`} />
          )}
        </Stack>
        <Icon icon={ChevronRight} size={18} color="muted" />
      </Row>
    </Touchable>
  );
}

export function MealCard({ meal, timeZone }: { meal: CookListMeal; timeZone: string }): ReactNode {
  const unacceptedCount = countPortions(meal.lines.filter(({ isAccepted }) => !isAccepted));
  return (
    <Card role="article" aria-label={meal.name}>
      <Row wrap justify="space-between">
        <Heading>{formatLine(meal)}</Heading>
        {unacceptedCount > 0 && (
          <Badge tone="caution" label={`${unacceptedCount} not accepted yet`} />
        )}
      </Row>
      {meal.lines.map((line) => (
        <Fragment key={line.id}>
          <Divider />
          <LineRow line={line} timeZone={timeZone} />
        </Fragment>
      ))}
    </Card>
  );
}
