/** Runs the engine model in real time, and feeds its frames and GPS fixes to the fake hardware. */
import {
  createEngineModel,
  type EngineConditions,
  type EngineValues,
} from '@engine-telemetry/core/dev/engineModel';
import { encodeFrames, type WireValues } from '@engine-telemetry/core/dev/frameEncoder';
import { OIL_PRESSURE_DROP_DURATION_MS } from '@engine-telemetry/core/dev/generateDrive';
import { WIRE_CHANNELS, type WireKey } from '@engine-telemetry/core/telemetry/wireChannels';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '../../src/services/clock';
import type { FakeBluetoothAdapter } from '../fakes/fakeBluetoothAdapter';
import type { FakeLocationProvider } from '../fakes/fakeLocationProvider';
import { JSON_LOGGER, SERIAL_LOGGER } from '../fakes/fakePeripherals';
import { encodeJsonFrame } from '../jsonProfile';
import { createNotificationStream } from './notificationStream';

/** 21 frames per cycle give 382 frames/s, just below the 384 that the ECU's serial line carries. */
const CYCLE_INTERVAL_MS = 55;
const FIX_INTERVAL_MS = 1_000;

/** A number replaces the model's value, and null stops the channel's frames. */
export type ChannelOverrides = Partial<Record<WireKey, number | null>>;

const ENGINE_OFF_VALUES: WireValues = {
  rpm: 0,
  speed: 0,
  gear: 0,
  tps: 0,
  manifoldPressure: 100,
  oilPress: 0,
  injectorDuty: 0,
  battery: 12.4,
};

export interface SimulatorState extends EngineConditions {
  isEngineRunning: boolean;
  isSendingFrames: boolean;
  hasGpsSignal: boolean;
  channelOverrides: ChannelOverrides;
}

export interface EcuSimulator {
  /** A change through `setState` applies from the next cycle. */
  store: StoreApi<SimulatorState>;
  /** Nothing is emitted before this call. */
  startSimulation: () => void;
  /** Adds to the current `channelOverrides`. */
  overrideChannels: (overrides: ChannelOverrides) => void;
  /** Lasts 300 ms: long enough for a highlight, and too short for an alert. */
  dropOilPressure: () => void;
}

interface Dependencies {
  bluetoothAdapter: FakeBluetoothAdapter;
  hardwareClock: Clock;
  locationProvider: FakeLocationProvider;
}

function getWireValues(
  engineValues: EngineValues,
  { isEngineRunning, channelOverrides }: SimulatorState,
): WireValues {
  const values = { ...engineValues, ...(isEngineRunning ? {} : ENGINE_OFF_VALUES), ...channelOverrides };
  const wireValues: WireValues = {};
  for (const { key } of WIRE_CHANNELS) wireValues[key] = values[key] ?? undefined;
  return wireValues;
}

export function createEcuSimulator({
  bluetoothAdapter,
  hardwareClock,
  locationProvider,
}: Dependencies): EcuSimulator {
  const store = createStore<SimulatorState>(() => ({
    mode: 'parked',
    isOverheating: false,
    hasLowOilPressure: false,
    isKnocking: false,
    isEngineRunning: true,
    isSendingFrames: true,
    hasGpsSignal: true,
    channelOverrides: {},
  }));
  const writeSerialBytes = createNotificationStream((bytes) =>
    bluetoothAdapter.emitNotification(SERIAL_LOGGER.id, bytes),
  );

  function emitFrames(values: WireValues): void {
    if (bluetoothAdapter.isSubscribed(SERIAL_LOGGER.id)) writeSerialBytes(encodeFrames(values));
    if (bluetoothAdapter.isSubscribed(JSON_LOGGER.id)) {
      bluetoothAdapter.emitNotification(JSON_LOGGER.id, encodeJsonFrame(values));
    }
  }

  function startSimulation(): void {
    const engineModel = createEngineModel({ seed: 1, overheatTimeConstantSeconds: 5 });

    hardwareClock.startInterval(() => {
      const state = store.getState();
      const mode = state.isEngineRunning ? state.mode : 'parked';
      const engineValues = engineModel.advanceTime(CYCLE_INTERVAL_MS, { ...state, mode });
      if (state.isSendingFrames) emitFrames(getWireValues(engineValues, state));
    }, CYCLE_INTERVAL_MS);

    hardwareClock.startInterval(() => {
      if (!store.getState().hasGpsSignal) return;
      locationProvider.emitFix({ ...engineModel.getGpsReading(), measuredAt: hardwareClock.getEpochMs() });
    }, FIX_INTERVAL_MS);
  }

  return {
    store,
    startSimulation,
    overrideChannels(overrides) {
      store.setState(({ channelOverrides }) => ({ channelOverrides: { ...channelOverrides, ...overrides } }));
    },
    dropOilPressure() {
      store.setState({ hasLowOilPressure: true });
      hardwareClock.startTimeout(
        () => store.setState({ hasLowOilPressure: false }),
        OIL_PRESSURE_DROP_DURATION_MS,
      );
    },
  };
}
