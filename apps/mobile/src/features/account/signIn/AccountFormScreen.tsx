import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Screen } from '../../../ui/Screen';
import { BackHeader } from '../../../ui/ScreenHeader';
import { useIsShortWindow } from '../../../ui/useIsShortWindow';
import { ParkedOnly } from '../../parkedLock/ParkedOnly';

interface AccountFormScreenProps {
  title: string;
  icon: LucideIcon;
  heading: string;
  message: string;
  /** Links below the form. */
  links?: ReactNode;
  children: ReactNode;
}

export function AccountFormScreen({
  title,
  icon,
  heading,
  message,
  links,
  children,
}: AccountFormScreenProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  return (
    <Screen header={<BackHeader title={title} />}>
      <ParkedOnly>
        <View style={styles.introduction}>
          {!isShortWindow && (
            <Card style={styles.iconCard}>
              <Icon icon={icon} color="accent" size={28} />
            </Card>
          )}
          <AppText role="heading" variant="subtitle" style={styles.centeredText}>
            {heading}
          </AppText>
          <AppText color="textSecondary" style={styles.centeredText}>
            {message}
          </AppText>
        </View>
        <Card style={styles.form}>{children}</Card>
        <View style={styles.links}>{links}</View>
      </ParkedOnly>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: 4, paddingTop: 4, paddingBottom: 10 },
  iconCard: { marginBottom: 6, borderRadius: 18 },
  centeredText: { maxWidth: 520, textAlign: 'center' },
  form: { gap: 14 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', columnGap: 12 },
});
