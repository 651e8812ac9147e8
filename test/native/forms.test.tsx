import { ApiError } from '@chef-hire/kit/data';
import { FormNumberField, SubmitButton, useAppForm } from '@chef-hire/kit/forms';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as z from 'zod';

const schema = z.object({ radius: z.number('Enter a number.') });
const onSubmit = jest.fn<(values: object) => Promise<void>>();

function RadiusForm() {
  const form = useAppForm({ schema, defaultValues: { radius: 5 }, onSubmit });
  return (
    <>
      <FormNumberField control={form.control} name="radius" label="Radius" />
      <SubmitButton form={form} label="Save" />
    </>
  );
}

async function submitText(text: string, pressCount = 1) {
  render(<RadiusForm />);
  fireEvent.changeText(screen.getByLabelText('Radius'), text);
  await act(async () => {
    for (let index = 0; index < pressCount; index++) {
      fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    }
  });
}

function rejectSubmission(fields: Record<string, string>) {
  onSubmit.mockRejectedValueOnce(
    new ApiError(400, { code: 'invalid_input', message: 'Not saved.', fields }),
  );
}

beforeEach(() => onlineManager.setOnline(true));

test.each(['2.5', '2,5', ' 2.50 '])('"%s" is submitted as 2.5', async (text) => {
  await submitText(text);

  expect(onSubmit).toHaveBeenCalledWith({ radius: 2.5 });
});

test.each(['', 'far', '1,000'])('"%s" is refused and stays in the field', async (text) => {
  await submitText(text);

  expect(screen.getByLabelText('Radius').props).toMatchObject({
    value: text,
    accessibilityHint: 'Enter a number.',
  });
});

test('a double tap submits once', async () => {
  await submitText('3', 2);

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test("the server's error for a field is attached to that field", async () => {
  rejectSubmission({ radius: 'Use at most 25.' });

  await submitText('30');

  expect(screen.getByLabelText('Radius').props.accessibilityHint).toBe('Use at most 25.');
});

test("the server's error for a field that the form lacks is still shown", async () => {
  rejectSubmission({ chefId: 'Not saved.' });

  await submitText('3');

  expect(screen.queryByText('Not saved.')).not.toBeNull();
});

test('the submit button is blocked offline and says why', async () => {
  onlineManager.setOnline(false);

  await submitText('3');

  expect(onSubmit).not.toHaveBeenCalled();
  expect(screen.queryByText("You're offline. Reconnect to continue.")).not.toBeNull();
});
