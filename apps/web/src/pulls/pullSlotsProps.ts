import type { DrivePull, PullSlots } from '@engine-telemetry/core/chart/pullSlots';

export interface PullSlotsProps {
  slots: PullSlots;
  onToggle: (drivePull: DrivePull) => void;
}
