import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { Marker, Polyline, UrlTile, type LatLng, type MapMarkerProps } from 'react-native-maps';

import { toRegion, toViewport } from '@/domain/map/regions';
import { listRequiredTiles, MAX_TILE_ZOOM } from '@/domain/map/tilePack';
import type { Coordinates } from '@/domain/places/coordinates';
import type { MapAppearance } from '@/theme/mapColors';
import { durationsMs } from '@/theme/metrics';

import type { MapViewProps, MarkerFrame } from '../map';
import { extractTiles } from './extractTiles';

/** On Android a change of `mapPadding` moves the camera, which would end an animation early. */
const MOVE_DURATION_MS = Platform.OS === 'android' ? 0 : durationsMs.slow;
const DOT_PATTERN = [1, 9];
/** With large text the controls can cover the whole map, which would leave no area to fit a region into. */
const MAX_PADDING_RATIO = 0.75;

interface TileSource {
  urlTemplate: string;
  /** Increases when files are added. A mounted overlay does not ask again for a tile that was missing. */
  revision: number;
}

function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

/** Google Maps reads `anchor`, and Apple Maps reads `centerOffset`. */
function getAnchorProps(frame: MarkerFrame | undefined): Pick<MapMarkerProps, 'anchor' | 'centerOffset'> {
  if (!frame) return { anchor: { x: 0.5, y: 0.5 } };
  const { width, height, anchor } = frame;
  return {
    anchor: { x: anchor.x / width, y: anchor.y / height },
    centerOffset: { x: width / 2 - anchor.x, y: height / 2 - anchor.y },
  };
}

function useTileSource(positions: Coordinates[], appearance: MapAppearance): TileSource | null {
  const [source, setSource] = useState<TileSource | null>(null);
  useEffect(() => {
    let isCurrent = true;
    extractTiles(listRequiredTiles(positions), appearance).then(
      ({ urlTemplate, writtenCount }) => {
        if (isCurrent)
          setSource((previous) => ({ urlTemplate, revision: (previous?.revision ?? 0) + writtenCount }));
      },
      // With a full disk, for example, the phone's own map shows at every zoom.
      () => setSource(null),
    );
    return () => {
      isCurrent = false;
    };
  }, [positions, appearance]);
  return source;
}

export function NativeMapView({
  targetViewport,
  markers,
  lines,
  tilePositions,
  appearance,
  insets,
  onViewportChange,
  onPress,
}: MapViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const bottomPadding = Math.min(insets.bottom, height * MAX_PADDING_RATIO - insets.top);
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const tileSource = useTileSource(tilePositions, appearance);

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(toRegion(targetViewport, width), MOVE_DURATION_MS);
  }, [isReady, targetViewport, width]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(targetViewport, width)}
      mapPadding={isReady ? { top: insets.top, bottom: bottomPadding, left: 0, right: 0 } : undefined}
      userInterfaceStyle={appearance}
      // The marker layout assumes a flat map with north at the top.
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => onViewportChange(toViewport(region, width))}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press') onPress({ lat: coordinate.latitude, lon: coordinate.longitude });
      }}
    >
      {tileSource && (
        <UrlTile
          key={`${tileSource.urlTemplate}:${tileSource.revision}`}
          urlTemplate={tileSource.urlTemplate}
          maximumZ={MAX_TILE_ZOOM}
          zIndex={-1}
        />
      )}
      {lines.map((line) => (
        <Polyline
          // iOS stacks overlays in mounting order, so a line is mounted again after the tiles.
          key={`${line.key}:${tileSource?.urlTemplate}:${tileSource?.revision}`}
          coordinates={line.path.map(toLatLng)}
          strokeColor={line.color}
          strokeWidth={line.width}
          lineCap="round"
          lineDashPattern={line.isDotted ? DOT_PATTERN : undefined}
        />
      ))}
      {markers.map((marker) => (
        <Marker
          key={marker.key}
          coordinate={toLatLng(marker.position)}
          {...getAnchorProps(marker.frame)}
          zIndex={marker.zIndex}
          accessibilityLabel={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          {marker.content}
        </Marker>
      ))}
    </MapView>
  );
}
