import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { buildUpdateChanges } from '@/domain/changes/buildChanges';
import type { Coordinates } from '@/domain/places/coordinates';
import { useTripId } from '@/navigation/TripIdContext';
import type { TripTabProps } from '@/navigation/types';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';

import { useOpenInMaps } from './useOpenInMaps';

interface PlaceActions {
  openInMaps: (item: Item) => void;
  showInTimeline: (item: Item) => void;
  savePin: (item: Item, position: Coordinates) => void;
}

export function usePlaceActions(): PlaceActions {
  const { t } = useTranslation('map');
  const navigation = useNavigation<TripTabProps<'Map'>['navigation']>();
  const applyEdit = useUndoableEdit(useTripId());
  const openPlaceInMaps = useOpenInMaps();

  return {
    openInMaps({ placeName, title, lat, lon }) {
      openPlaceInMaps({ name: placeName ?? title, lat, lon });
    },
    showInTimeline(item) {
      navigation.navigate('Timeline', { focus: { day: item.day, itemId: item.id } });
    },
    savePin(item, { lat, lon }) {
      applyEdit(buildUpdateChanges('items', item, { lat, lon }), t('placement.saved'));
    },
  };
}
