import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlbumEntry, Trip } from '@/api/types';
import { IconButton } from '@/components/core/IconButton';
import { ActionSheet, type SheetAction } from '@/components/feedback/ActionSheet';
import { isCoverEntry } from '@/domain/album/albumEntries';

import { formatEntryDay } from './albumLabels';
import { useDeleteEntry } from './useDeleteEntry';
import { useSetCoverPhoto } from './useSetCoverPhoto';

interface EntryMenuButtonProps {
  trip: Trip;
  entry: AlbumEntry;
  variant?: 'surface' | 'onPhoto';
  onDeleted: () => void;
}

export function EntryMenuButton({ trip, entry, variant, onDeleted }: EntryMenuButtonProps): ReactElement {
  const { t } = useTranslation('album');
  const navigation = useNavigation();
  const setCoverPhoto = useSetCoverPhoto(trip);
  const deleteEntry = useDeleteEntry(trip);
  const [isOpen, setIsOpen] = useState(false);

  function openEditor(): void {
    navigation.navigate('AlbumEntryEditor', { tripId: trip.id, entry });
  }

  async function confirmDelete(): Promise<void> {
    if (await deleteEntry(entry)) onDeleted();
  }

  const coverAction: SheetAction = isCoverEntry(entry, trip)
    ? { label: t('cover.reset'), icon: 'palette-outline', onPress: () => setCoverPhoto(null) }
    : { label: t('cover.set'), icon: 'star-outline', onPress: () => setCoverPhoto(entry.photoId) };

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('entry.menu')}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        title={t(`types.${entry.type}`)}
        subtitle={formatEntryDay(entry.day, trip)}
        onClose={() => setIsOpen(false)}
        actions={[
          { label: t(`entry.edit.${entry.type}`), icon: 'pencil-outline', onPress: openEditor },
          { ...coverAction, isHidden: entry.type !== 'photo' },
          {
            label: t(`entry.delete.${entry.type}`),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: confirmDelete,
          },
        ]}
      />
    </>
  );
}
