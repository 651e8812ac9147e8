import { groupItems } from '@chef-hire/core/common/group-items';
import type { CartItem } from '@chef-hire/core/orders/cart-items';
import { getLineKey, type CartLine } from '@chef-hire/core/orders/cart-lines';
import { MAX_QUANTITY } from '@chef-hire/core/orders/schemas';
import { getPhotoUrl, useMoneyFormatter } from '@chef-hire/kit/data';
import { Button, FieldError, Photo, Row, Stack, Stepper, Text, TextLink } from '@chef-hire/kit/ui';
import { useState, type ReactNode } from 'react';
import { DietaryBadges } from '../menu/meal-badges';
import { setCartLineQuantity } from './cart-store';
import { LineNoteSheet } from './line-note-sheet';
import type { CartQuote } from './order-queries';

const PHOTO_SIZE = 68;

function QuantityControl({ item: { line, meal } }: { item: CartItem }): ReactNode {
  if (!meal?.available) {
    return (
      <Button
        label="Remove"
        accessibilityLabel={`Remove ${meal?.name ?? line.name}`}
        variant="danger"
        size="small"
        onPress={() => setCartLineQuantity(line, 0)}
      />
    );
  }
  return (
    <Stepper
      label={meal.name}
      value={line.quantity}
      min={0}
      max={MAX_QUANTITY}
      onChange={(quantity) => setCartLineQuantity(line, quantity)}
    />
  );
}

interface CartItemRowProps {
  item: CartItem;
  error: string | undefined;
  onEditNote: () => void;
}

function CartItemRow({ item, error, onEditNote }: CartItemRowProps): ReactNode {
  const { line, meal } = item;
  const formatAmount = useMoneyFormatter();
  const name = meal?.name ?? line.name;
  const noteLabel = line.note === '' ? 'Add a note' : 'Edit note';

  return (
    <Row role="article" aria-label={name} gap={12} align="flex-start">
      <Photo uri={getPhotoUrl(meal?.photoId, 'thumbnail')} seed={name} width={PHOTO_SIZE} />
      <Stack gap={4} grow>
        <Text bold>{name}</Text>
        {line.note !== '' && <Text size="small">“{line.note}”</Text>}
        <Row>
          <Stack gap={2} grow>
            <TextLink
              label={noteLabel}
              accessibilityLabel={`${noteLabel} for ${name}`}
              onPress={onEditNote}
            />
            {meal?.available && <Text>{formatAmount(meal.price * line.quantity)}</Text>}
          </Stack>
          <QuantityControl item={item} />
        </Row>
        <Row wrap gap={4}>
          {meal && <DietaryBadges meal={meal} />}
        </Row>
        <FieldError message={error} />
      </Stack>
    </Row>
  );
}

interface CartItemListProps {
  items: CartItem[];
  quote: CartQuote | undefined;
}

export function CartItemList({ items, quote }: CartItemListProps): ReactNode {
  const [editedLine, setEditedLine] = useState<CartLine | null>(null);
  return (
    <Stack>
      {groupItems(items, (item) => item.categoryName).map(([categoryName, categoryItems]) => (
        <Stack key={categoryName} role="group" aria-label={categoryName}>
          <Text role="heading" aria-level={2} size="small" color="muted" bold>
            {categoryName}
          </Text>
          {categoryItems.map((item) => (
            <CartItemRow
              key={getLineKey(item.line)}
              item={item}
              error={quote?.problemsByMealId[item.line.mealId]?.message}
              onEditNote={() => setEditedLine(item.line)}
            />
          ))}
        </Stack>
      ))}
      {editedLine && <LineNoteSheet line={editedLine} onClose={() => setEditedLine(null)} />}
    </Stack>
  );
}
