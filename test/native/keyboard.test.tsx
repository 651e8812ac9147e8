import { Button, List, Screen, Sheet, TextField } from '@chef-hire/kit/ui';
import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { renderAsScreen } from './support/render-routes';

// The library's own mock renders plain views, which a test cannot tell apart.
jest.mock('react-native-keyboard-controller', () => ({
  KeyboardAvoidingView: 'KeyboardAvoidingView',
  KeyboardAwareScrollView: 'KeyboardAwareScrollView',
  KeyboardStickyView: 'KeyboardStickyView',
}));

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const field = <TextField label="Note" />;
const footer = <Button label="Send" onPress={jest.fn()} />;

function renderForm({ isScrollable = true } = {}) {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <Screen title="Review" footer={footer} isScrollable={isScrollable}>
        {field}
      </Screen>
    </SafeAreaInsetsContext>,
  );
}

function renderSheet() {
  renderAsScreen(
    <Sheet title="Add a note" isOpen onClose={jest.fn()} footer={footer}>
      {field}
    </Sheet>,
  );
}

test("a form's main action moves up with the keyboard", () => {
  renderForm();

  const stickyView = screen.UNSAFE_getByType(KeyboardStickyView);

  expect(within(stickyView).queryByRole('button', { name: 'Send' })).not.toBeNull();
});

test('the home indicator leaves no gap between the main action and the keyboard', () => {
  renderForm();

  expect(screen.UNSAFE_getByType(KeyboardStickyView).props.offset).toEqual({
    opened: INSETS.bottom,
  });
});

test("the focused field scrolls clear of the main action's measured height", () => {
  renderForm();

  fireEvent(screen.UNSAFE_getByType(KeyboardStickyView), 'layout', {
    nativeEvent: { layout: { height: 140 } },
  });

  expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset).toBeGreaterThan(140);
});

test('the keyboard does not consume the first tap in a form', () => {
  renderForm();

  expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.keyboardShouldPersistTaps).toBe(
    'handled',
  );
});

test('the keyboard does not consume the first tap in a list', () => {
  renderAsScreen(<List header={field} items={[]} getKey={String} renderItem={() => null} />);

  expect(screen.UNSAFE_getByType(ScrollView).props.keyboardShouldPersistTaps).toBe('handled');
});

test('a screen that does not scroll shrinks above the keyboard', () => {
  renderForm({ isScrollable: false });

  const avoidingView = screen.UNSAFE_getByType(KeyboardAvoidingView);

  expect(within(avoidingView).queryByRole('button', { name: 'Send' })).not.toBeNull();
});

test('a sheet shrinks above the keyboard', () => {
  renderSheet();

  const avoidingView = screen.UNSAFE_getByType(KeyboardAvoidingView);

  expect(within(avoidingView).queryByLabelText('Note')).not.toBeNull();
});

test.each([
  { viewportHeight: 600, expectedCount: 0 },
  { viewportHeight: 260, expectedCount: 1 },
])(
  'a sheet of height $viewportHeight scrolls $expectedCount times to a focused field at 400',
  ({ viewportHeight, expectedCount }) => {
    renderSheet();
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
      measureLayout: (_ancestor, onMeasured) => onMeasured(0, 400, 358, 46),
    });
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });

    expect(scrollView.instance.scrollTo).toHaveBeenCalledTimes(expectedCount);
  },
);
