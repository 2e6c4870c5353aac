import { applyLag, interpolateValue } from './simulationMath';

const AMBIENT_TEMP_C = 16;
const OVERHEATED_OIL_TEMP_C = 127;
const OVERHEATED_COOLANT_TEMP_C = 109;

export interface ThermalOptions {
  isColdStart?: boolean;
  /** While overheating, oil passes 120 °C after 1 to 1.5 times this, and coolant 105 °C after 3 to 4 times. */
  overheatTimeConstantSeconds?: number;
}

interface ThermalModel {
  /** `load` is the fraction of full power. */
  advanceTime: (stepSeconds: number, load: number, isOverheating: boolean) => void;
  getTemperatures: () => { oilTemp: number; coolantTemp: number; iat: number; egt: number };
}

export function createThermalModel({
  isColdStart = false,
  overheatTimeConstantSeconds = 30,
}: ThermalOptions): ThermalModel {
  let oilTemp = isColdStart ? AMBIENT_TEMP_C : 94;
  let coolantTemp = isColdStart ? AMBIENT_TEMP_C : 87;
  let iat = isColdStart ? AMBIENT_TEMP_C : 29;
  let egt = isColdStart ? 150 : 420;
  let oilOverheatFraction = 0;
  let coolantOverheatFraction = 0;

  return {
    advanceTime(stepSeconds, load, isOverheating) {
      oilTemp = applyLag(oilTemp, 93 + 30 * load, 150, stepSeconds);
      coolantTemp = applyLag(coolantTemp, 86 + 15 * load, coolantTemp < 80 ? 110 : 25, stepSeconds);
      iat = applyLag(iat, 28 + 24 * load, 8, stepSeconds);
      egt = applyLag(egt, 380 + 560 * Math.sqrt(load), 1.8, stepSeconds);

      const targetFraction = isOverheating ? 1 : 0;
      oilOverheatFraction = applyLag(
        oilOverheatFraction,
        targetFraction,
        overheatTimeConstantSeconds,
        stepSeconds,
      );
      coolantOverheatFraction = applyLag(
        coolantOverheatFraction,
        targetFraction,
        2.5 * overheatTimeConstantSeconds,
        stepSeconds,
      );
    },
    getTemperatures: () => ({
      oilTemp: interpolateValue(oilTemp, OVERHEATED_OIL_TEMP_C, oilOverheatFraction),
      coolantTemp: interpolateValue(coolantTemp, OVERHEATED_COOLANT_TEMP_C, coolantOverheatFraction),
      iat,
      egt,
    }),
  };
}
