import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/feedback/ActionSheet';
import { useConfirm } from '@/components/feedback/useConfirm';
import type { Timeline } from '@/domain/timeline/types';
import { useAlternativesAction } from '@/screens/ai/alternative/useAlternativesAction';
import { useSetCoverPhoto } from '@/screens/album/useSetCoverPhoto';
import { useMembershipCommands } from '@/screens/members/useMembershipCommands';
import { useCurrentUser } from '@/state/auth';
import { useIsOnline } from '@/state/connectivity';
import { useDeleteTrip } from '@/state/trips';

interface TripMenuSheetProps {
  timeline: Timeline;
  onOpenSheet: (type: 'switchPlan' | 'addAlternatives') => void;
  onClose: () => void;
}

export function TripMenuSheet({ timeline, onOpenSheet, onClose }: TripMenuSheetProps): ReactElement {
  const { t } = useTranslation(['timeline', 'members', 'phrases', 'album', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const deleteTrip = useDeleteTrip();
  const { trip, members } = timeline.snapshot;
  const tripId = trip.id;
  const { leaveTrip } = useMembershipCommands(trip);
  const alternativesAction = useAlternativesAction(trip, () => onOpenSheet('addAlternatives'));
  const setCoverPhoto = useSetCoverPhoto(trip);
  const isOwner = trip.ownerId === useCurrentUser().id;
  const hasBranches = timeline.branches.length > 0;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteTrip.title'),
      message: t(members.length > 1 ? 'deleteTrip.sharedMessage' : 'deleteTrip.message', {
        title: trip.title,
      }),
      confirmLabel: t('tripMenu.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.dispatch(StackActions.popTo('Trips'));
    deleteTrip(trip);
  }

  const actions: SheetAction[] = [
    {
      icon: 'eye-outline',
      label: t('tripMenu.previewFinal'),
      onPress: () => navigation.navigate('FinalPreview', { tripId }),
    },
    {
      icon: 'source-branch',
      label: t('tripMenu.decisions'),
      badge: timeline.undecidedCount > 0 ? t('toDecide', { count: timeline.undecidedCount }) : undefined,
      onPress: () => navigation.navigate('Decisions', { tripId }),
    },
    {
      icon: 'swap-horizontal',
      label: t('tripMenu.switchPlan'),
      description: hasBranches ? undefined : t('tripMenu.switchPlanDisabled'),
      isDisabled: !hasBranches,
      onPress: () => onOpenSheet('switchPlan'),
    },
    alternativesAction,
    {
      icon: 'translate',
      label: t('phrases:title'),
      onPress: () => navigation.navigate('Phrases', { tripId }),
    },
    {
      icon: 'account-multiple-outline',
      label: t('members:title'),
      onPress: () => navigation.navigate('Members', { tripId }),
    },
    {
      icon: 'file-pdf-box',
      label: t('tripMenu.export'),
      badge: isOnline ? undefined : t('common:offline'),
      isDisabled: !isOnline,
      onPress: () => navigation.navigate('Export', { tripId }),
    },
    {
      icon: 'pencil-outline',
      label: t('tripMenu.edit'),
      onPress: () => navigation.navigate('TripEditor', { tripId }),
    },
    {
      icon: 'palette-outline',
      label: t('album:cover.reset'),
      isHidden: trip.coverPhotoId === null,
      onPress: () => setCoverPhoto(null),
    },
    {
      icon: 'exit-to-app',
      label: t('members:leave.action'),
      badge: isOnline ? undefined : t('common:offline'),
      isDestructive: true,
      isDisabled: !isOnline,
      isHidden: isOwner,
      onPress: () => void leaveTrip(),
    },
    {
      icon: 'trash-can-outline',
      label: t('tripMenu.delete'),
      isDestructive: true,
      isHidden: !isOwner,
      onPress: () => void confirmDeletion(),
    },
  ];
  return (
    <ActionSheet
      isVisible
      title={trip.title}
      subtitle={trip.destination}
      actions={actions}
      onClose={onClose}
    />
  );
}
