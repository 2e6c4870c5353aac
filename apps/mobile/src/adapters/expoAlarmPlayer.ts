import { Mutex } from 'async-mutex';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import alarmTone from '../../assets/alarm.wav';
import type { AlarmPlayer } from '../services/alarmPlayer';

export function createExpoAlarmPlayer(): AlarmPlayer {
  // Keeps a stop from overtaking a start that is still setting the audio mode.
  const mutex = new Mutex();
  let player: AudioPlayer | undefined;

  return {
    startAlarm: () =>
      mutex.runExclusive(async () => {
        // iOS lets a background app activate only an audio session that mixes with others, as ducking does.
        await setAudioModeAsync({
          playsInSilentMode: true,
          shouldPlayInBackground: true,
          interruptionMode: 'duckOthers',
        });
        player ??= createAudioPlayer(alarmTone);
        player.loop = true;
        player.play();
      }),
    stopAlarm: () => mutex.runExclusive(() => player?.pause()),
  };
}
