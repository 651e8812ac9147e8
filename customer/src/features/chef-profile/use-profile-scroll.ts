import { MIN_TOUCH_SIZE, type ListRef } from '@chef-hire/kit/ui';
import { useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MenuRow } from '../menu/menu-rows';
import { TITLE_BAR_HEIGHT } from './pinned-header';

/** About where the cover photo passes under the floating buttons. */
const TITLE_PIN_OFFSET = 110;
const CATEGORY_BAR_HEIGHT = MIN_TOUCH_SIZE + 12;
/** A category counts as current once its heading is this near to the pinned bars. */
const CATEGORY_LOOKAHEAD = 24;

interface ProfileScroll {
  listRef: RefObject<ListRef<MenuRow> | null>;
  isTitlePinned: boolean;
  /** The category under the pinned bars. Null while the menu is not under them. */
  pinnedCategoryId: string | null;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollToCategory: (categoryId: string) => void;
}

export function useProfileScroll(rows: MenuRow[]): ProfileScroll {
  const listRef = useRef<ListRef<MenuRow>>(null);
  const pinnedHeight = useSafeAreaInsets().top + TITLE_BAR_HEIGHT + CATEGORY_BAR_HEIGHT;
  const [isTitlePinned, setIsTitlePinned] = useState(false);
  const [pinnedCategoryId, setPinnedCategoryId] = useState<string | null>(null);

  function findCategoryId(scrollOffset: number): string | null {
    const list = listRef.current;
    if (!list) return null;
    const menuOffset = scrollOffset + pinnedHeight + CATEGORY_LOOKAHEAD - list.getFirstItemOffset();
    const lastRow = list.getLayout(rows.length - 1);
    if (lastRow && lastRow.y + lastRow.height < menuOffset) return null;

    const passedHeadings = rows.filter(
      (row, index) =>
        row.kind === 'category' && (list.getLayout(index)?.y ?? Infinity) <= menuOffset,
    );
    return passedHeadings.at(-1)?.id ?? null;
  }

  async function scrollToRow(index: number): Promise<void> {
    const target = { index, viewOffset: -pinnedHeight, animated: false };
    // A long jump relies on estimated row heights. The second call corrects it with measured ones.
    await listRef.current?.scrollToIndex(target);
    await listRef.current?.scrollToIndex(target);
  }

  return {
    listRef,
    isTitlePinned,
    pinnedCategoryId,
    handleScroll({ nativeEvent: { contentOffset } }) {
      setIsTitlePinned(contentOffset.y > TITLE_PIN_OFFSET);
      setPinnedCategoryId(findCategoryId(contentOffset.y));
    },
    scrollToCategory: (categoryId) =>
      void scrollToRow(rows.findIndex(({ id }) => id === categoryId)),
  };
}
