import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import * as KeyboardController from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMMON_SCROLL_VIEW_PROPS, type KeyboardAwareScrollViewProps } from './scroll-view-props';

/** Leaves room under the caret for the field's border and its error. */
const FIELD_CLEARANCE = 56;

export function KeyboardProvider({ children }: { children: ReactNode }): ReactNode {
  return <KeyboardController.KeyboardProvider>{children}</KeyboardController.KeyboardProvider>;
}

/** Scrolls the focused field clear of the keyboard. */
export function KeyboardAwareScrollView({
  footerHeight,
  ...scrollViewProps
}: KeyboardAwareScrollViewProps): ReactNode {
  return (
    <KeyboardController.KeyboardAwareScrollView
      bottomOffset={footerHeight + FIELD_CLEARANCE}
      {...COMMON_SCROLL_VIEW_PROPS}
      {...scrollViewProps}
    />
  );
}

/** Moves up with the keyboard, from a resting position above the bottom safe area. */
export function KeyboardStickyView(props: ViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  return <KeyboardController.KeyboardStickyView offset={{ opened: insets.bottom }} {...props} />;
}

/** Shrinks its content to the space above the keyboard. */
export function KeyboardAvoidingView(props: ViewProps): ReactNode {
  return <KeyboardController.KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}
