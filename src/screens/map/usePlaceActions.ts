import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { useToast } from '@/components/feedback/useToast';
import { buildUpdateChanges } from '@/domain/changes/buildChanges';
import { buildMapsUrl } from '@/domain/map/mapsUrl';
import type { Coordinates } from '@/domain/places/coordinates';
import { useTripId } from '@/navigation/TripIdContext';
import type { TripTabProps } from '@/navigation/types';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';
import { useServices } from '@/services/ServicesContext';

interface PlaceActions {
  openInMaps: (item: Item) => void;
  showInTimeline: (item: Item) => void;
  savePin: (item: Item, position: Coordinates) => void;
}

export function usePlaceActions(): PlaceActions {
  const { t } = useTranslation('map');
  const { links, platform } = useServices();
  const navigation = useNavigation<TripTabProps<'Map'>['navigation']>();
  const applyEdit = useUndoableEdit(useTripId());
  const showToast = useToast();

  return {
    openInMaps({ placeName, title, lat, lon }) {
      links
        .openExternalUrl(buildMapsUrl({ name: placeName ?? title, lat, lon }, platform))
        .catch(() => showToast({ icon: 'alert-circle-outline', message: t('stop.noMapsApp') }));
    },
    showInTimeline(item) {
      navigation.navigate('Timeline', { focus: { day: item.day, itemId: item.id } });
    },
    savePin(item, { lat, lon }) {
      applyEdit(buildUpdateChanges('items', item, { lat, lon }), t('placement.saved'), item.title);
    },
  };
}
