import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SCREEN_PADDING, useIsDesktop, type Space } from '../theme';
import { ListCell } from './list-cell';
import { FocusBoundary } from './focus-boundary';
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
  ref?: Ref<ListRef<Item>>;
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Rows are recycled: give a row that holds state a `key`. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** Reaches the edges, above `header`. */
  hero?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  gap?: Space;
  desktopColumnCount?: number;
  onRefresh?: RefreshHandler;
}

/** A virtualised list, for a Screen with `isScrollable={false}`. */
export function List<Item>({
  items,
  getKey,
  renderItem,
  hero,
  header,
  footer,
  empty,
  gap = 12,
  desktopColumnCount = 1,
  onRefresh,
  ...forwardedProps
}: ListProps<Item>): ReactNode {
  const isDesktop = useIsDesktop();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FocusBoundary>
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          <View style={[styles.cell, { paddingBottom: gap }]}>{renderItem(item, index)}</View>
        )}
        CellRendererComponent={ListCell}
        numColumns={isDesktop ? desktopColumnCount : 1}
        ListHeaderComponent={
          <>
            <View style={styles.hero}>{hero}</View>
            {header ? <View style={[styles.cell, styles.header]}>{header}</View> : null}
          </>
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
    </FocusBoundary>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING - CELL_PADDING },
  hero: { marginHorizontal: CELL_PADDING - SCREEN_PADDING, paddingBottom: 8 },
  header: { gap: 12, paddingBottom: 12 },
  cell: { paddingHorizontal: CELL_PADDING },
});
