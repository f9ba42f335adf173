import { useTranslation } from 'react-i18next';

import type { Invite, Trip } from '@/api/types';
import { useToast } from '@/components/feedback/useToast';
import { formatInviteCode } from '@/domain/invites/inviteCodes';
import { useServices } from '@/services/ServicesContext';
import { usePreference } from '@/state/preferences';
import { usePushPermission } from '@/state/push';

const MAX_STORED_CODES = 100;

interface InviteSender {
  /** The codes that were shared or copied on this phone. */
  sentCodes: string[];
  shareInvite: (invite: Invite) => Promise<void>;
  copyInvite: (invite: Invite) => Promise<void>;
}

export function useSendInvite(trip: Trip): InviteSender {
  const { t } = useTranslation('members');
  const { appLinks, clipboard } = useServices();
  const showToast = useToast();
  const { shouldRequestPermission, requestPermission } = usePushPermission();
  const [sentCodes, setSentCodes] = usePreference('sentInviteCodes');

  function markSent(code: string): Promise<void> {
    return setSentCodes([code, ...sentCodes].slice(0, MAX_STORED_CODES));
  }

  return {
    sentCodes,
    async shareInvite({ code, url }) {
      const message = t('invite.message', { title: trip.title, url, code: formatInviteCode(code) });
      if (!(await appLinks.shareMessage(message))) return;
      await markSent(code);
      if (shouldRequestPermission) requestPermission();
    },
    async copyInvite({ code }) {
      await clipboard.copyText(code);
      showToast({ message: t('invite.copied'), icon: 'check' });
      await markSent(code);
    },
  };
}
