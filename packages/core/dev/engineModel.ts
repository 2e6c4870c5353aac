/** A seeded model of a turbocharged car that produces every wire channel. Healthy, it raises no alert. */
import seedrandom from 'seedrandom';

import type { GpsPosition } from '../src/drives/chunkBuilder';
import { clampValue } from '../src/format/numbers';
import { FAULT_NAMES } from '../src/telemetry/faultFlags';
import type { WireKey } from '../src/telemetry/wireChannels';
import { createCircuit } from './circuit';
import { createDrivetrainModel, type DrivingMode, IDLE_RPM, REDLINE_RPM } from './drivetrainModel';
import { addNoise, applyLag, interpolateValue } from './simulationMath';
import { createThermalModel, type ThermalOptions } from './thermalModel';

const BAROMETRIC_PRESSURE_KPA = 100;
const CLOSED_THROTTLE_PRESSURE_KPA = 32;
const FULL_LOAD_PRESSURE_KPA = 240;
const STOICHIOMETRIC_AFR = 14.7;
const OIL_RELIEF_PRESSURE_BAR = 5.7;
const STARVED_OIL_PRESSURE_FRACTION = 0.2;
const KNOCK_FAULT_FLAG = 1 << FAULT_NAMES.indexOf('Knock');

export interface EngineConditions {
  mode: DrivingMode;
  isOverheating: boolean;
  hasLowOilPressure: boolean;
  isKnocking: boolean;
}

export type EngineValues = Record<WireKey, number>;

export interface EngineModel {
  /** `stepMs` must be at most 100, or gear changes and braking points are missed. */
  advanceTime: (stepMs: number, conditions: EngineConditions) => EngineValues;
  getGpsReading: () => GpsPosition & { speedKmh: number };
}

/** `seed` is an integer. It selects the circuit, the boost target, the pace of each lap and the sensor noise. */
export function createEngineModel({
  seed,
  ...thermalOptions
}: { seed: number } & ThermalOptions): EngineModel {
  const random = seedrandom.alea(String(seed));
  const circuit = createCircuit(seed - 1);
  const drivetrain = createDrivetrainModel(circuit, random);
  const thermalModel = createThermalModel(thermalOptions);
  const boostTargetKpa = interpolateValue(115, 140, random());
  let boostKpa = 0;
  let manifoldPressure = CLOSED_THROTTLE_PRESSURE_KPA;
  let lambdaTarget = 1;
  let lambda = 1;

  function advanceAirAndFuel(stepSeconds: number): void {
    const { rpm, throttle, remainingShiftSeconds } = drivetrain.state;
    const exhaustFlowFraction = remainingShiftSeconds > 0 ? 0.3 : clampValue((rpm - 1_800) / 2_200, 0, 1);
    const highRpmTaperKpa = Math.max(rpm - 6_000, 0) * 0.006;
    const availableKpa = (boostTargetKpa - highRpmTaperKpa) * exhaustFlowFraction * throttle ** 2;
    boostKpa = applyLag(boostKpa, availableKpa, availableKpa > boostKpa ? 0.4 : 0.15, stepSeconds);

    const openFraction = Math.min(throttle * 2.2, 1);
    const throttledKpa = interpolateValue(
      CLOSED_THROTTLE_PRESSURE_KPA,
      BAROMETRIC_PRESSURE_KPA,
      openFraction,
    );
    manifoldPressure = applyLag(manifoldPressure, throttledKpa + boostKpa, 0.05, stepSeconds);

    lambdaTarget = interpolateValue(1, 0.79, clampValue((manifoldPressure - 75) / 100, 0, 1));
    lambda = applyLag(lambda, addNoise(lambdaTarget, 0.012, random), 0.06, stepSeconds);
  }

  function getLoad(): number {
    return (manifoldPressure / FULL_LOAD_PRESSURE_KPA) * (drivetrain.state.rpm / REDLINE_RPM);
  }

  function readSensors({ hasLowOilPressure, isKnocking }: EngineConditions): EngineValues {
    const { rpm, throttle, speed, gear } = drivetrain.state;
    const { oilTemp, coolantTemp, iat, egt } = thermalModel.getTemperatures();
    const load = getLoad();
    const viscosityFactor = 1 + (100 - oilTemp) * 0.006;
    const oilPress = Math.min((1 + rpm * 0.000_72) * viscosityFactor, OIL_RELIEF_PRESSURE_BAR);
    const ignitionAngle = 15 + Math.sqrt(Math.max(rpm - IDLE_RPM, 0)) * 0.3 - manifoldPressure * 0.095;
    return {
      rpm: addNoise(rpm, 12, random),
      tps: throttle * 100,
      speed: speed * 3.6,
      gear,
      manifoldPressure: addNoise(manifoldPressure, 0.5 + 1.5 * load, random),
      barometricPressure: BAROMETRIC_PRESSURE_KPA,
      oilTemp,
      coolantTemp,
      iat,
      egt,
      oilPress: addNoise(oilPress * (hasLowOilPressure ? STARVED_OIL_PRESSURE_FRACTION : 1), 0.05, random),
      fuelPressure: addNoise(3 + (manifoldPressure - BAROMETRIC_PRESSURE_KPA) / 100, 0.03, random),
      battery: addNoise(Math.min(13.5 + rpm * 0.000_2, 14), 0.03, random),
      lambdaTarget,
      lambda,
      afr: lambda * STOICHIOMETRIC_AFR,
      ignitionAngle: ignitionAngle - (isKnocking ? 4 : 0),
      knockLevel: addNoise(0.15 + load * 0.7 + (isKnocking ? 2.4 : 0), 0.02 + 0.1 * load, random),
      injectorDuty: (68 * load) / lambda,
      ethanolContent: 10,
      faultFlags: isKnocking ? KNOCK_FAULT_FLAG : 0,
    };
  }

  return {
    advanceTime(stepMs, conditions) {
      const stepSeconds = stepMs / 1_000;
      drivetrain.advanceTime(stepSeconds, conditions.mode, manifoldPressure);
      advanceAirAndFuel(stepSeconds);
      thermalModel.advanceTime(stepSeconds, getLoad(), conditions.isOverheating);
      return readSensors(conditions);
    },
    getGpsReading: () => ({
      ...circuit.getCoordinate(drivetrain.state.distanceMetres),
      accuracyMetres: 4,
      speedKmh: drivetrain.state.speed * 3.6,
    }),
  };
}
