import { router } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Laptop from 'lucide-react-native/icons/laptop';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { BackHeader } from '../../ui/ScreenHeader';
import { StateView } from '../../ui/StateView';
import { ParkedOnly } from '../parkedLock/ParkedOnly';
import { useIsMoving } from '../parkedLock/useParkedGuard';
import { PendingDeletesNotice } from '../sync/PendingDeletesNotice';
import { openSignIn } from './accountNavigation';
import { SyncIllustration } from './SyncIllustration';

export function SignedOutAccount(): ReactNode {
  const isMoving = useIsMoving();
  const footer = (
    <View style={styles.buttons}>
      <Button
        label="Sign in"
        variant="secondary"
        onPress={openSignIn}
        disabled={isMoving}
        style={styles.button}
      />
      <Button
        label="Create account"
        onPress={() => router.navigate('/settings/account/sign-up')}
        disabled={isMoving}
        style={styles.button}
      />
    </View>
  );

  return (
    <Screen header={<BackHeader title="Account" />} footer={footer}>
      <ParkedOnly>
        <PendingDeletesNotice />
        <StateView
          illustration={<SyncIllustration />}
          title="Keep every drive"
          message="An account is optional. Gauges, alerts and recording work without one."
        />
        <RowGroup>
          <ListRow
            icon={CloudCheck}
            label="Automatic backup"
            description="Your history comes back on a new phone"
          />
          <ListRow icon={Laptop} label="Web dashboard" description="Study a drive on a big screen" />
          <ListRow
            icon={Wrench}
            label="Share with your tuner"
            description="Send a link, or give access to a car"
          />
        </RowGroup>
      </ParkedOnly>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
