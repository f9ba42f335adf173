import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/feedback/ActionSheet';
import { limits } from '@/domain/limits';
import type { PhotoSource } from '@/screens/photos/usePhotoPicker';

interface AddEntrySheetProps {
  isAlbumFull: boolean;
  onPickPhotos: (source: PhotoSource) => void;
  onOpenEditor: (type: 'note' | 'place') => void;
  onClose: () => void;
}

export function AddEntrySheet({
  isAlbumFull,
  onPickPhotos,
  onOpenEditor,
  onClose,
}: AddEntrySheetProps): ReactElement {
  const { t } = useTranslation(['album', 'photos']);
  const actions: SheetAction[] = [
    { label: t('photos:source.camera'), icon: 'camera-outline', onPress: () => onPickPhotos('camera') },
    {
      label: t('photos:source.library'),
      description: t('add.libraryDescription'),
      icon: 'image-multiple-outline',
      onPress: () => onPickPhotos('library'),
    },
    { label: t('add.note'), icon: 'note-text-outline', onPress: () => onOpenEditor('note') },
    { label: t('add.place'), icon: 'map-marker-outline', onPress: () => onOpenEditor('place') },
  ];

  return (
    <ActionSheet
      isVisible
      title={t(isAlbumFull ? 'add.fullTitle' : 'add.title')}
      subtitle={isAlbumFull ? t('add.fullHint', { maxCount: limits.albumEntriesPerTrip }) : undefined}
      actions={actions.map((action) => ({ ...action, isDisabled: isAlbumFull }))}
      onClose={onClose}
    />
  );
}
