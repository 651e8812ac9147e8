import { useRef, type ReactNode } from 'react';
import { ScrollView, TextInput, View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import * as KeyboardController from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMMON_SCROLL_VIEW_PROPS, type KeyboardAwareScrollViewProps } from './scroll-view-props';

/** Leaves room under the caret for the field's border and its error. */
const FIELD_CLEARANCE = 56;

export { KeyboardProvider } from 'react-native-keyboard-controller';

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

/** For use in a KeyboardAvoidingView. iOS does not keep the focused field in view when that shrinks. */
export function ShrinkingScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // React Native's type omits the null that it returns while no field has the focus.
    const field = TextInput.State.currentlyFocusedInput() as TextInput | null;
    if (!field || !contentRef.current) return;

    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const hiddenHeight = top + height + FIELD_CLEARANCE - layout.height;
      if (hiddenHeight > 0) scrollViewRef.current?.scrollTo({ y: hiddenHeight, animated: false });
    });
  }

  return (
    <ScrollView ref={scrollViewRef} onLayout={revealFocusedField} {...COMMON_SCROLL_VIEW_PROPS}>
      <View ref={contentRef}>{children}</View>
    </ScrollView>
  );
}
