import { useConfirm } from '@chef-hire/kit/ui';
import { expect, jest, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { Alert } from 'react-native';

const showAlert = jest.spyOn(Alert, 'alert');

function openDialog() {
  const { result, unmount } = renderHook(useConfirm);
  const answer = result.current({ title: 'Replace cart?', confirmLabel: 'Replace' });
  const [, , buttons, options] = showAlert.mock.calls[0];
  const pressButton = (label: string) => buttons?.find(({ text }) => text === label)?.onPress?.();
  return { answer, pressButton, dismiss: options?.onDismiss, unmount };
}

test.each([
  ['Replace', true],
  ['Cancel', false],
])('the button %s answers %s', async (label, expected) => {
  const dialog = openDialog();
  dialog.pressButton(label);
  expect(await dialog.answer).toBe(expected);
});

test("Android's Back answers false", async () => {
  const dialog = openDialog();
  dialog.dismiss?.();
  expect(await dialog.answer).toBe(false);
});

test('a confirmation is ignored once its screen has closed', async () => {
  const dialog = openDialog();
  dialog.unmount();
  dialog.pressButton('Replace');
  expect(await dialog.answer).toBe(false);
});
