import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { Item, Trip } from '@/api/types';
import { ActionSheet } from '@/components/feedback/ActionSheet';
import { useScrollContentStyles } from '@/components/layout/ScrollContent';
import type { DayRoute } from '@/domain/map/routes';
import { hasCoordinates } from '@/domain/places/coordinates';

import { PinSearchSheet } from './PinSearchSheet';
import { PlaceListDay } from './PlaceListDay';
import { usePlaceActions } from './usePlaceActions';

interface PlaceListProps {
  trip: Trip;
  routes: DayRoute[];
}

/** The map's content as a list. It replaces the map in a build that cannot show one. */
export function PlaceList({ trip, routes }: PlaceListProps): ReactElement {
  const { t } = useTranslation('map');
  const { openInMaps, showInTimeline, savePin } = usePlaceActions();
  const styles = useScrollContentStyles();
  const [menuItem, setMenuItem] = useState<Item | null>(null);
  const [searchItem, setSearchItem] = useState<Item | null>(null);

  return (
    <>
      <FlatList
        data={routes}
        keyExtractor={({ day }) => day.date}
        initialNumToRender={4}
        renderItem={({ item: route }) => <PlaceListDay trip={trip} route={route} onItemPress={setMenuItem} />}
        contentContainerStyle={styles.content}
      />
      {menuItem && (
        <ActionSheet
          isVisible
          title={menuItem.title}
          onClose={() => setMenuItem(null)}
          actions={[
            {
              label: t('stop.openInMaps'),
              icon: 'navigation-variant-outline',
              onPress: () => openInMaps(menuItem),
            },
            {
              label: t('stop.showInTimeline'),
              icon: 'source-branch',
              onPress: () => showInTimeline(menuItem),
            },
            {
              label: t('unpinned.addPin'),
              icon: 'map-marker-plus-outline',
              isHidden: hasCoordinates(menuItem),
              onPress: () => setSearchItem(menuItem),
            },
          ]}
        />
      )}
      {searchItem && (
        <PinSearchSheet
          trip={trip}
          item={searchItem}
          onFind={(position) => savePin(searchItem, position)}
          onClose={() => setSearchItem(null)}
        />
      )}
    </>
  );
}
