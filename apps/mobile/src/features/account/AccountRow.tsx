import type { User } from '@engine-telemetry/core/api/authEndpoints';
import type { ColorToken } from '@engine-telemetry/core/theme/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { useSyncStatus } from '../sync/useSyncStatus';
import { openAccount } from './accountNavigation';
import { useAccount } from './useAccount';

interface AccountCardProps {
  avatar: ReactNode;
  title: string;
  subtitle: string;
  subtitleColor?: ColorToken;
}

function AccountCard({
  avatar,
  title,
  subtitle,
  subtitleColor = 'textSecondary',
}: AccountCardProps): ReactNode {
  return (
    <Touchable aria-label={`Account, ${title}, ${subtitle}`} onPress={openAccount}>
      <Card style={styles.card}>
        {avatar}
        <View style={styles.titles}>
          <AppText variant="heading" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        </View>
        <Icon icon={ChevronRight} color="textMuted" size={18} />
      </Card>
    </Touchable>
  );
}

function SignedInCard({ user }: { user: User }): ReactNode {
  const { status } = useSyncStatus(user.id);
  const needsAttention = status.kind === 'expired' || status.kind === 'error';
  return (
    <AccountCard
      avatar={<Avatar email={user.email} />}
      title={user.email}
      subtitle={status.title}
      subtitleColor={needsAttention ? 'warning' : 'textSecondary'}
    />
  );
}

/** The card at the top of Settings. */
export function AccountRow(): ReactNode {
  const { user } = useAccount();
  if (user !== null) return <SignedInCard user={user} />;
  return (
    <AccountCard
      avatar={
        <Card style={styles.emptyAvatar}>
          <Icon icon={UserRound} color="accent" size={22} />
        </Card>
      }
      title="Sign in"
      subtitle="Back up and share your drives"
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
  emptyAvatar: { padding: 10, borderRadius: 21 },
});
