// Imported first, because the mock factories use `jest` while the other imports load.
import { expect, jest, test } from '@jest/globals';
import { saveFile, shareLink } from '@chef-hire/kit/device/files';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: jest.fn(),
  })),
}));

test('a file is written to the cache and handed to the share sheet', async () => {
  await saveFile({ name: 'visit.ics', mimeType: 'text/calendar', content: 'BEGIN:VCALENDAR' });

  expect(jest.mocked(File).mock.results[0].value.write).toHaveBeenCalledWith('BEGIN:VCALENDAR');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/visit.ics',
    expect.objectContaining({ mimeType: 'text/calendar' }),
  );
});

test('a link is shared in the field that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const url = 'https://server.invalid/chefs/1';

  await shareLink({ title: 'Test Kitchen', url });

  const field = Platform.OS === 'ios' ? 'url' : 'message';
  expect(share).toHaveBeenCalledWith({ title: 'Test Kitchen', [field]: url });
});
