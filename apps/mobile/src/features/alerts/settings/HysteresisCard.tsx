import { getRearmValue } from '@engine-telemetry/core/alerts/alertEvaluator';
import type { AlertChannelKey } from '@engine-telemetry/core/alerts/alertEvent';
import { HYSTERESIS_RANGE_C } from '@engine-telemetry/core/alerts/alertSettings';
import { roundToDecimals } from '@engine-telemetry/core/format/numbers';
import {
  formatChannelValueWithUnit,
  getDisplayUnit,
  toDisplayDifference,
} from '@engine-telemetry/core/telemetry/units';
import type { ReactNode } from 'react';

import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { usePreference, useSavePreferences } from '../../preferences/usePreference';
import { ValueStepper } from './ValueStepper';

export function HysteresisCard(): ReactNode {
  const alertSettings = usePreference('alertSettings');
  const units = usePreference('units');
  const savePreferences = useSavePreferences();
  const { hysteresisC } = alertSettings;

  function formatRearmValue(channelKey: AlertChannelKey): string {
    return formatChannelValueWithUnit(channelKey, getRearmValue(channelKey, alertSettings), units);
  }

  return (
    <Card>
      <AppText variant="row">Hysteresis</AppText>
      <ValueStepper
        name="hysteresis"
        valueText={String(roundToDecimals(toDisplayDifference('oilTemp', hysteresisC, units), 1))}
        unitLabel={getDisplayUnit('oilTemp', units).label}
        canDecrease={hysteresisC > HYSTERESIS_RANGE_C.min}
        canIncrease={hysteresisC < HYSTERESIS_RANGE_C.max}
        onStep={(direction) =>
          savePreferences({ alertSettings: { ...alertSettings, hysteresisC: hysteresisC + direction } })
        }
      />
      <AppText variant="caption" color="textSecondary">
        You are warned again once oil has cooled below {formatRearmValue('oilTemp')}, or coolant below{' '}
        {formatRearmValue('coolantTemp')}.
      </AppText>
    </Card>
  );
}
