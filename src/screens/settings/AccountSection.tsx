import { useMutation } from '@tanstack/react-query';
import { compact, noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/core/ListCard';
import { ListRow } from '@/components/core/ListRow';
import { useConfirm } from '@/components/feedback/useConfirm';
import { Section } from '@/components/layout/Section';
import { useErrorToast } from '@/hooks/useErrorToast';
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
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const pendingCount = usePendingCount();
  const reviewCount = useReviewCount();

  const { mutate: endSession, isPending } = useMutation({
    mutationFn: (action: 'signOut' | 'deleteAccount') => auth[action](),
    // After an offline sign-out the server still holds the push token.
    onSuccess: () => push.unregisterDevice().catch(noop),
    onError: showError,
  });

  async function confirmSignOut(): Promise<void> {
    const warnings = compact([
      pendingCount > 0 && t('signOut.unsynced', { count: pendingCount }),
      reviewCount > 0 && t('signOut.unreviewed', { count: reviewCount }),
    ]);
    const losesChanges = warnings.length > 0;
    const lossMessage = [...warnings, t('signOut.loss', { count: pendingCount + reviewCount })].join(' ');
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: losesChanges ? lossMessage : t('signOut.message'),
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
