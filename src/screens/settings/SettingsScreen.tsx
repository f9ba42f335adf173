import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/core/ListCard';
import { ListRow } from '@/components/core/ListRow';
import { Text } from '@/components/core/Text';
import { Logo } from '@/components/covers/Logo';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { spacing } from '@/theme/metrics';

import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { DataCreditsSheet } from './DataCreditsSheet';
import { DisplayNameSheet } from './DisplayNameSheet';
import { NotificationsSection } from './NotificationsSection';
import { ProfileCard } from './ProfileCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const [openSheet, setOpenSheet] = useState<'displayName' | 'credits' | null>(null);

  return (
    <Screen>
      <SyncStatusHeader title={t('title')} />
      <ScrollContent>
        <ProfileCard onPress={() => setOpenSheet('displayName')} />
        <NotificationsSection />
        <AppearanceSection />
        <Section title={t('about.title')}>
          <ListCard>
            <ListRow
              icon="earth"
              title={t('credits.title')}
              hasChevron
              onPress={() => setOpenSheet('credits')}
            />
          </ListCard>
        </Section>
        <AccountSection />
        <View style={styles.version}>
          <Logo size={18} />
          <Text variant="footnote" color="textMuted">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </View>
      </ScrollContent>
      {openSheet === 'displayName' && <DisplayNameSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'credits' && <DataCreditsSheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
});
