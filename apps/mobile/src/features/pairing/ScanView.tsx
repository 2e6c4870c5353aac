import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { StateView } from '../../ui/StateView';
import { useIsShortWindow } from '../../ui/useIsShortWindow';
import type { ScanResult } from '../connection/scanner';
import { ParkedOnly } from '../parkedLock/ParkedOnly';
import { OtherDevices } from './OtherDevices';
import { ScanResultRow } from './ScanResultRow';
import { ScanRings } from './ScanRings';
import { useScan } from './useScan';

export function ScanView({ onSelect }: { onSelect: (result: ScanResult) => void }): ReactNode {
  const { scanner } = useRuntime().connection;
  const { results, hasTimedOut, hasFailed } = useScan();
  const isShortWindow = useIsShortWindow();
  const recognizedResults = results.filter(({ isRecognized }) => isRecognized);
  const otherResults = results.filter(({ isRecognized }) => !isRecognized);
  const foundCount = recognizedResults.length;

  if (hasFailed) {
    return (
      <StateView
        illustration={<ScanRings icon={TriangleAlert} color="warning" />}
        title="Couldn't search for interfaces"
        message="If it keeps happening, switch Bluetooth off and on again."
        action={{ label: 'Try again', onPress: scanner.startScan }}
      />
    );
  }

  return (
    <ParkedOnly>
      <AppText color="textSecondary">Turn the ignition on, then choose your interface.</AppText>
      {!isShortWindow && <ScanRings icon={Bluetooth} isPulsing />}
      <Section title={foundCount === 0 ? 'Scanning' : `Scanning · ${foundCount} found`}>
        {recognizedResults.map((result) => (
          <ScanResultRow key={result.id} result={result} onSelect={onSelect} />
        ))}
        {foundCount === 0 && !hasTimedOut && (
          <Notice
            icon={BluetoothSearching}
            title="Looking for interfaces"
            message="This takes a few seconds."
          />
        )}
        {foundCount === 0 && hasTimedOut && (
          <Notice
            icon={TriangleAlert}
            tone="warning"
            title="No interface found"
            message="Check that it has power and no other phone is connected to it."
            action={{ label: 'Scan again', onPress: scanner.startScan }}
          />
        )}
        <OtherDevices results={otherResults} onSelect={onSelect} />
      </Section>
    </ParkedOnly>
  );
}
