import type { ScrollViewProps } from 'react-native';

export interface KeyboardAwareScrollViewProps extends Pick<
  ScrollViewProps,
  'children' | 'refreshControl'
> {
  /** The height of the KeyboardStickyView that the focused field must also clear. */
  footerHeight: number;
}

export const COMMON_SCROLL_VIEW_PROPS = {
  // By default the first tap outside a field only closes the keyboard.
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { flexGrow: 1 },
} satisfies ScrollViewProps;
