import type { Clock } from '../src/services/clock';
import { createFakeAlarmPlayer, type FakeAlarmPlayer } from './fakes/fakeAlarmPlayer';
import { createFakeNotifier, type FakeNotifier } from './fakes/fakeNotifier';

/** The stand-ins that the dev entry point, the tests and the replay command share. */
export interface SimulatedServices {
  alarmPlayer: FakeAlarmPlayer;
  notifier: FakeNotifier;
}

export function createSimulatedServices(hardwareClock: Clock): SimulatedServices {
  return {
    alarmPlayer: createFakeAlarmPlayer(),
    notifier: createFakeNotifier(),
  };
}
