import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Item, Trip } from '@/api/types';
import { Chip } from '@/components/core/Chip';

import { UnpinnedPlacesSheet } from './UnpinnedPlacesSheet';

interface UnpinnedPlacesChipProps {
  trip: Trip;
  items: Item[];
  onSelect: (item: Item) => void;
}

export function UnpinnedPlacesChip({ trip, items, onSelect }: UnpinnedPlacesChipProps): ReactElement {
  const { t } = useTranslation('map');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Chip
        isAction
        icon="map-marker-plus-outline"
        label={t('unpinned.button', { count: items.length })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.chip}
      />
      {isSheetOpen && (
        <UnpinnedPlacesSheet
          trip={trip}
          items={items}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start' } });
