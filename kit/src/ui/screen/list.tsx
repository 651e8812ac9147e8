import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useCallback, useRef, type ReactNode, type RefObject } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useFrozenWhileSheetOpen } from '../overlays/overlay-host';
import { SCREEN_PADDING, useIsDesktop, type Space } from '../theme';
import { FocusBoundary } from './focus-boundary';
import { ListCell } from './list-cell';
import { FramedScrollView, RenderFrameContext, type RenderFrame } from './list-frame';
import { useRefreshControl, type RefreshHandler } from './use-refresh-control';

/** Half of the gap between two columns. */
const CELL_PADDING = 8;

/** Points of rows to render beyond the viewport. FlashList's default is this on phones, but double on the web. */
const DRAW_DISTANCE = 250;

export type ListRef<Item> = FlashListRef<Item>;

type ForwardedProps<Item> = Pick<
  FlashListProps<Item>,
  | 'getItemType'
  | 'maintainVisibleContentPosition'
  | 'onEndReached'
  | 'onScroll'
  | 'overrideItemLayout'
>;

export interface ListProps<Item> extends ForwardedProps<Item> {
  ref?: RefObject<ListRef<Item> | null>;
  items: readonly Item[];
  /** Dims the rows while their replacements load. */
  isOutdated?: boolean;
  getKey: (item: Item) => string;
  /** Rows are recycled: give a row that holds state a `key`. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** Places the header, rows and footer among other content that scrolls with them. */
  renderFrame?: RenderFrame;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  gap?: Space;
  desktopColumnCount?: number;
  onRefresh?: RefreshHandler;
}

/** A component of its own, because the hook renders its caller on each change of the route. */
function ScrollToTopOnTabPress<Item>({
  listRef,
}: {
  listRef: RefObject<ListRef<Item> | null>;
}): ReactNode {
  useScrollToTop(listRef);
  return null;
}

/** A virtualised list, for a Screen with `isScrollable={false}`. */
export function List<Item>({
  ref,
  items,
  isOutdated,
  getKey,
  renderItem,
  renderFrame,
  header,
  footer,
  empty,
  gap = 12,
  desktopColumnCount = 1,
  onRefresh,
  ...forwardedProps
}: ListProps<Item>): ReactNode {
  const columnCount = useFrozenWhileSheetOpen(useIsDesktop() ? desktopColumnCount : 1);
  const refreshControl = useRefreshControl(onRefresh);
  const ownRef = useRef<ListRef<Item>>(null);
  const listRef = ref ?? ownRef;

  const renderCell = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => (
      <View
        style={[styles.cell, styles.row, { paddingBottom: gap }, isOutdated && styles.outdated]}
      >
        {renderItem(item, index)}
      </View>
    ),
    [gap, isOutdated, renderItem],
  );

  return (
    <FocusBoundary>
      <RenderFrameContext value={renderFrame}>
        <FlashList
          // FlashList would keep the row heights of the previous grid.
          key={columnCount}
          ref={listRef}
          data={items}
          keyExtractor={getKey}
          renderItem={renderCell}
          renderScrollComponent={renderFrame && FramedScrollView}
          CellRendererComponent={ListCell}
          numColumns={columnCount}
          ListHeaderComponent={
            header ? <View style={[styles.cell, styles.header]}>{header}</View> : null
          }
          ListEmptyComponent={<View style={styles.cell}>{empty}</View>}
          ListFooterComponent={<View style={[styles.cell, styles.header]}>{footer}</View>}
          contentContainerStyle={styles.content}
          refreshControl={refreshControl}
          drawDistance={DRAW_DISTANCE}
          onEndReachedThreshold={1}
          keyboardShouldPersistTaps="handled"
          // The web would also blur the field when new results move the scroll position.
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          // By default FlashList keeps a new first row out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          {...forwardedProps}
        />
      </RenderFrameContext>
      <ScrollToTopOnTabPress listRef={listRef} />
    </FocusBoundary>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 8, paddingHorizontal: SCREEN_PADDING - CELL_PADDING },
  header: { gap: 12, paddingBottom: 12 },
  row: { flexGrow: 1 },
  outdated: { opacity: 0.6 },
  cell: { paddingHorizontal: CELL_PADDING },
});
