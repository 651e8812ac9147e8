import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from '../icon';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, type ColorName } from '../theme';
import { Touchable, type PressProps } from './touchable';

interface IconButtonProps extends PressProps {
  icon: LucideIcon;
  label: string;
  /** `outline` stays legible over a photo or a map. */
  variant?: 'plain' | 'outline' | 'primary';
  color?: ColorName;
  iconSize?: number;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'primary' ? 'onBrand' : 'text',
  iconSize = 22,
  isFilled,
  isDisabled,
  ...pressProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
      {...pressProps}
    >
      <Icon icon={icon} size={iconSize} color={color} isFilled={isFilled} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  plain: { backgroundColor: 'transparent' },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.divider },
  primary: { backgroundColor: colors.brand },
  disabled: { opacity: 0.35 },
}));
