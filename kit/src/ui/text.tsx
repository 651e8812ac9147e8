import { memoize } from '@chef-hire/core/common/memoize';
import { use, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  HEADING_SIZES,
  HeadingFontContext,
  MAX_FONT_SCALE,
  TEXT_SIZES,
  useColors,
  type ColorName,
} from './theme';

interface CommonTextProps extends NativeTextProps {
  color?: ColorName;
  /** `auto` follows the script's direction, for a paragraph that a user wrote. */
  align?: 'auto' | 'left' | 'center' | 'right';
  /** Takes the free space of a Row. */
  grow?: boolean;
}

interface TextProps extends CommonTextProps {
  size?: keyof typeof TEXT_SIZES;
  bold?: boolean;
  decoration?: 'underline' | 'line-through';
}

/** On the web, a style sheet is compiled once, whereas an inline style is compiled on each render. */
const getTextStyle = memoize(
  (size: keyof typeof TEXT_SIZES, color: string, textAlign: NonNullable<TextProps['align']>) =>
    StyleSheet.create({ text: { ...TEXT_SIZES[size], color, textAlign } }).text,
);

export function Text({
  size = 'body',
  color = 'text',
  bold,
  align = 'left',
  grow,
  decoration,
  style,
  ...textProps
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        getTextStyle(size, colors[color], align),
        decoration && { textDecorationLine: decoration },
        bold && styles.bold,
        grow && styles.grow,
        style,
      ]}
      {...textProps}
    />
  );
}

interface HeadingProps extends CommonTextProps {
  size?: keyof typeof HEADING_SIZES;
  /** The depth in the screen's outline. Screen renders level 1 unless it has a `hero` or no header. */
  level?: 1 | 2 | 3;
}

export function Heading({
  size = 'small',
  level = 2,
  style,
  ...textProps
}: HeadingProps): ReactNode {
  const fontFamily = use(HeadingFontContext);
  return (
    <Text
      role="heading"
      aria-level={level}
      style={[{ fontFamily }, HEADING_SIZES[size], style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  bold: { fontWeight: '600' },
  grow: { flex: 1 },
});
