import { LAYOUT } from '@engine-telemetry/core/theme/tokens';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../services/ServicesContext';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { TextButton } from '../../../ui/TextButton';
import { useShowToast } from '../../../ui/Toast';
import { useAnnouncement } from '../../../ui/useAnnouncement';

const TITLE = 'Your link is ready';

interface CreatedLinkCardProps {
  url: string;
  onCreateAnother: () => void;
}

/** The server keeps only a hash of the link's token, so this is the one time that `url` can be shown. */
export function CreatedLinkCard({ url, onCreateAnother }: CreatedLinkCardProps): ReactNode {
  const { systemUi } = useServices();
  const showToast = useShowToast();
  useAnnouncement(TITLE);

  // The error is not reported to monitoring, because its message can quote the token.
  const showFailure = (): void =>
    showToast({ message: "That didn't work. Press and hold the link to copy it.", icon: CircleAlert });
  const copyLink = (): void =>
    void systemUi.copyText(url).then(() => showToast({ message: 'Link copied', icon: Check }), showFailure);
  const sendLink = (): void => void systemUi.shareText(url).catch(showFailure);

  return (
    <>
      <Card style={styles.card}>
        <ListRow
          leading={<Icon icon={CircleCheck} color="success" size={22} />}
          label={TITLE}
          description="Send it now. It is shown only once."
          trailing={<TextButton label="New link" onPress={onCreateAnother} />}
        />
        <AppText selectable color="accent">
          {url}
        </AppText>
      </Card>
      <View style={styles.buttons}>
        <Button label="Copy link" icon={Copy} variant="secondary" onPress={copyLink} style={styles.button} />
        <Button label="Send link" icon={Share} onPress={sendLink} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4, gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: LAYOUT.gap },
  button: { flexGrow: 1 },
});
