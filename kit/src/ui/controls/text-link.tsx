import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../text';
import { MIN_TOUCH_SIZE, TEXT_SIZES, type ColorName } from '../theme';
import { Touchable, type PressProps } from './touchable';

/** Extends the touch target beyond the line of text without moving the layout. */
const TOUCH_PADDING = (MIN_TOUCH_SIZE - TEXT_SIZES.small.lineHeight) / 2;

interface TextLinkProps extends PressProps {
  label: string;
  accessibilityLabel?: string;
  color?: ColorName;
}

export function TextLink({
  label,
  accessibilityLabel,
  color = 'muted',
  ...pressProps
}: TextLinkProps): ReactNode {
  return (
    <View style={styles.container}>
      <Touchable aria-label={accessibilityLabel} style={styles.link} {...pressProps}>
        <Text size="small" color={color} decoration="underline">
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'flex-start',
    flexShrink: 1,
    marginVertical: -TOUCH_PADDING,
    pointerEvents: 'box-none',
  },
  link: { minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: TOUCH_PADDING },
});
