import type { DriveSummary } from '@engine-telemetry/core/drives/driveSummary';
import type { Vehicle } from '@engine-telemetry/core/vehicles/vehicle';
import type { VehicleDetails } from '@engine-telemetry/core/vehicles/vehicleForm';

import type { SqlValue } from '../services/sqlDatabase';
import type { Database } from './database';

/** A vehicle with what only this phone knows about it. */
export interface StoredVehicle extends Vehicle {
  ownerId: string | null;
  hasOnlineCopy: boolean;
  driveCount: number;
  lastDriveAt: number | null;
  /** The name of the remembered interface, when it belongs to this vehicle. */
  interfaceName: string | null;
}

type VehicleTotals = Pick<DriveSummary, 'distanceKm' | 'maxSpeed' | 'maxBoost'>;

type NewVehicle = VehicleDetails & Pick<StoredVehicle, 'id' | 'ownerId' | 'createdAt'>;

/** An edit always increases `updated_at`, so that a slow clock cannot make it lose against the server's row. */
export interface VehicleRepository {
  /** Ordered by name. */
  listVehicles: () => Promise<StoredVehicle[]>;
  findVehicle: (vehicleId: string) => Promise<StoredVehicle | null>;
  /** The sum or maximum over the vehicle's drives. A drive with a damaged summary is left out. */
  getTotals: (vehicleId: string) => Promise<VehicleTotals>;
  /** Also assigns the interface `interfaceId`, when given, to the new vehicle. */
  createVehicle: (vehicle: NewVehicle, interfaceId?: string) => Promise<void>;
  updateVehicle: (vehicleId: string, details: VehicleDetails, editedAt: number) => Promise<void>;
  /** Leaves a tombstone. The vehicle's drives and interfaces remain, without a vehicle. */
  deleteVehicle: (vehicleId: string, deletedAt: number) => Promise<void>;
}

type VehicleRow = Omit<StoredVehicle, 'hasOnlineCopy'> & { hasOnlineCopy: number };

const VEHICLE_DRIVES_SQL = `
  FROM drives WHERE vehicle_id = vehicles.id AND drives.deleted = 0 AND state != 'recording'`;

const SELECT_VEHICLES_SQL = `
  SELECT id, owner_id AS ownerId, name, make, model, year, created_at AS createdAt, updated_at AS updatedAt,
    synced_updated_at IS NOT NULL AS hasOnlineCopy,
    (SELECT count(*) ${VEHICLE_DRIVES_SQL}) AS driveCount,
    (SELECT max(started_at) ${VEHICLE_DRIVES_SQL}) AS lastDriveAt,
    (SELECT display_name FROM interfaces WHERE vehicle_id = vehicles.id AND remembered = 1) AS interfaceName
  FROM vehicles WHERE deleted = 0`;

export function createVehicleRepository(database: Database): VehicleRepository {
  async function selectVehicles(clauses: string, parameters: SqlValue[] = []): Promise<StoredVehicle[]> {
    const rows = await database.selectRows<VehicleRow>(`${SELECT_VEHICLES_SQL} ${clauses}`, parameters);
    return rows.map((row) => ({ ...row, hasOnlineCopy: row.hasOnlineCopy === 1 }));
  }

  return {
    listVehicles: () => selectVehicles('ORDER BY name COLLATE NOCASE, created_at'),

    async findVehicle(vehicleId) {
      const [vehicle] = await selectVehicles('AND id = ?', [vehicleId]);
      return vehicle ?? null;
    },

    async getTotals(vehicleId) {
      const [totals] = await database.selectRows<VehicleTotals>(
        `SELECT sum(summary ->> 'distanceKm') AS distanceKm, max(summary ->> 'maxSpeed') AS maxSpeed,
           max(summary ->> 'maxBoost') AS maxBoost
         FROM drives WHERE vehicle_id = ? AND deleted = 0 AND json_valid(summary)`,
        [vehicleId],
      );
      return totals ?? { distanceKm: null, maxSpeed: null, maxBoost: null };
    },

    createVehicle: ({ id, ownerId, name, make, model, year, createdAt }, interfaceId) =>
      database.runTransaction(['vehicles', 'interfaces'], async (transaction) => {
        await transaction.runStatement(
          `INSERT INTO vehicles (id, owner_id, name, make, model, year, created_at, updated_at)
           VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
          [id, ownerId, name, make, model, year, createdAt, createdAt],
        );
        if (interfaceId === undefined) return;
        await transaction.runStatement('UPDATE interfaces SET vehicle_id = ? WHERE id = ?', [
          id,
          interfaceId,
        ]);
      }),

    updateVehicle: (vehicleId, { name, make, model, year }, editedAt) =>
      database.runTransaction(['vehicles'], async (transaction) => {
        const changedRowCount = await transaction.runStatement(
          `UPDATE vehicles SET name = ?, make = ?, model = ?, year = ?, updated_at = max(?, updated_at + 1)
           WHERE id = ? AND deleted = 0`,
          [name, make, model, year, editedAt, vehicleId],
        );
        if (changedRowCount === 0) throw new Error(`vehicleId ${vehicleId} does not exist`);
      }),

    deleteVehicle: (vehicleId, deletedAt) =>
      database.runTransaction(['vehicles', 'drives', 'interfaces'], async (transaction) => {
        await transaction.runStatement(
          'UPDATE vehicles SET deleted = 1, updated_at = max(?, updated_at + 1) WHERE id = ?',
          [deletedAt, vehicleId],
        );
        // The server detaches its own drives when the tombstone arrives, so these rows need no upload.
        await transaction.runStatement('UPDATE drives SET vehicle_id = NULL WHERE vehicle_id = ?', [
          vehicleId,
        ]);
        await transaction.runStatement('UPDATE interfaces SET vehicle_id = NULL WHERE vehicle_id = ?', [
          vehicleId,
        ]);
      }),
  };
}
