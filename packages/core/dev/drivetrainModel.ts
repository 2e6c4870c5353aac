/** A driver and a six-speed car. Speeds are in m/s, accelerations in m/s², and `throttle` is 0 to 1. */
import { clampValue } from '../src/format/numbers';
import type { Circuit } from './circuit';
import { applyLag, interpolateValue, type Random } from './simulationMath';

/** `parked` brakes to a stop and then blips the throttle. `road` never opens the throttle fully. */
export type DrivingMode = 'parked' | 'road' | 'track';

export const IDLE_RPM = 900;
export const REDLINE_RPM = 7_200;

const DRIVING_STYLES = {
  road: { maxThrottle: 0.45, gripFraction: 0.55, maxSpeed: 27, upshiftRpm: 3_600, downshiftRpm: 1_700 },
  track: { maxThrottle: 1, gripFraction: 1, maxSpeed: 75, upshiftRpm: REDLINE_RPM, downshiftRpm: 4_100 },
};

/** Engine RPM per m/s by gear. Gear 0 is neutral. */
const GEAR_RATIOS = [0, 450, 272, 192, 146, 118, 100];
const TOP_GEAR = GEAR_RATIOS.length - 1;
const SHIFT_SECONDS = 0.2;
const ACCELERATION_PER_KPA_AND_RATIO = 0.000_105;
const ZERO_TORQUE_PRESSURE_KPA = 35;
const TRACTION_LIMIT = 6.5;
const MAX_DECELERATION = 10;
const BLIP_SECONDS = 0.7;

interface DrivetrainState {
  distanceMetres: number;
  speed: number;
  gear: number;
  rpm: number;
  throttle: number;
  /** Above 0 while the ignition is cut for an upshift. */
  remainingShiftSeconds: number;
}

interface DrivetrainModel {
  state: Readonly<DrivetrainState>;
  advanceTime: (stepSeconds: number, mode: DrivingMode, manifoldPressureKpa: number) => void;
}

export function createDrivetrainModel(circuit: Circuit, random: Random): DrivetrainModel {
  const state = {
    distanceMetres: 0,
    speed: 0,
    gear: 0,
    rpm: IDLE_RPM,
    throttle: 0,
    remainingShiftSeconds: 0,
  };
  let lap = { index: -1, paceFraction: 1 };
  let blip = { remainingSeconds: 2, throttle: 0.55 };

  function getWheelRpm(): number {
    return state.speed * (GEAR_RATIOS[state.gear] ?? 0);
  }

  function blipThrottle(stepSeconds: number): void {
    blip.remainingSeconds -= stepSeconds;
    if (blip.remainingSeconds <= 0) {
      blip = {
        remainingSeconds: interpolateValue(2.5, 5, random()),
        throttle: interpolateValue(0.3, 0.7, random()),
      };
    }
    const pedal = blip.remainingSeconds < BLIP_SECONDS ? blip.throttle : 0;
    state.gear = 0;
    state.throttle = applyLag(state.throttle, pedal, 0.06, stepSeconds);
    state.rpm = applyLag(state.rpm, IDLE_RPM + state.throttle * 9_000, 0.5, stepSeconds);
  }

  function getTargetSpeed(mode: DrivingMode, distanceMetres: number): number {
    if (mode === 'parked') return 0;
    const { gripFraction, maxSpeed } = DRIVING_STYLES[mode];
    return Math.min(circuit.getSpeedLimit(distanceMetres) * gripFraction, maxSpeed) * lap.paceFraction;
  }

  function getAcceleration(manifoldPressureKpa: number): number {
    const drag = 0.15 + 0.000_36 * state.speed ** 2;
    if (state.remainingShiftSeconds > 0) return -drag;
    const torqueKpa = manifoldPressureKpa - ZERO_TORQUE_PRESSURE_KPA;
    const thrust = torqueKpa * (GEAR_RATIOS[state.gear] ?? 0) * ACCELERATION_PER_KPA_AND_RATIO;
    return Math.min(thrust, TRACTION_LIMIT) - drag;
  }

  function selectGear({ upshiftRpm, downshiftRpm }: typeof DRIVING_STYLES.track): void {
    if (state.gear === 0) {
      state.gear = 1;
    } else if (getWheelRpm() > upshiftRpm && state.gear < TOP_GEAR) {
      state.gear += 1;
      state.remainingShiftSeconds = SHIFT_SECONDS;
    } else if (getWheelRpm() < downshiftRpm && state.gear > 2) {
      state.gear -= 1;
    }
  }

  function driveCar(stepSeconds: number, mode: DrivingMode, manifoldPressureKpa: number): void {
    const style = DRIVING_STYLES[mode === 'road' ? 'road' : 'track'];
    state.distanceMetres += state.speed * stepSeconds;
    const lapIndex = Math.floor(state.distanceMetres / circuit.lengthMetres);
    if (lapIndex !== lap.index) lap = { index: lapIndex, paceFraction: interpolateValue(0.9, 1, random()) };

    const speedMargin = getTargetSpeed(mode, state.distanceMetres + state.speed * 0.3) - state.speed;
    const pedal = clampValue(speedMargin / 2.5, 0, style.maxThrottle);
    state.throttle = applyLag(state.throttle, pedal, 0.06, stepSeconds);

    const unbrakedSpeed = state.speed + getAcceleration(manifoldPressureKpa) * stepSeconds;
    const brakedSpeed = Math.max(
      getTargetSpeed(mode, state.distanceMetres),
      state.speed - MAX_DECELERATION * stepSeconds,
    );
    state.speed = clampValue(unbrakedSpeed, 0, brakedSpeed);

    selectGear(style);
    const clutchSlipRpm = IDLE_RPM + (state.gear === 1 ? state.throttle * 2_800 : 0);
    state.rpm = applyLag(state.rpm, Math.max(getWheelRpm(), clutchSlipRpm), 0.04, stepSeconds);
  }

  return {
    state,
    advanceTime(stepSeconds, mode, manifoldPressureKpa) {
      state.remainingShiftSeconds = Math.max(state.remainingShiftSeconds - stepSeconds, 0);
      if (mode === 'parked' && state.speed === 0) blipThrottle(stepSeconds);
      else driveCar(stepSeconds, mode, manifoldPressureKpa);
    },
  };
}
