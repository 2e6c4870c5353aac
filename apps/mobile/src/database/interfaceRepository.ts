import type { FirmwareScales } from '@engine-telemetry/core/telemetry/wireChannels';

import type { SqlValue } from '../services/sqlDatabase';
import type { Database } from './database';

export interface InterfaceIdentity {
  /** The Bluetooth peripheral id. */
  id: string;
  displayName: string;
}

export interface StoredInterface extends InterfaceIdentity {
  vehicleId: string | null;
  lastConnectedAt: number;
  scales: FirmwareScales;
  hasReportedOilPressure: boolean;
}

/** At most one interface is remembered. The others keep their settings for the next pairing. */
export interface InterfaceRepository {
  findRememberedInterface: () => Promise<StoredInterface | null>;
  rememberInterface: (identity: InterfaceIdentity, connectedAt: number) => Promise<void>;
  /** Also discards the settings of `interfaceId`. */
  forgetInterface: (interfaceId: string) => Promise<void>;
  assignVehicle: (interfaceId: string, vehicleId: string | null) => Promise<void>;
  setScale: (interfaceId: string, scaleKey: keyof FirmwareScales, isEnabled: boolean) => Promise<void>;
  markConnected: (interfaceId: string, connectedAt: number) => Promise<void>;
  markOilPressureReported: (interfaceId: string) => Promise<void>;
}

type InterfaceRow = Omit<StoredInterface, 'scales' | 'hasReportedOilPressure'> &
  Record<keyof FirmwareScales | 'hasReportedOilPressure', number>;

const SCALE_COLUMNS: Record<keyof FirmwareScales, string> = {
  usesAlternativeTpsScale: 'uses_alternative_tps_scale',
  usesAlternativeSpeedScale: 'uses_alternative_speed_scale',
};

// The subquery yields null for a deleted vehicle, whether it was deleted on this phone or by a sync.
const SELECT_REMEMBERED_SQL = `
  SELECT id, display_name AS displayName, last_connected_at AS lastConnectedAt,
    uses_alternative_tps_scale AS usesAlternativeTpsScale,
    uses_alternative_speed_scale AS usesAlternativeSpeedScale,
    has_reported_oil_pressure AS hasReportedOilPressure,
    (SELECT id FROM vehicles WHERE vehicles.id = interfaces.vehicle_id AND deleted = 0) AS vehicleId
  FROM interfaces WHERE remembered = 1`;

function toStoredInterface(row: InterfaceRow): StoredInterface {
  const { usesAlternativeTpsScale, usesAlternativeSpeedScale, ...fields } = row;
  return {
    ...fields,
    hasReportedOilPressure: row.hasReportedOilPressure === 1,
    scales: {
      usesAlternativeTpsScale: usesAlternativeTpsScale === 1,
      usesAlternativeSpeedScale: usesAlternativeSpeedScale === 1,
    },
  };
}

export function createInterfaceRepository(database: Database): InterfaceRepository {
  async function runStatement(sql: string, parameters: SqlValue[]): Promise<void> {
    await database.runTransaction(['interfaces'], (transaction) => transaction.runStatement(sql, parameters));
  }

  function setColumn(interfaceId: string, columnName: string, value: SqlValue): Promise<void> {
    return runStatement(`UPDATE interfaces SET ${columnName} = ? WHERE id = ?`, [value, interfaceId]);
  }

  return {
    async findRememberedInterface() {
      const [row] = await database.selectRows<InterfaceRow>(SELECT_REMEMBERED_SQL);
      return row === undefined ? null : toStoredInterface(row);
    },

    rememberInterface: ({ id, displayName }, connectedAt) =>
      database.runTransaction(['interfaces'], async (transaction) => {
        await transaction.runStatement('UPDATE interfaces SET remembered = 0');
        await transaction.runStatement(
          `INSERT INTO interfaces (id, display_name, last_connected_at, remembered) VALUES (?, ?, ?, 1)
           ON CONFLICT (id) DO UPDATE SET display_name = excluded.display_name,
             last_connected_at = excluded.last_connected_at, remembered = 1`,
          [id, displayName, connectedAt],
        );
      }),

    forgetInterface: (interfaceId) => runStatement('DELETE FROM interfaces WHERE id = ?', [interfaceId]),
    assignVehicle: (interfaceId, vehicleId) => setColumn(interfaceId, 'vehicle_id', vehicleId),
    setScale: (interfaceId, scaleKey, isEnabled) =>
      setColumn(interfaceId, SCALE_COLUMNS[scaleKey], Number(isEnabled)),
    markConnected: (interfaceId, connectedAt) => setColumn(interfaceId, 'last_connected_at', connectedAt),
    markOilPressureReported: (interfaceId) => setColumn(interfaceId, 'has_reported_oil_pressure', 1),
  };
}
