// Imported first, because the mock factories use `jest` while the other imports load.
import { beforeEach, expect, jest, test } from '@jest/globals';
import { SECOND_MS } from '@chef-hire/core/common/durations';
import { queryClient } from '@chef-hire/kit/data';
import { SubmitButton, useAppForm } from '@chef-hire/kit/forms';
import { FormPhotoListField } from '@chef-hire/kit/photos';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import * as z from 'zod';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => new Blob(['jpeg'])) }));

const picker = jest.mocked(ImagePicker);
const savePhotoIds = jest.fn();
const resizeImage = jest.fn();
const fetchMock = jest.fn<typeof fetch>();

function createPickerResult(...sizes: [width: number, height: number][]) {
  const assets = sizes.map(([width, height]) => ({ uri: 'file:///original.heic', width, height }));
  return { canceled: false as const, assets };
}

function PhotoForm() {
  const form = useAppForm({
    schema: z.object({ photoIds: z.array(z.string()) }),
    defaultValues: { photoIds: ['saved'] },
    onSubmit: ({ photoIds }) => savePhotoIds(photoIds),
  });
  return (
    <QueryClientProvider client={queryClient}>
      <FormPhotoListField form={form} name="photoIds" label="Photos" maxCount={3} />
      <SubmitButton form={form} label="Save" />
    </QueryClientProvider>
  );
}

/** Resolves once every mock that the press calls has answered. */
async function pressButton(name: RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(SECOND_MS));
}

async function submitPhotoIds() {
  await pressButton(/Save/);
  return savePhotoIds.mock.lastCall?.[0];
}

beforeEach(() => {
  globalThis.fetch = fetchMock.mockImplementation(async () => Response.json({ id: 'uploaded' }));
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({
    resize: resizeImage,
    release: jest.fn(),
    renderAsync: async () => ({
      release: jest.fn(),
      saveAsync: async () => ({ uri: 'file:///resized.jpg' }),
    }),
  });
  render(<PhotoForm />);
});

test('the resized file of a library photo is uploaded and added', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(createPickerResult([4032, 3024]));

  await pressButton(/Add photo/);

  expect(File).toHaveBeenCalledWith('file:///resized.jpg');
  expect(await submitPhotoIds()).toEqual(['saved', 'uploaded']);
});

test('only a photo over 1,600 pixels is resized, along its longest edge', async () => {
  fetchMock.mockResolvedValueOnce(Response.json({ id: 'first' }));
  picker.launchImageLibraryAsync.mockResolvedValue(createPickerResult([1600, 1200], [1200, 1601]));

  await pressButton(/Add photo/);

  expect(resizeImage.mock.calls).toEqual([[{ height: 1600 }]]);
});

test('photos beyond the limit are not uploaded', async () => {
  fetchMock.mockResolvedValueOnce(Response.json({ id: 'first' }));
  picker.launchImageLibraryAsync.mockResolvedValue(createPickerResult([9, 9], [9, 9], [9, 9]));

  await pressButton(/Add photo/);

  expect(fetchMock).toHaveBeenCalledTimes(2);
});

test('cancelling the picker changes nothing', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await pressButton(/Add photo/);
  expect(await submitPhotoIds()).toEqual(['saved']);
});

test('a photo is taken once the camera is allowed', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue(createPickerResult([4032, 3024]));

  await pressButton(/Take photo/);
  expect(await submitPhotoIds()).toEqual(['saved', 'uploaded']);
});

test('a denied camera permission leads to Settings', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await pressButton(/Take photo/);

  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(Linking.openSettings).toHaveBeenCalled();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test("a refused upload shows the server's reason and keeps the earlier photos", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(createPickerResult([9, 9], [9, 9]));
  const refusal = { code: 'unreadable_photo', message: 'Choose another photo.', fields: {} };
  fetchMock
    .mockResolvedValueOnce(Response.json({ id: 'first' }))
    .mockResolvedValueOnce(Response.json(refusal, { status: 400 }));

  await pressButton(/Add photo/);

  expect(await screen.findByText(refusal.message)).toBeTruthy();
  expect(await submitPhotoIds()).toEqual(['saved', 'first']);
});

test('the form cannot be saved while a photo is uploading', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(createPickerResult([9, 9]));
  fetchMock.mockReturnValueOnce(new Promise(() => {}));
  await pressButton(/Add photo/);

  expect(await submitPhotoIds()).toBeUndefined();
  expect(screen.queryByText('A photo is still uploading.')).not.toBeNull();
});
