import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import chimeAsset from '../../../assets/new-request.wav';

let player: AudioPlayer | undefined;

/** Sounds even on a silenced phone, because a missed request is declined. */
export async function playChime(): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  player ??= createAudioPlayer(chimeAsset);
  await player.seekTo(0);
  player.play();
}

/** Only browsers block sound. */
export function useIsSoundBlocked(): boolean {
  return false;
}
