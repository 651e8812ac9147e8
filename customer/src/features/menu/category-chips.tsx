import { Chip, SCREEN_PADDING } from '@chef-hire/kit/ui';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { MenuRow } from './menu-rows';

/** How much of the previous chip stays in view. */
const LEADING_MARGIN = 56;

interface CategoryChipsProps {
  rows: MenuRow[];
  /** Null selects the first category. */
  selectedId: string | null;
  onSelect: (categoryId: string) => void;
}

/** Unlike a ChipGroup, it scrolls the selected chip into view, because the selection follows the menu. */
export function CategoryChips({ rows, selectedId, onSelect }: CategoryChipsProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsById, setOffsetsById] = useState<Record<string, number>>({});
  const selectedOffset = selectedId === null ? 0 : (offsetsById[selectedId] ?? 0);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - LEADING_MARGIN) });
  }, [selectedOffset]);

  const categories = rows.filter((row) => row.kind === 'category');
  if (categories.length < 2) return null;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label="Category" style={styles.chips}>
        {categories.map(({ id, name }, index) => (
          <View
            key={id}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsById((offsets) => ({ ...offsets, [id]: layout.x }))
            }
          >
            <Chip
              role="radio"
              label={name}
              isSelected={selectedId === null ? index === 0 : id === selectedId}
              onPress={() => onSelect(id)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  chips: { flexDirection: 'row', gap: 8, paddingHorizontal: SCREEN_PADDING },
});
