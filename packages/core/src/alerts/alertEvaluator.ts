/**
 * Decides when each rule of `ALERT_RULES` fires and re-arms. It compares timestamps and uses no timer.
 * A null value restarts a rule's duration and never re-arms it.
 */
import { roundToDecimals } from '../format/numbers';
import { VALUE_TIMEOUT_MS, type ValueReader } from '../telemetry/latestValues';
import type { AlertChannelKey } from './alertEvent';
import { ALERT_RULES, isBeyondThreshold } from './alertRules';
import type { AlertSettings } from './alertSettings';

export type AlertTransition = { kind: 'fired'; value: number; threshold: number } | { kind: 'rearmed' };

export interface AlertEvaluator {
  /** Call it after every frame. Returns null when the rule's state does not change. */
  evaluateRule: (settings: AlertSettings, timeMs: number) => AlertTransition | null;
}

/** Returns the value that the channel must pass, not merely reach, for its rule to re-arm. */
export function getRearmValue(channelKey: AlertChannelKey, settings: AlertSettings): number {
  const { comparison, fixedHysteresis } = ALERT_RULES[channelKey];
  const hysteresis = fixedHysteresis ?? settings.hysteresisC;
  const { threshold } = settings.rules[channelKey];
  // Rounding removes the floating-point error of the sum, which would move the boundary.
  return roundToDecimals(comparison === 'below' ? threshold + hysteresis : threshold - hysteresis, 6);
}

export function createAlertEvaluator(
  channelKey: AlertChannelKey,
  getValue: ValueReader['getValue'],
): AlertEvaluator {
  const rule = ALERT_RULES[channelKey];
  let isArmed = true;
  let previousTimeMs = -Infinity;
  let conditionStartTimeMs: number | null = null;

  /** Returns true once `isConditionMet` has been true in every call for `durationMs`. */
  function hasConditionHeld(isConditionMet: boolean, durationMs: number, timeMs: number): boolean {
    conditionStartTimeMs = isConditionMet ? (conditionStartTimeMs ?? timeMs) : null;
    return conditionStartTimeMs !== null && timeMs - conditionStartTimeMs >= durationMs;
  }

  function arePreconditionsMet(timeMs: number): boolean {
    return rule.preconditions.every(
      (precondition) => (getValue(precondition.channelKey, timeMs) ?? -Infinity) > precondition.above,
    );
  }

  function shouldFire(value: number, threshold: number, timeMs: number): boolean {
    const isConditionMet = isBeyondThreshold(channelKey, value, threshold) && arePreconditionsMet(timeMs);
    return hasConditionHeld(isConditionMet, rule.durationMs, timeMs);
  }

  function shouldRearm(value: number, settings: AlertSettings, timeMs: number): boolean {
    const rearmValue = getRearmValue(channelKey, settings);
    const hasRecovered = rule.comparison === 'below' ? value > rearmValue : value < rearmValue;
    return (
      hasRecovered ||
      hasConditionHeld(!arePreconditionsMet(timeMs), rule.unmetPreconditionRearmMs ?? Infinity, timeMs)
    );
  }

  function applyTransition(transition: AlertTransition): AlertTransition {
    isArmed = transition.kind === 'rearmed';
    conditionStartTimeMs = null;
    return transition;
  }

  function evaluateRule(settings: AlertSettings, timeMs: number): AlertTransition | null {
    const { isEnabled, threshold } = settings.rules[channelKey];
    if (!isEnabled && !isArmed) return applyTransition({ kind: 'rearmed' });

    const value = isEnabled ? getValue(channelKey, timeMs) : null;
    const hasValueExpiredBetweenCalls = timeMs - previousTimeMs > VALUE_TIMEOUT_MS;
    previousTimeMs = timeMs;
    if (value === null || hasValueExpiredBetweenCalls) conditionStartTimeMs = null;
    if (value === null) return null;

    if (isArmed && shouldFire(value, threshold, timeMs)) {
      return applyTransition({ kind: 'fired', value, threshold });
    }
    if (!isArmed && shouldRearm(value, settings, timeMs)) return applyTransition({ kind: 'rearmed' });
    return null;
  }

  return { evaluateRule };
}
