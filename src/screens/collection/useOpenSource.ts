import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { Source } from '@/domain/collection/types';
import { useTripId } from '@/navigation/TripIdContext';
import type { TripTabProps } from '@/navigation/types';

/** The returned function opens an album entry, or scrolls the timeline to an item or option. */
export function useOpenSource(): (source: Source) => void {
  const navigation = useNavigation<TripTabProps<'Collection'>['navigation']>();
  const tripId = useTripId();

  return function openSource({ type, id }) {
    // A change of tab leaves the search field focused.
    Keyboard.dismiss();
    if (type === 'album') navigation.navigate('AlbumEntry', { tripId, entryId: id });
    else navigation.navigate('Timeline', { focus: type === 'item' ? { itemId: id } : { optionId: id } });
  };
}
