/** Supervises a link whenever an interface is remembered and Bluetooth is ready. It needs no mounted screen. */
import { DEFAULT_FIRMWARE_SCALES } from '@engine-telemetry/core/telemetry/wireChannels';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '../../database/database';
import type { InterfaceIdentity, InterfaceRepository } from '../../database/interfaceRepository';
import type { BluetoothAvailability } from '../../services/bluetoothAdapter';
import type { Services } from '../../services/services';
import type { Preferences } from '../preferences/preferences';
import type { LiveTelemetry } from '../telemetry/liveTelemetry';
import { createConnectionDiagnostics, type ConnectionDiagnostics } from './connectionDiagnostics';
import { IDLE_LINK_STATE, isBluetoothReady, type ConnectionState, type LinkState } from './connectionState';
import { superviseLink } from './linkSupervisor';
import type { LinkServices } from './peripheralLink';
import { createScanner, type Scanner } from './scanner';
import { verifyInterface } from './verifyInterface';

export interface Connection {
  store: StoreApi<ConnectionState>;
  diagnostics: ConnectionDiagnostics;
  scanner: Scanner;
  requestPermission: () => void;
  requestAdapterOn: () => void;
  /** Remembers a compatible interface. When it rejects, the previous interface is still remembered and linked. */
  pairInterface: (identity: InterfaceIdentity, signal?: AbortSignal) => Promise<void>;
}

interface Dependencies extends LinkServices, Pick<Services, 'appLifecycle'> {
  database: Database;
  interfaceRepository: InterfaceRepository;
  preferences: Preferences;
  telemetry: LiveTelemetry;
}

export async function createConnection(dependencies: Dependencies): Promise<Connection> {
  const { appLifecycle, bluetoothAdapter, clock, reportError } = dependencies;
  const { database, interfaceRepository, preferences, telemetry } = dependencies;
  const diagnostics = createConnectionDiagnostics(clock);
  const store = createStore<ConnectionState>(() => ({
    ...IDLE_LINK_STATE,
    adapterState: 'unknown',
    permission: 'undetermined',
    rememberedInterface: null,
  }));
  let supervisor: { peripheralId: string; stopSupervising: () => void } | undefined;

  function reportRejection(operation: string, promise: Promise<void>): void {
    promise.catch((error: unknown) => reportError(operation, error));
  }

  function applyLinkState(peripheralId: string, linkState: LinkState): void {
    const wasLive = store.getState().status === 'live';
    store.setState(linkState);
    if (wasLive !== (linkState.status === 'live')) {
      reportRejection('markConnected', interfaceRepository.markConnected(peripheralId, clock.getEpochMs()));
    }
  }

  function updateSupervisor(): void {
    const state = store.getState();
    const peripheralId = isBluetoothReady(state) ? state.rememberedInterface?.id : undefined;
    if (peripheralId === supervisor?.peripheralId) return;

    supervisor?.stopSupervising();
    supervisor = undefined;
    if (peripheralId === undefined) return;
    const stopSupervising = superviseLink(
      {
        ...dependencies,
        diagnostics,
        getScales: () => store.getState().rememberedInterface?.scales ?? DEFAULT_FIRMWARE_SCALES,
        onStateChange: (linkState) => applyLinkState(peripheralId, linkState),
      },
      peripheralId,
    );
    supervisor = { peripheralId, stopSupervising };
  }

  function applyAvailability(availability: BluetoothAvailability): void {
    store.setState(availability);
    updateSupervisor();
  }

  /** The first call shows the iOS permission prompt, which must follow the safety notice. */
  function refreshAvailability(): void {
    if (!preferences.store.getState().safetyAcknowledged) return;
    reportRejection('readBluetoothAvailability', bluetoothAdapter.readAvailability().then(applyAvailability));
  }

  async function loadRememberedInterface(): Promise<void> {
    const rememberedInterface = await interfaceRepository.findRememberedInterface();
    if (rememberedInterface?.id !== store.getState().rememberedInterface?.id) {
      telemetry.clearReadings();
      diagnostics.clearInterfaceData();
    }
    store.setState({ rememberedInterface });
    updateSupervisor();
  }

  async function pairInterface(identity: InterfaceIdentity, signal?: AbortSignal): Promise<void> {
    if (identity.id === store.getState().rememberedInterface?.id) return;
    try {
      await verifyInterface(dependencies, identity.id, signal);
      await interfaceRepository.rememberInterface(identity, clock.getEpochMs());
    } catch (error) {
      if (!signal?.aborted) diagnostics.recordError(error);
      reportRejection('disconnectPeripheral', bluetoothAdapter.disconnectPeripheral(identity.id));
      throw error;
    }
    await loadRememberedInterface();
  }

  await loadRememberedInterface();
  database.subscribeToChanges(({ changedTables }) => {
    if (changedTables.includes('interfaces') || changedTables.includes('vehicles')) {
      reportRejection('loadRememberedInterface', loadRememberedInterface());
    }
  });
  bluetoothAdapter.subscribeToAvailability(applyAvailability);
  preferences.store.subscribe((values, previousValues) => {
    if (values.safetyAcknowledged !== previousValues.safetyAcknowledged) refreshAvailability();
  });
  // Android emits no event for a permission that is granted in the system settings.
  appLifecycle.subscribeToForeground((isInForeground) => {
    if (isInForeground) refreshAvailability();
  });
  refreshAvailability();

  return {
    store,
    diagnostics,
    scanner: createScanner({ ...dependencies, onError: diagnostics.recordError }),
    requestPermission: () =>
      reportRejection('requestBluetoothPermission', bluetoothAdapter.requestPermission()),
    requestAdapterOn: () => reportRejection('requestAdapterOn', bluetoothAdapter.requestAdapterOn()),
    pairInterface,
  };
}
