import { applyOpacity } from '@engine-telemetry/core/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { createThemedStyles } from '../../ui/theme';
import type { ScanResult } from '../connection/scanner';
import { SignalBars } from '../connection/SignalBars';
import { formatRssi, getSignalLevel } from '../connection/signalStrength';
import { useConnectionState } from '../connection/useConnectionState';

interface ScanResultRowProps {
  result: ScanResult;
  onSelect: (result: ScanResult) => void;
}

export function ScanResultRow({ result, onSelect }: ScanResultRowProps): ReactNode {
  const styles = useStyles();
  const isRemembered = useConnectionState((state) => state.rememberedInterface?.id === result.id);
  const badge = (
    <View style={styles.badge}>
      <AppText variant="captionStrong" color="accent" maxFontSizeMultiplier={1.2} style={styles.badgeText}>
        Remembered
      </AppText>
    </View>
  );
  return (
    <Card style={styles.card}>
      <ListRow
        label={result.displayName}
        description={`${getSignalLevel(result.rssiDbm).label} · ${formatRssi(result.rssiDbm)}`}
        leading={<SignalBars rssiDbm={result.rssiDbm} />}
        trailing={isRemembered && badge}
        hasChevron={!isRemembered}
        onPress={() => onSelect(result)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingVertical: 4 },
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 999,
    backgroundColor: applyOpacity(colors.accent, 0.12),
  },
  badgeText: { fontSize: 12 },
}));
