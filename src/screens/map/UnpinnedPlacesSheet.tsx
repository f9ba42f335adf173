import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Item, Trip } from '@/api/types';
import { Icon } from '@/components/core/Icon';
import { ItemIcon } from '@/components/core/ItemIcon';
import { ListRow } from '@/components/core/ListRow';
import { Sheet } from '@/components/feedback/Sheet';
import { formatTripDay } from '@/components/fields/formatTripDay';

interface UnpinnedPlacesSheetProps {
  trip: Trip;
  items: Item[];
  onSelect: (item: Item) => void;
  onClose: () => void;
}

export function UnpinnedPlacesSheet({
  trip,
  items,
  onSelect,
  onClose,
}: UnpinnedPlacesSheetProps): ReactElement {
  const { t } = useTranslation('map');
  return (
    <Sheet isVisible title={t('unpinned.title')} subtitle={t('unpinned.subtitle')} onClose={onClose}>
      <View>
        {items.map((item) => (
          <ListRow
            key={item.id}
            isPadded={false}
            leading={<ItemIcon item={item} />}
            title={item.placeName ?? item.title}
            subtitle={`${formatTripDay(item.day, trip)} · ${item.title}`}
            trailing={<Icon name="map-marker-plus-outline" color="primary" />}
            onPress={() => onSelect(item)}
          />
        ))}
      </View>
    </Sheet>
  );
}
