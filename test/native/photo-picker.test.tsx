// Imported first, because the mock factories use `jest` while the other imports load.
import { beforeEach, expect, jest, test } from '@jest/globals';
import { queryClient } from '@chef-hire/kit/data';
import { PhotoPicker } from '@chef-hire/kit/photos';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => new Blob(['jpeg'])) }));

const picker = jest.mocked(ImagePicker);
const resizeImage = jest.fn();
const fetchMock = jest.fn<typeof fetch>();

function createPickerResult(...sizes: [width: number, height: number][]) {
  const assets = sizes.map(([width, height]) => ({ uri: 'file:///original.heic', width, height }));
  return { canceled: false as const, assets };
}

/** Resolves once picking and uploading have ended. Returns the `onChange` mock. */
async function pressSourceButton(name: RegExp) {
  const onChange = jest.fn();
  const onUploadingChange = jest.fn();
  render(
    <QueryClientProvider client={queryClient}>
      <PhotoPicker
        label="Photos"
        value={['saved']}
        maxCount={3}
        onChange={onChange}
        onUploadingChange={onUploadingChange}
      />
    </QueryClientProvider>,
  );
  fireEvent.press(screen.getByRole('button', { name }));
  await waitFor(() => expect(onUploadingChange).toHaveBeenLastCalledWith(false));
  await screen.findByRole('button', { name, busy: false });
  return onChange;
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
});

test('the resized file of a library photo is uploaded and added', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(createPickerResult([4032, 3024]));

  const onChange = await pressSourceButton(/Add photo/);

  expect(File).toHaveBeenCalledWith('file:///resized.jpg');
  expect(onChange).toHaveBeenLastCalledWith(['saved', 'uploaded']);
});

test('only a photo over 1,600 pixels is resized, along its longest edge', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(createPickerResult([1600, 1200], [1200, 1601]));

  await pressSourceButton(/Add photo/);

  expect(resizeImage.mock.calls).toEqual([[{ height: 1600 }]]);
});

test('photos beyond the limit are not uploaded', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(createPickerResult([9, 9], [9, 9], [9, 9]));

  await pressSourceButton(/Add photo/);

  expect(fetchMock).toHaveBeenCalledTimes(2);
});

test('cancelling the picker changes nothing', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pressSourceButton(/Add photo/)).not.toHaveBeenCalled();
});

test('a photo is taken once the camera is allowed', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue(createPickerResult([4032, 3024]));

  expect(await pressSourceButton(/Take photo/)).toHaveBeenLastCalledWith(['saved', 'uploaded']);
});

test('a denied camera permission leads to Settings', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await pressSourceButton(/Take photo/);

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

  const onChange = await pressSourceButton(/Add photo/);

  expect(await screen.findByText(refusal.message)).toBeTruthy();
  expect(onChange).toHaveBeenLastCalledWith(['saved', 'first']);
});
