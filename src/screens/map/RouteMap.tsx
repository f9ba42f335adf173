import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useMemo, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Item, Trip } from '@/api/types';
import { IconButton } from '@/components/core/IconButton';
import { useToastClearance } from '@/components/feedback/useToastClearance';
import { Screen } from '@/components/layout/Screen';
import { layOutMarkers, type PinLayout } from '@/domain/map/markerLayout';
import type { RouteStop } from '@/domain/map/routes';
import type { Coordinates } from '@/domain/places/coordinates';
import type { MapViewProps } from '@/services/map';
import { useServices } from '@/services/ServicesContext';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { getItemStyle } from '@/theme/icons';
import { useTheme } from '@/theme/useTheme';

import { HeaderScrim } from './HeaderScrim';
import { buildDistanceMarker, buildDraftMarker, buildPinMarker, buildRouteLines } from './mapOverlays';
import { PinDraftCard, type PinDraft } from './PinDraftCard';
import { StopCard } from './StopCard';
import { UnpinnedPlacesChip } from './UnpinnedPlacesChip';
import { useMapCamera } from './useMapCamera';
import type { MapSelection } from './useMapSelection';

interface RouteMapProps {
  MapView: ComponentType<MapViewProps>;
  trip: Trip;
  selection: MapSelection;
  header: ReactNode;
}

export function RouteMap({ MapView, trip, selection, header }: RouteMapProps): ReactElement {
  const { routes, stops, selectedStop, selectItem } = selection;
  const { t } = useTranslation('map');
  const { colors, isDark, sizes, spacing } = useTheme();
  const { locale } = useServices();
  const styles = useStyles();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const [draft, setDraft] = useState<PinDraft | null>(null);
  const camera = useMapCamera(trip, selection, Boolean(draft?.position));
  const positions = useMemo(() => stops.map(({ item }) => item), [stops]);
  const unpinnedItems = routes.flatMap((route) => route.unpinnedItems);
  useToastClearance(useBottomTabBarHeight() + footerHeight - spacing.md);

  function startDraft(item: Item): void {
    setDraft({ item, position: null });
    selectItem(item.id);
    const sameDayPositions = positions.filter(({ day }) => day === item.day);
    if (sameDayPositions.length > 0) camera.fitPositions(sameDayPositions);
  }

  function moveDraft({ lat, lon }: Coordinates): void {
    if (draft) setDraft({ ...draft, position: { lat, lon } });
  }

  function handlePinPress({ stop, coveredStops }: PinLayout): void {
    if (draft) return moveDraft(stop.item);
    selectItem(stop.item.id);
    if (coveredStops.length > 0) camera.fitPositions([stop, ...coveredStops].map(({ item }) => item));
  }

  function showStop({ item }: RouteStop): void {
    selectItem(item.id);
    camera.revealPosition(item);
  }

  const hasFitButton = !draft && !camera.isShowingAllStops;
  const activeRoute = routes.find((route) => selectedStop && route.stops.includes(selectedStop));
  const { pins, distanceLabels, getPinPosition } = layOutMarkers({
    stops,
    selectedItemId: selectedStop?.item.id ?? null,
    measuredPath: activeRoute?.plannedPath ?? [],
    viewport: camera.viewport,
    frameSize: camera.frameSize,
    cornerControlSize: hasFitButton ? sizes.touchTarget + spacing.gutter : 0,
  });
  const markers = [
    ...distanceLabels.map((label) => buildDistanceMarker(label, locale)),
    ...pins.map((pin) => ({
      ...buildPinMarker({
        ...pin,
        isSelected: !draft && pin.stop === selectedStop,
        // Each day numbers its stops from 1, so only one day shows numbers.
        icon: pin.stop.item.day === selectedStop?.item.day ? undefined : getItemStyle(pin.stop.item).icon,
      }),
      onPress: () => handlePinPress(pin),
    })),
    ...(draft?.position ? [buildDraftMarker(draft.item, draft.position)] : []),
  ];
  const appearance = isDark ? 'dark' : 'light';

  return (
    <Screen>
      <MapView
        // Android reads the appearance once, and caches each marker's bitmap.
        key={appearance}
        appearance={appearance}
        targetViewport={camera.targetViewport}
        markers={markers}
        lines={buildRouteLines(routes, activeRoute, getPinPosition, colors)}
        tilePositions={positions}
        insets={{ top: headerHeight, bottom: footerHeight }}
        onViewportChange={camera.handleViewportChange}
        onPress={moveDraft}
      />
      <HeaderScrim onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
        {header}
      </HeaderScrim>
      <View style={styles.frame} onLayout={camera.handleFrameLayout}>
        {hasFitButton && (
          <IconButton
            icon="fit-to-screen-outline"
            label={t('showAllPins')}
            onPress={camera.fitAllStops}
            style={styles.fitButton}
          />
        )}
      </View>
      <View style={styles.footer} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
        {draft ? (
          <PinDraftCard
            trip={trip}
            draft={draft}
            onFind={(position) => {
              moveDraft(position);
              camera.fitPositions([position]);
            }}
            onClose={() => setDraft(null)}
          />
        ) : (
          <>
            {unpinnedItems.length > 0 && (
              <UnpinnedPlacesChip trip={trip} items={unpinnedItems} onSelect={startDraft} />
            )}
            {selectedStop && (
              <StopCard trip={trip} stop={selectedStop} stops={stops} onStopChange={showStop} />
            )}
          </>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ shadows, spacing }) => ({
  frame: { flex: 1, pointerEvents: 'box-none' },
  fitButton: { position: 'absolute', top: spacing.xs, right: spacing.gutter, boxShadow: shadows.card },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    pointerEvents: 'box-none',
  },
}));
