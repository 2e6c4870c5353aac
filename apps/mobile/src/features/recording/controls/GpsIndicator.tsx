import type { ColorToken } from '@engine-telemetry/core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import Locate from 'lucide-react-native/icons/locate';
import Navigation from 'lucide-react-native/icons/navigation';
import NavigationOff from 'lucide-react-native/icons/navigation-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../../runtime/RuntimeContext';
import { useServices } from '../../../services/ServicesContext';
import { Button } from '../../../ui/Button';
import { Pill } from '../../../ui/Pill';
import { RowGroup } from '../../../ui/RowGroup';
import { Sheet } from '../../../ui/Sheet';
import { ParkedOnly } from '../../parkedLock/ParkedOnly';
import { useParkedGuard } from '../../parkedLock/useParkedGuard';
import type { RouteStatus } from '../routeTracker';
import { RecordRouteSwitch } from './RecordingSettingRows';
import { isLocationProblem, ROUTE_STATUS_TEXT } from './routeStatusText';

const PILL_APPEARANCES: Record<RouteStatus, { icon: LucideIcon; color: ColorToken }> = {
  off: { icon: NavigationOff, color: 'textMuted' },
  denied: { icon: NavigationOff, color: 'textMuted' },
  ready: { icon: Navigation, color: 'textSecondary' },
  searching: { icon: Locate, color: 'warning' },
  active: { icon: Navigation, color: 'success' },
  approximate: { icon: TriangleAlert, color: 'warning' },
  servicesOff: { icon: TriangleAlert, color: 'warning' },
};

/** The dashboard's GPS pill. It opens a sheet that explains the state and offers the next step. */
export function GpsIndicator(): ReactNode {
  const { systemUi } = useServices();
  const runIfParked = useParkedGuard();
  const { status } = useStore(useRuntime().routeTracker.store);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const statusText = ROUTE_STATUS_TEXT[status];
  return (
    <>
      <Pill
        label="GPS"
        accessibilityLabel={statusText.title}
        onPress={() => runIfParked(() => setIsSheetOpen(true))}
        {...PILL_APPEARANCES[status]}
      />
      {isSheetOpen && (
        <Sheet {...statusText} onClose={() => setIsSheetOpen(false)}>
          <ParkedOnly>
            <RowGroup>
              <RecordRouteSwitch />
            </RowGroup>
            {isLocationProblem(status) && (
              <Button label="Open settings" onPress={() => void systemUi.openAppSettings()} />
            )}
          </ParkedOnly>
        </Sheet>
      )}
    </>
  );
}
