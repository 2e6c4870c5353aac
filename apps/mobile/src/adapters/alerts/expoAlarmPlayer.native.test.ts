import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createExpoAlarmPlayer } from './expoAlarmPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function mockAudioPlayer() {
  const player = {
    loop: false,
    playing: false,
    play: () => (player.playing = true),
    pause: () => (player.playing = false),
    remove: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(player);
  return player;
}

it('plays the tone in a loop', async () => {
  const player = mockAudioPlayer();

  await createExpoAlarmPlayer().startAlarm();

  expect(player).toMatchObject({ loop: true, playing: true });
});

it('plays in silent mode and in the background, over other audio', async () => {
  mockAudioPlayer();

  await createExpoAlarmPlayer().startAlarm();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
});

it('ends silent when it is stopped before the start has finished', async () => {
  const player = mockAudioPlayer();
  const alarmPlayer = createExpoAlarmPlayer();

  await Promise.all([alarmPlayer.startAlarm(), alarmPlayer.stopAlarm()]);

  expect(player.playing).toBe(false);
});

it('resumes at full volume after an interruption', async () => {
  const player = mockAudioPlayer();
  const alarmPlayer = createExpoAlarmPlayer();
  await alarmPlayer.startAlarm();
  Object.assign(player, { playing: false, volume: 0.5 });

  await alarmPlayer.startAlarm();

  expect(player).toMatchObject({ playing: true, volume: 1 });
});

it('removes a stopped player, so that the end of a phone call cannot resume it', async () => {
  const player = mockAudioPlayer();
  const alarmPlayer = createExpoAlarmPlayer();
  await alarmPlayer.startAlarm();

  await alarmPlayer.stopAlarm();

  expect(player.remove).toHaveBeenCalledTimes(1);
});

it('plays the next alarm on a new player', async () => {
  mockAudioPlayer();
  const alarmPlayer = createExpoAlarmPlayer();
  await alarmPlayer.startAlarm();
  await alarmPlayer.stopAlarm();
  const nextPlayer = mockAudioPlayer();

  await alarmPlayer.startAlarm();

  expect(nextPlayer.playing).toBe(true);
});
