import { SECOND_MS } from '@chef-hire/core/common/durations';
import { expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { playChime } from '../../partner/src/features/alerts/chime';
import { seed, startApp, waitForText } from './support/app-test';

// The mock returns the same player to every caller.
const player = jest.mocked(createAudioPlayer());

test('the sound plays on a silenced phone', async () => {
  await playChime();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('the sound is rewound each time, because a finished player stays at its end', async () => {
  await playChime();
  await playChime();

  expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
});

test('an unanswered request keeps sounding on any tab', async () => {
  startApp('partner', seed.chef, '/account');
  await waitFor(() => expect(player.play).toHaveBeenCalled());
  await waitForText(seed.chef.contact);
  player.play.mockClear();

  await jest.advanceTimersByTimeAsync(8 * SECOND_MS);

  expect(player.play).toHaveBeenCalled();
});

test('work that needs no answer makes no sound', async () => {
  startApp('partner', seed.courier, '/deliveries');
  await waitForText('1500 N Damen Ave');

  expect(player.play).not.toHaveBeenCalled();
});
