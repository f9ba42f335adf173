import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TripSnapshot } from '@/api/types';
import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { Banner } from '@/components/feedback/Banner';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useTimestampFormatter } from '@/hooks/useTimestampFormatter';
import { useServices } from '@/services/ServicesContext';
import { useInvite } from '@/state/members';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { InviteCodeBox } from './InviteCodeBox';
import { useSendInvite } from './useSendInvite';

export function InviteControls({ trip, members }: Pick<TripSnapshot, 'trip' | 'members'>): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const styles = useStyles();
  const { platform } = useServices();
  const { formatLocalDate } = useTimestampFormatter();
  const showError = useErrorToast();
  const { invite, status, refresh, createNewInvite, isCreating } = useInvite(trip.id, members);
  const { sentCodes, shareInvite, copyInvite } = useSendInvite(trip);

  if (status === 'error') {
    return (
      <Banner
        tone="danger"
        message={t('invite.failed')}
        action={{ label: t('common:retry'), onPress: refresh }}
      />
    );
  }

  // A code admits one person, so sharing again takes a new one.
  const isSent = invite !== undefined && sentCodes.includes(invite.code);
  const shareIcon = platform === 'ios' ? 'export-variant' : 'share-variant';
  const shareLabel = t(isSent ? 'invite.shareAnother' : 'invite.share');

  async function shareUnsentInvite(): Promise<void> {
    await shareInvite(invite && !isSent ? invite : await createNewInvite());
  }

  return (
    <>
      <InviteCodeBox invite={invite} isOffline={status === 'offline'} onCopy={copyInvite} />
      <View style={styles.terms}>
        <Text variant="footnote" color="textMuted">
          {t(isSent ? 'invite.sent' : `invite.audience.${platform}`)}
        </Text>
        {invite && (
          <Text variant="footnote" color="textMuted">
            {t('invite.expiry', { date: formatLocalDate(invite.expiresAt) })}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        <Button
          variant="outlined"
          label={t('invite.newCode')}
          isDisabled={!invite || isCreating}
          onPress={() => createNewInvite().catch(showError)}
          style={styles.secondaryAction}
        />
        <Button
          icon={status === 'offline' ? 'cloud-off-outline' : shareIcon}
          label={status === 'offline' ? t('common:offline') : shareLabel}
          isDisabled={!invite || isCreating}
          onPress={() => shareUnsentInvite().catch(showError)}
          style={styles.primaryAction}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  terms: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  secondaryAction: { flexGrow: 1 },
  // Takes the spare width of a shared row. On a row of its own, either button fills it.
  primaryAction: { flexGrow: 1000 },
}));
