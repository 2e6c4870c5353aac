import type { FirmwareScales } from '@engine-telemetry/core/telemetry/wireChannels';
import type { ReactNode } from 'react';

import type { StoredInterface } from '../../database/interfaceRepository';
import { useRuntime } from '../../runtime/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { SAVE_FAILED_TOAST, useShowToast } from '../../ui/Toast';

export function FirmwareScaleSection({ storedInterface }: { storedInterface: StoredInterface }): ReactNode {
  const { interfaceRepository } = useRuntime();
  const showToast = useShowToast();
  const { id, scales } = storedInterface;

  function saveScale(scaleKey: keyof FirmwareScales, isEnabled: boolean): void {
    interfaceRepository.setScale(id, scaleKey, isEnabled).catch(() => showToast(SAVE_FAILED_TOAST));
  }

  return (
    <Section title="Corrections">
      <RowGroup>
        <SwitchRow
          label="Speed reads 4× too high"
          description="Divides the ECU's speed by 4"
          value={scales.usesAlternativeSpeedScale}
          onValueChange={(isEnabled) => saveScale('usesAlternativeSpeedScale', isEnabled)}
        />
        <SwitchRow
          label="Throttle reads 2× too high"
          description="Or goes blank past half throttle"
          value={scales.usesAlternativeTpsScale}
          onValueChange={(isEnabled) => saveScale('usesAlternativeTpsScale', isEnabled)}
        />
      </RowGroup>
      <AppText variant="caption" color="textMuted">
        Version 3 ECU firmware may need these. Compare with your ECU maker's software first. Drives you have
        already recorded stay as they are.
      </AppText>
    </Section>
  );
}
