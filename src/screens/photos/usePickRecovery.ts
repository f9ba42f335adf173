import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services/ServicesContext';
import { usePreference } from '@/state/preferences';

/** If Android terminated the process behind a photo picker, reopens that screen with the picked photos. */
export function usePickRecovery(): void {
  const navigation = useNavigation();
  const { photoPicker } = useServices();
  const [target, setTarget] = usePreference('pickerTarget');

  const recoverPick = useEffectEvent(async () => {
    if (!target) return;
    await setTarget(null);
    // The form's input is worth restoring even if the photos are lost.
    const photos = await photoPicker.recoverPendingPhotos().catch(() => []);
    const { tripId } = target;
    if (target.type === 'album') {
      navigation.navigate('Trip', { tripId, screen: 'Album', params: { recoveredPhotos: photos } });
    } else {
      const { subject, editedValues } = target;
      navigation.navigate('Trip', { tripId });
      navigation.navigate('ItemEditor', { tripId, ...subject, recovery: { editedValues, photos } });
    }
  });

  useEffect(() => void recoverPick(), []);
}
