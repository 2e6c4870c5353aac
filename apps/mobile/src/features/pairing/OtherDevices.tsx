import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import type { ScanResult } from '../connection/scanner';
import { ScanResultRow } from './ScanResultRow';

interface OtherDevicesProps {
  results: ScanResult[];
  onSelect: (result: ScanResult) => void;
}

export function OtherDevices({ results, onSelect }: OtherDevicesProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (results.length === 0) return null;

  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
        <AppText variant="row" color="textSecondary" style={styles.label}>
          Other Bluetooth devices ({results.length})
        </AppText>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
      </Touchable>
      {isExpanded &&
        results.map((result) => <ScanResultRow key={result.id} result={result} onSelect={onSelect} />)}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: LAYOUT.minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
  },
  label: { flex: 1, fontSize: 15 },
});
