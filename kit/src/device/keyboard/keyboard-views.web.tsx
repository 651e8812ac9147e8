// Browsers keep the focused field in view themselves, and the native library would add 147 kB.
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { COMMON_SCROLL_VIEW_PROPS, type KeyboardAwareScrollViewProps } from './scroll-view-props';

export { Fragment as KeyboardProvider } from 'react';
export {
  ScrollView as ShrinkingScrollView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from 'react-native';

/** Focusable, so that arrow keys can scroll a screen that has no controls. */
export function KeyboardAwareScrollView({ children }: KeyboardAwareScrollViewProps): ReactNode {
  return (
    <ScrollView tabIndex={0} {...COMMON_SCROLL_VIEW_PROPS}>
      {children}
    </ScrollView>
  );
}
