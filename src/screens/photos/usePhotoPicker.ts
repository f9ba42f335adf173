import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/feedback/useToast';
import type { PickedPhoto } from '@/services/photos';
import { useServices } from '@/services/ServicesContext';
import type { PickerTarget } from '@/state/engine/Preferences';
import { usePreference } from '@/state/preferences';

export type PhotoSource = 'camera' | 'library';

interface PhotoPickerOptions {
  /** Stored while the picker is open, for `usePickRecovery`. */
  target: PickerTarget;
  maxCount: number;
  onPicked: (photos: PickedPhoto[]) => Promise<void>;
}

export interface PhotoPickerState {
  pickPhotos: (source: PhotoSource) => Promise<void>;
  /** True until the picked photos are encoded and `onPicked` has finished. */
  isPicking: boolean;
  /** The source whose permission was refused. Pass it to `PhotoPermissionSheet`. */
  deniedSource: PhotoSource | null;
  clearDeniedSource: () => void;
}

export function usePhotoPicker({ target, maxCount, onPicked }: PhotoPickerOptions): PhotoPickerState {
  const { t } = useTranslation('photos');
  const { photoPicker } = useServices();
  const showToast = useToast();
  const [, setPickerTarget] = usePreference('pickerTarget');
  const [isPicking, setIsPicking] = useState(false);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  async function pickPhotos(source: PhotoSource): Promise<void> {
    setIsPicking(true);
    await setPickerTarget(target);
    try {
      const result = await (source === 'camera'
        ? photoPicker.takePhoto()
        : photoPicker.pickFromLibrary(maxCount));
      if (result.status === 'denied') setDeniedSource(source);
      if (result.status === 'picked') await onPicked(result.photos);
    } catch {
      showToast({ icon: 'image-off-outline', message: t('pickFailed') });
    }
    // Storage writes run in order, so this also waits for those of `onPicked`.
    await setPickerTarget(null);
    setIsPicking(false);
  }

  return { pickPhotos, isPicking, deniedSource, clearDeniedSource: () => setDeniedSource(null) };
}
