import { difference, uniqBy, windowed } from 'es-toolkit';

import type { Item } from '@/api/types';
import { type DistanceLabelLayout } from '@/domain/map/markerLayout';
import type { DayRoute, PinnedItem } from '@/domain/map/routes';
import { formatCoordinates, formatDistance, type Coordinates } from '@/domain/places/coordinates';
import { i18n } from '@/i18n/i18n';
import type { MapLine, MapMarker } from '@/services/map';
import type { DeviceLocale } from '@/services/types';
import type { Colors } from '@/theme/colors';

import { DistanceLabel } from './DistanceLabel';
import { getPinFrame, MapPin, type MapPinProps } from './MapPin';

const Z_INDEXES = { distanceLabel: 1, pin: 2, selectedPin: 3 };

export function buildPinMarker(pin: MapPinProps): MapMarker {
  const { item, symbol } = pin.stop;
  const count = pin.coveredStops.length;
  return {
    key: [item.id, item.kind, pin.label, symbol, count, pin.labelSide, pin.isSelected, pin.icon].join(),
    position: item,
    content: <MapPin {...pin} />,
    frame: getPinFrame(pin),
    zIndex: pin.isSelected ? Z_INDEXES.selectedPin : Z_INDEXES.pin,
    accessibilityLabel: i18n.t(count > 0 ? 'map:clusterLabel' : 'map:pinLabel', {
      symbol,
      title: item.title,
      count,
    }),
  };
}

/** The pin that the user has put on the map and not yet saved. */
export function buildDraftMarker(item: Item, position: Coordinates): MapMarker {
  const stop = {
    item: { ...item, lat: position.lat, lon: position.lon },
    symbol: '+',
    unchosenOption: null,
    distanceMeters: null,
  };
  return {
    ...buildPinMarker({
      stop,
      coveredStops: [],
      label: item.title,
      labelSide: null,
      icon: 'plus-thick',
      isSelected: true,
    }),
    accessibilityLabel: i18n.t('map:placement.newPin'),
  };
}

export function buildDistanceMarker(
  { id, position, distanceMeters }: DistanceLabelLayout,
  locale: DeviceLocale,
): MapMarker {
  const text = formatDistance(distanceMeters, locale);
  return {
    key: [id, text].join(),
    position,
    content: <DistanceLabel text={text} />,
    zIndex: Z_INDEXES.distanceLabel,
    accessibilityLabel: text,
  };
}

/** Draws `activeRoute` in full, with its alternatives, and each other route as a thin line. */
export function buildRouteLines(
  routes: DayRoute[],
  activeRoute: DayRoute | undefined,
  getPinPosition: (item: PinnedItem) => Coordinates,
  colors: Colors,
): MapLine[] {
  const buildLines = (paths: PinnedItem[][], style: Omit<MapLine, 'key' | 'path'>): MapLine[] =>
    paths
      .filter((path) => path.length > 1)
      .map((path) => ({
        key: [style.color, ...path.map((item) => item.id)].join(),
        path: path.map(getPinPosition),
        ...style,
      }));
  const hasOwnPin = (item: PinnedItem): boolean => getPinPosition(item) === item;
  const visibleAlternativePaths =
    activeRoute?.alternativePaths.filter((path) =>
      difference(path, activeRoute.plannedPath).some(hasOwnPin),
    ) ?? [];
  // Dots that are drawn twice look ragged, so a leg that options share is drawn once.
  const alternativeLegs = uniqBy(
    visibleAlternativePaths.flatMap((path) => windowed(path, 2)),
    (leg) => leg.map(getPinPosition).map(formatCoordinates).sort().join(),
  );
  const otherPaths = routes.filter((route) => route !== activeRoute).map((route) => route.plannedPath);

  return [
    ...buildLines(otherPaths, { color: colors.outline, width: 2, isDotted: false }),
    ...buildLines(alternativeLegs, { color: colors.accent, width: 4, isDotted: true }),
    ...buildLines([activeRoute?.plannedPath ?? []], { color: colors.primary, width: 4, isDotted: false }),
  ];
}
