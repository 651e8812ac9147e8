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

function UnavailableMeal({ line, name }: { line: CartLine; name: string }): ReactNode {
  return (
    <Row wrap grow justify="space-between">
      <Text bold color="muted" decoration="line-through">
        {name}
      </Text>
      <Button
        label="Remove"
        accessibilityLabel={`Remove ${name}`}
        variant="danger"
        size="small"
        onPress={() => setCartLineQuantity(line, 0)}
      />
    </Row>
  );
}

interface AvailableMealProps {
  line: CartLine;
  meal: NonNullable<CartItem['meal']>;
  onEditNote: () => void;
}

function AvailableMeal({ line, meal, onEditNote }: AvailableMealProps): ReactNode {
  const formatAmount = useMoneyFormatter();
  const noteLabel = line.note === '' ? 'Add a note' : 'Edit note';
  return (
    <Stack gap={4} grow>
      <Row align="flex-start">
        <Text bold grow>
          {meal.name}
        </Text>
        <Text>{formatAmount(meal.price * line.quantity)}</Text>
      </Row>
      <Row wrap gap={4}>
        <DietaryBadges meal={meal} />
      </Row>
      {line.note !== '' && <Text size="small">“{line.note}”</Text>}
      <Row justify="space-between">
        <TextLink
          label={noteLabel}
          accessibilityLabel={`${noteLabel} for ${meal.name}`}
          onPress={onEditNote}
        />
        <Stepper
          label={meal.name}
          value={line.quantity}
          min={0}
          max={MAX_QUANTITY}
          onChange={(quantity) => setCartLineQuantity(line, quantity)}
        />
      </Row>
    </Stack>
  );
}

interface CartItemRowProps {
  item: CartItem;
  error: string | undefined;
  onEditNote: () => void;
}

function CartItemRow({ item: { line, meal }, error, onEditNote }: CartItemRowProps): ReactNode {
  const name = meal?.name ?? line.name;
  return (
    <Stack role="article" aria-label={name} gap={8}>
      <Row gap={12} align={meal?.available ? 'flex-start' : 'center'}>
        <Photo uri={getPhotoUrl(meal?.photoId, 'thumbnail')} seed={name} width={PHOTO_SIZE} />
        {meal?.available ? (
          <AvailableMeal line={line} meal={meal} onEditNote={onEditNote} />
        ) : (
          <UnavailableMeal line={line} name={name} />
        )}
      </Row>
      <FieldError message={error} />
    </Stack>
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
