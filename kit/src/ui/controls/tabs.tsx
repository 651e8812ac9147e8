import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Text } from '../text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from '../theme';
import type { OptionValue, SingleChoiceProps } from './option';
import { Touchable } from './touchable';

/** Three labels share a row, and a larger one would break in the middle of a word. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface TabListProps<Value extends OptionValue> extends SingleChoiceProps<Value> {
  styles: Record<'list' | 'tab' | 'selectedTab', ViewStyle>;
}

function TabList<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  styles,
}: TabListProps<Value>): ReactNode {
  return (
    <View role="tablist" aria-label={label} style={styles.list}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[TAB_LAYOUT, styles.tab, isSelected && styles.selectedTab]}
          >
            <Text bold={isSelected} align="center" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function SegmentedControl<Value extends OptionValue>(
  props: SingleChoiceProps<Value>,
): ReactNode {
  return <TabList {...props} styles={useSegmentedStyles()} />;
}

export function Tabs<Value extends OptionValue>(props: SingleChoiceProps<Value>): ReactNode {
  return <TabList {...props} styles={useUnderlinedStyles()} />;
}

const TAB_LAYOUT: ViewStyle = {
  flex: 1,
  justifyContent: 'center',
  minHeight: MIN_TOUCH_SIZE,
  padding: 2,
};

const useSegmentedStyles = createThemedStyles((colors) => ({
  list: { flexDirection: 'row', borderRadius: RADII.control, backgroundColor: colors.sunken },
  tab: { borderWidth: 3, borderColor: colors.sunken, borderRadius: RADII.control },
  selectedTab: { backgroundColor: colors.raised },
}));

const useUnderlinedStyles = createThemedStyles((colors) => ({
  list: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.divider },
  tab: { marginBottom: -1, borderBottomWidth: 2, borderColor: 'transparent' },
  selectedTab: { borderColor: colors.brand },
}));
