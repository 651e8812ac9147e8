import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Touchable, type PressProps } from '../controls/touchable';
import { createThemedStyles, RADII, type Space } from '../theme';

interface CardProps extends ViewProps, PressProps {
  gap?: Space;
  padding?: Space;
}

/** A card with `href` or `onPress` is one control, and must not contain another. */
export function Card({
  gap = 12,
  padding = 16,
  href,
  onPress,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, { gap, padding }, style];
  if (href === undefined && !onPress) return <View style={cardStyle} {...viewProps} />;
  return <Touchable href={href} onPress={onPress} style={cardStyle} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
