import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/feedback/ActionSheet';

import type { PhotoSource } from './usePhotoPicker';

interface PhotoSourceSheetProps {
  onSelect: (source: PhotoSource) => void;
  onClose: () => void;
}

export function PhotoSourceSheet({ onSelect, onClose }: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation('photos');
  return (
    <ActionSheet
      isVisible
      title={t('source.title')}
      onClose={onClose}
      actions={[
        { label: t('source.camera'), icon: 'camera-outline', onPress: () => onSelect('camera') },
        { label: t('source.library'), icon: 'image-multiple-outline', onPress: () => onSelect('library') },
      ]}
    />
  );
}
