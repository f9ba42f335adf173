import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Item, Trip } from '@/api/types';
import { Chip } from '@/components/core/Chip';
import { IconButton } from '@/components/core/IconButton';
import type { DayRoute } from '@/domain/map/routes';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { UnpinnedPlacesSheet } from './UnpinnedPlacesSheet';

interface MapControlsProps {
  trip: Trip;
  routes: DayRoute[];
  onAddPin: (item: Item) => void;
  onFitAll: () => void;
}

export function MapControls({ trip, routes, onAddPin, onFitAll }: MapControlsProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unpinnedItems = routes.flatMap((route) => route.unpinnedItems);

  return (
    <View style={styles.row}>
      {unpinnedItems.length > 0 && (
        <Chip
          isAction
          icon="map-marker-plus-outline"
          label={t('unpinned.button', { count: unpinnedItems.length })}
          onPress={() => setIsSheetOpen(true)}
          style={styles.chip}
        />
      )}
      <IconButton
        icon="fit-to-screen-outline"
        label={t('showAllPins')}
        onPress={onFitAll}
        style={styles.fitButton}
      />
      {isSheetOpen && (
        <UnpinnedPlacesSheet
          trip={trip}
          items={unpinnedItems}
          onSelect={onAddPin}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
  chip: { flexShrink: 1 },
  fitButton: { marginLeft: 'auto', boxShadow: shadows.card },
}));
