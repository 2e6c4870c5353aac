import type { InterfaceRepository } from '../../database/interfaceRepository';
import type { Services } from '../../services/services';
import type { Connection } from '../connection/connection';
import type { Preferences } from '../preferences/preferences';
import type { LiveTelemetry } from '../telemetry/liveTelemetry';

/** A car without an oil pressure sensor sends 0, so the sensor counts only once it has exceeded the threshold. */
export interface OilPressureSensor {
  detectSensor: (timeMs: number) => boolean;
}

interface Dependencies extends Pick<Services, 'reportError'> {
  connection: Pick<Connection, 'store'>;
  interfaceRepository: InterfaceRepository;
  preferences: Preferences;
  telemetry: LiveTelemetry;
}

export function createOilPressureSensor({
  connection,
  interfaceRepository,
  preferences,
  telemetry,
  reportError,
}: Dependencies): OilPressureSensor {
  // Covers the time until the write commits, and a write that fails.
  const detectedInterfaceIds = new Set<string>();

  return {
    detectSensor(timeMs) {
      const { rememberedInterface } = connection.store.getState();
      if (rememberedInterface === null) return false;
      const { id, hasReportedOilPressure } = rememberedInterface;
      if (hasReportedOilPressure || detectedInterfaceIds.has(id)) return true;

      const { threshold } = preferences.store.getState().alertSettings.rules.oilPress;
      if ((telemetry.getValue('oilPress', timeMs) ?? 0) <= threshold) return false;
      detectedInterfaceIds.add(id);
      interfaceRepository
        .markOilPressureReported(id)
        .catch((error: unknown) => reportError('markOilPressureReported', error));
      return true;
    },
  };
}
