import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { Icon } from '../icon';
import { Text } from '../text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, SCREEN_PADDING, useIsDesktop } from '../theme';
import { Touchable } from './touchable';

const CHIP_HEIGHT = 38;

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  /** Struck through but still pressable, so that `onPress` can explain why. */
  isUnavailable?: boolean;
  /** Lines up a set of short labels, such as times, in columns. */
  hasUniformWidth?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  onPress: () => void;
}

export function Chip({
  label,
  accessibilityLabel,
  role = 'button',
  isSelected = false,
  isUnavailable,
  hasUniformWidth,
  icon,
  trailingIcon,
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const unselectedColor = isUnavailable ? 'muted' : 'text';
  const color = isSelected ? 'background' : unselectedColor;
  const leadingIcon = role === 'checkbox' && isSelected ? Check : icon;

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, hasUniformWidth && styles.uniform, isSelected && styles.selected]}>
        {leadingIcon && <Icon icon={leadingIcon} size={16} color={color} />}
        <Text size="small" color={color} decoration={isUnavailable ? 'line-through' : undefined}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

interface ChipRowProps extends Omit<ViewProps, 'style'> {
  /** Scrolls to the edges of the screen instead of wrapping, except on a desktop, where a mouse cannot. */
  isScrollable?: boolean;
}

export function ChipRow({ isScrollable, ...viewProps }: ChipRowProps): ReactNode {
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  if (!isScrollable || isDesktop) return <View style={[styles.row, styles.wrap]} {...viewProps} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View style={[styles.row, styles.scrollContent]} {...viewProps} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    maxWidth: '100%',
    paddingVertical: (MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2,
    borderRadius: RADII.pill,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  // Four fit across a 390-point screen.
  uniform: { minWidth: 83, paddingHorizontal: 8 },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  row: { flexDirection: 'row', columnGap: 8, rowGap: 2 },
  wrap: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING },
  scrollContent: { paddingHorizontal: SCREEN_PADDING },
}));
