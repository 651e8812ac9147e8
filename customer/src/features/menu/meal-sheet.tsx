import type { ChefProfile } from '@chef-hire/core/chefs/chef-profile';
import {
  findAllergenMatches,
  formatAllergenDeclaration,
} from '@chef-hire/core/diet/allergen-matches';
import type { MenuMeal } from '@chef-hire/core/menus/menu';
import { MAX_LINE_NOTE_LENGTH, MAX_QUANTITY } from '@chef-hire/core/orders/schemas';
import { getPhotoUrl, useMoneyFormatter } from '@chef-hire/kit/data';
import { useDiscardGuard } from '@chef-hire/kit/forms';
import { Button, Notice, Photo, Row, Sheet, Stepper, Text, TextField } from '@chef-hire/kit/ui';
import { useState, type ReactNode } from 'react';
import { useAddToCart } from '../cart/use-add-to-cart';
import { MealFacts } from './meal-facts';
import { useDietaryProfile } from './use-dietary-profile';

interface MealSheetProps {
  chef: ChefProfile;
  meal: MenuMeal;
  onClose: () => void;
}

function AllergenNotice({ meal }: { meal: MenuMeal }): ReactNode {
  const hasMatch = findAllergenMatches(meal, useDietaryProfile().allergens).length > 0;
  return (
    <Notice
      tone={hasMatch ? 'danger' : 'neutral'}
      title="Allergens"
      message={formatAllergenDeclaration(meal)}
    />
  );
}

export function MealSheet({ chef, meal, onClose }: MealSheetProps): ReactNode {
  const formatAmount = useMoneyFormatter();
  const addToCart = useAddToCart();
  const [quantity, setQuantity] = useState(1);
  const [note, setNote] = useState('');
  const guardDiscard = useDiscardGuard(note.trim() !== '');

  async function addMeal(): Promise<void> {
    const isAdded = await addToCart({ chef, meal, quantity, note });
    if (isAdded) onClose();
  }

  return (
    <Sheet
      isOpen
      title={meal.name}
      onClose={() => guardDiscard(onClose)}
      footer={
        meal.available && (
          <Row wrap justify="center">
            <Stepper
              label="Quantity"
              value={quantity}
              min={1}
              max={MAX_QUANTITY}
              onChange={setQuantity}
            />
            <Button
              grow
              label="Add"
              accessibilityLabel="Add to cart"
              detail={formatAmount(meal.price * quantity)}
              onPress={() => void addMeal()}
            />
          </Row>
        )
      }
    >
      {meal.photoId !== null && (
        <Photo uri={getPhotoUrl(meal.photoId, 'card')} seed={meal.name} aspectRatio={1.5} />
      )}
      {meal.description !== '' && <Text align="auto">{meal.description}</Text>}
      <MealFacts meal={meal} />
      <AllergenNotice meal={meal} />
      {meal.available && (
        <TextField
          label="Note for the chef (optional)"
          placeholder="Mild, please"
          maxLength={MAX_LINE_NOTE_LENGTH}
          value={note}
          onChangeText={setNote}
        />
      )}
    </Sheet>
  );
}
