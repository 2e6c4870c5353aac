import { Mutex } from 'async-mutex';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import alarmTone from '../../../assets/alarm.wav';
import type { AlarmPlayer } from '../../services/alarmPlayer';

async function createLoopingPlayer(): Promise<AudioPlayer> {
  // iOS lets a background app activate only an audio session that mixes with others, as ducking does.
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  const player = createAudioPlayer(alarmTone);
  player.loop = true;
  return player;
}

export function createExpoAlarmPlayer(): AlarmPlayer {
  // Keeps a stop from overtaking a start that is still setting the audio mode.
  const mutex = new Mutex();
  let player: AudioPlayer | undefined;

  async function startAlarm(): Promise<void> {
    player ??= await createLoopingPlayer();
    // On iOS the library halves the volume for an interruption, and does not always restore it.
    player.volume = 1;
    if (!player.playing) player.play();
  }

  /** On Android the library resumes an interrupted player when the interruption ends, unless it is removed. */
  function stopAlarm(): void {
    player?.pause();
    player?.remove();
    player?.release();
    player = undefined;
  }

  return {
    startAlarm: () => mutex.runExclusive(startAlarm),
    stopAlarm: () => mutex.runExclusive(stopAlarm),
  };
}
