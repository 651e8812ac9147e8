import { announceMessage, IconButton, Row } from '@chef-hire/kit/ui';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';

interface ReorderButtonsProps<Item> {
  item: Item;
  items: Item[];
  onReorder: (items: Item[]) => void;
}

/** Buttons, unlike dragging, work with one thumb, a keyboard and a screen reader. */
export function ReorderButtons<Item extends { name: string }>({
  item,
  items,
  onReorder,
}: ReorderButtonsProps<Item>): ReactNode {
  const index = items.indexOf(item);

  function moveItem(targetIndex: number): void {
    const reorderedItems = items.filter((other) => other !== item);
    reorderedItems.splice(targetIndex, 0, item);
    onReorder(reorderedItems);
    announceMessage(`${item.name} is now ${targetIndex + 1} of ${items.length}`);
  }

  return (
    <Row gap={4}>
      <IconButton
        variant="outline"
        icon={ArrowUp}
        label={`Move ${item.name} up`}
        isDisabled={index === 0}
        onPress={() => moveItem(index - 1)}
      />
      <IconButton
        variant="outline"
        icon={ArrowDown}
        label={`Move ${item.name} down`}
        isDisabled={index === items.length - 1}
        onPress={() => moveItem(index + 1)}
      />
    </Row>
  );
}
