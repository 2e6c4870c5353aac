import { formatCount } from '@engine-telemetry/core/format/numbers';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ErrorMessage } from '../../../ui/ErrorMessage';
import { Icon } from '../../../ui/Icon';
import { ProgressBar } from '../../../ui/ProgressBar';
import { createThemedStyles } from '../../../ui/theme';
import { describeRequestError } from '../describeRequestError';

interface OnlineOnlyDrivesOfferProps {
  driveCount: number;
  /** From 0 to 1, or null when no download is running. */
  downloadFraction: number | null;
  downloadError: Error | null;
  onDownload: () => void;
}

export function OnlineOnlyDrivesOffer({
  driveCount,
  downloadFraction,
  downloadError,
  onDownload,
}: OnlineOnlyDrivesOfferProps): ReactNode {
  const styles = useStyles();
  const drivesText = formatCount(driveCount, 'drive');
  return (
    <Card style={styles.card}>
      <View accessible style={styles.header}>
        <Icon icon={TriangleAlert} color="warning" size={22} />
        <View style={styles.titles}>
          <AppText variant="bodyStrong">{drivesText} stored only online</AppText>
          <AppText variant="caption" color="textSecondary">
            Whatever you don't download is lost for good.
          </AppText>
        </View>
      </View>
      {downloadFraction !== null && <ProgressBar label="Download progress" fraction={downloadFraction} />}
      {downloadError !== null && (
        <ErrorMessage message={describeRequestError(downloadError, 'The download stopped')} />
      )}
      <Button
        label={`Download ${drivesText}`}
        icon={CloudDownload}
        isLoading={downloadFraction !== null}
        onPress={onDownload}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 12, borderWidth: 1.5, borderColor: colors.warning },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
}));
