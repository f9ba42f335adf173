import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/core/Avatar';
import { Icon } from '@/components/core/Icon';
import { ListCard } from '@/components/core/ListCard';
import { ListRow } from '@/components/core/ListRow';
import { Logo } from '@/components/covers/Logo';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import { useCurrentUser } from '@/state/auth';

import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { DataCreditsSheet } from './DataCreditsSheet';
import { DisplayNameSheet } from './DisplayNameSheet';
import { NotificationsSection } from './NotificationsSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const user = useCurrentUser();
  const [openSheet, setOpenSheet] = useState<'displayName' | 'credits' | null>(null);

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScrollContent>
        <ListCard>
          <ListRow
            aria-label={t('displayName.edit', { name: user.displayName, email: user.email })}
            leading={<Avatar userId={user.id} displayName={user.displayName} size={52} />}
            title={user.displayName}
            subtitle={user.email}
            trailing={<Icon name="pencil-outline" color="primary" />}
            onPress={() => setOpenSheet('displayName')}
          />
        </ListCard>
        <NotificationsSection />
        <AppearanceSection />
        <AccountSection />
        <Section title={t('about.title')}>
          <ListCard>
            <ListRow
              icon="earth"
              title={t('credits.title')}
              hasChevron
              onPress={() => setOpenSheet('credits')}
            />
            <ListRow
              leading={<Logo size={22} />}
              title={t('about.appName')}
              value={Constants.expoConfig?.version}
            />
          </ListCard>
        </Section>
      </ScrollContent>
      {openSheet === 'displayName' && <DisplayNameSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'credits' && <DataCreditsSheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}
