import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessage';
import { ListCard } from '@/components/core/ListCard';
import { ListRow } from '@/components/core/ListRow';
import { useConfirm } from '@/components/feedback/useConfirm';
import { useToast } from '@/components/feedback/useToast';
import { Section } from '@/components/layout/Section';
import { useServices } from '@/services/ServicesContext';
import { useAuth } from '@/state/auth';
import { useIsOnline } from '@/state/connectivity';
import { useReviewCount } from '@/state/reviews';
import { usePendingCount } from '@/state/syncStatus';

export function AccountSection(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { push } = useServices();
  const auth = useAuth();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const unsyncedCount = usePendingCount() + useReviewCount();

  const { mutate: endSession, isPending } = useMutation({
    mutationFn: (action: 'signOut' | 'deleteAccount') => auth[action](),
    // After an offline sign-out the server still holds the push token.
    onSuccess: () => push.unregisterDevice().catch(noop),
    onError: (error) => showToast({ message: getErrorMessage(error), icon: 'alert-circle-outline' }),
  });

  async function confirmSignOut(): Promise<void> {
    const losesChanges = unsyncedCount > 0;
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: losesChanges ? t('signOut.unsynced', { count: unsyncedCount }) : t('signOut.message'),
      confirmLabel: t(losesChanges ? 'signOut.confirmUnsynced' : 'signOut.action'),
      isDestructive: losesChanges,
    });
    if (isConfirmed) endSession('signOut');
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteAccount.title'),
      message: t('deleteAccount.message'),
      confirmLabel: t('deleteAccount.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) endSession('deleteAccount');
  }

  return (
    <Section title={t('account')}>
      <ListCard>
        <ListRow icon="logout" title={t('signOut.action')} isDisabled={isPending} onPress={confirmSignOut} />
        <ListRow
          icon="trash-can-outline"
          color="danger"
          title={t('deleteAccount.action')}
          value={isOnline ? undefined : t('common:offline')}
          isDisabled={!isOnline || isPending}
          onPress={confirmDeletion}
        />
      </ListCard>
    </Section>
  );
}
