import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../icon';
import { Stack } from '../layout';
import { Text } from '../text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, useColors, type ColorName } from '../theme';
import { Touchable, type PressProps } from './touchable';

const LABEL_COLORS = {
  primary: 'onBrand',
  secondary: 'text',
  outline: 'text',
  danger: 'danger',
  plain: 'brand',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends PressProps {
  label: string;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  /** Shown at the trailing edge, such as a total. */
  detail?: string;
  isPending?: boolean;
  /** Disables the button, and is shown under it. */
  disabledReason?: string;
  /** For a button whose reason for being disabled is already on the screen. */
  isDisabled?: boolean;
  /** Takes the free space of a Row. */
  grow?: boolean;
}

export function Button({
  label,
  accessibilityLabel,
  variant = 'primary',
  size = 'regular',
  icon,
  detail,
  isPending = false,
  disabledReason,
  isDisabled = false,
  grow,
  href,
  onPress,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isBlocked = isDisabled || Boolean(disabledReason);
  const color = isBlocked ? 'muted' : LABEL_COLORS[variant];
  const textSize = size === 'small' ? 'small' : 'control';

  return (
    <Stack gap={4} style={[styles.container, grow && styles.grow]}>
      <Touchable
        href={href}
        // A pending button stays enabled so that it keeps the keyboard focus.
        onPress={isPending ? undefined : onPress}
        isDisabled={isBlocked}
        aria-label={accessibilityLabel}
        aria-busy={isPending}
        accessibilityHint={disabledReason}
        style={[
          styles.button,
          styles[size],
          styles[variant],
          grow && styles.stretched,
          isBlocked && variant !== 'plain' && styles.secondary,
        ]}
      >
        {isPending && <ActivityIndicator aria-hidden color={colors[color]} />}
        {icon && !isPending && <Icon icon={icon} size={18} color={color} />}
        <Text
          bold
          size={textSize}
          color={color}
          grow={Boolean(detail)}
          align={detail ? undefined : 'center'}
        >
          {label}
        </Text>
        {detail ? (
          <Text bold size={textSize} color={color}>
            {detail}
          </Text>
        ) : null}
      </Touchable>
      {disabledReason ? (
        <Text size="small" color="muted" align="center">
          {disabledReason}
        </Text>
      ) : null}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { maxWidth: '100%' },
  grow: { flexGrow: 1, flexShrink: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 8,
  },
  regular: { minHeight: 52, paddingHorizontal: 20, borderRadius: RADII.control },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16, borderRadius: RADII.pill },
  // The row gives it width, and less padding lets two buttons share a 320-point card.
  stretched: { paddingHorizontal: 12 },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.sunken },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.divider },
  danger: { backgroundColor: colors.dangerFill },
  plain: { paddingHorizontal: 8 },
}));
