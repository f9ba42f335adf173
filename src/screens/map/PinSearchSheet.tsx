import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item, Trip } from '@/api/types';
import { EMPTY_PLACE } from '@/components/fields/placeValue';
import { hasCoordinates, type Coordinates } from '@/domain/places/coordinates';
import { PlaceSearchSheet } from '@/screens/places/PlaceSearchSheet';

interface PinSearchSheetProps {
  trip: Trip;
  item: Item;
  onFind: (position: Coordinates) => void;
  onClose: () => void;
}

/** Finds coordinates for `item` from a search result, pasted coordinates or a map link. */
export function PinSearchSheet({ trip, item, onFind, onClose }: PinSearchSheetProps): ReactElement {
  const { t } = useTranslation('map');
  return (
    <PlaceSearchSheet
      title={t('placement.title', { name: item.placeName })}
      trip={trip}
      value={EMPTY_PLACE}
      isPinRequired
      onChange={(place) => {
        if (hasCoordinates(place)) onFind(place);
      }}
      onClose={onClose}
    />
  );
}
