import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Member, Trip } from '@/api/types';
import { useConfirm } from '@/components/feedback/useConfirm';
import { useToast } from '@/components/feedback/useToast';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useMembershipActions } from '@/state/members';

interface MembershipCommands {
  removeMember: (member: Member) => Promise<void>;
  leaveTrip: () => Promise<void>;
}

/** Each command asks for confirmation, and reports its outcome in a toast. */
export function useMembershipCommands(trip: Trip): MembershipCommands {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const actions = useMembershipActions(trip.id);

  async function runCommand(
    command: 'remove' | 'leave',
    name: string,
    performAction: () => Promise<void>,
  ): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${command}.title`, { name }),
      message: t(`${command}.message`),
      confirmLabel: t(`${command}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    try {
      await performAction();
      showToast({ message: t(`${command}.done`, { name }), icon: 'check' });
    } catch (error) {
      showError(error);
    }
  }

  return {
    removeMember: ({ userId, displayName }) =>
      runCommand('remove', displayName, () => actions.removeMember(userId)),
    leaveTrip: () =>
      runCommand('leave', trip.title, async () => {
        await actions.leaveTrip();
        navigation.dispatch(StackActions.popToTop());
      }),
  };
}
