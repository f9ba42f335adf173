import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/core/ListCard';
import { SwitchRow } from '@/components/core/SwitchRow';
import { Banner } from '@/components/feedback/Banner';
import { Section } from '@/components/layout/Section';
import { useServices } from '@/services/ServicesContext';
import { useAuth, useCurrentUser } from '@/state/auth';
import { useIsOnline } from '@/state/connectivity';
import { usePushPermission } from '@/state/push';

/** The switch is on only if both the account and the system allow notifications. */
export function NotificationsSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { links } = useServices();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { updateProfile } = useAuth();
  const { permission, requestPermission } = usePushPermission();
  const update = useMutation({
    mutationFn: (notificationsEnabled: boolean) => updateProfile({ notificationsEnabled }),
  });

  const isEnabled = update.isPending ? update.variables : user.notificationsEnabled;

  function setPushEnabled(isChecked: boolean): void {
    if (isChecked !== isEnabled) update.mutate(isChecked);
    if (isChecked && permission === 'undetermined') requestPermission();
    if (isChecked && permission === 'denied') void links.openSystemSettings();
  }

  return (
    <Section title={t('notifications.title')}>
      <ListCard>
        <SwitchRow
          icon="bell-outline"
          title={t('notifications.label')}
          subtitle={t(isOnline ? 'notifications.description' : 'notifications.offline')}
          isChecked={isEnabled && permission === 'granted'}
          isDisabled={!isOnline || !permission}
          onChange={setPushEnabled}
        />
      </ListCard>
      {update.error && <Banner tone="danger" message={t('notifications.failed')} />}
      {isEnabled && permission === 'denied' && (
        <Banner
          tone="warning"
          icon="bell-off-outline"
          message={t('notifications.blocked')}
          action={{ label: t('notifications.openSettings'), onPress: links.openSystemSettings }}
        />
      )}
    </Section>
  );
}
