import type { User } from '@engine-telemetry/core/api/authEndpoints';
import { formatDayAndTime } from '@engine-telemetry/core/format/dates';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../services/ServicesContext';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { BackHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { ParkedOnly } from '../parkedLock/ParkedOnly';
import { usePreference, useSavePreferences } from '../preferences/usePreference';
import { PendingDeletesNotice } from '../sync/PendingDeletesNotice';
import { SyncStatusCard } from '../sync/SyncStatusCard';
import { AdoptionOffer } from './AdoptionOffer';
import { SessionExpiredNotice } from './SessionExpiredNotice';
import { SignOutSheet } from './SignOutSheet';
import { useAccount } from './useAccount';

export function SignedInAccount({ user }: { user: User }): ReactNode {
  const { clock } = useServices();
  const { isSessionExpired } = useAccount();
  const isSyncEnabled = usePreference('syncEnabled');
  const lastSyncAt = usePreference('lastSyncAt');
  const savePreferences = useSavePreferences();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Screen header={<BackHeader title="Account" subtitle={user.email} />}>
      <ParkedOnly>
        <SessionExpiredNotice />
        <PendingDeletesNotice />
        {!isSessionExpired && <AdoptionOffer user={user} />}
        <SyncStatusCard ownerId={user.id} />
        <Section title="Sync">
          <RowGroup>
            <SwitchRow
              icon={CloudUpload}
              label="Sync drives"
              description="Uploads each drive when it ends"
              value={isSyncEnabled}
              onValueChange={(syncEnabled) => savePreferences({ syncEnabled })}
            />
            <ListRow
              icon={Clock}
              label="Last sync"
              value={lastSyncAt === null ? 'Never' : formatDayAndTime(lastSyncAt, clock.getEpochMs())}
            />
          </RowGroup>
        </Section>
        <Section title="Manage">
          <RowGroup>
            <ListRow
              icon={LogOut}
              label="Sign out"
              description="Keeps the drives on this phone"
              onPress={() => setIsSignOutOpen(true)}
            />
            <ListRow
              icon={UserRoundX}
              label="Delete account"
              isDestructive
              hasChevron
              onPress={() => router.navigate('/settings/account/delete')}
            />
          </RowGroup>
        </Section>
        {isSignOutOpen && <SignOutSheet userId={user.id} onClose={() => setIsSignOutOpen(false)} />}
      </ParkedOnly>
    </Screen>
  );
}
