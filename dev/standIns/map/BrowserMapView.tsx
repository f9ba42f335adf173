import 'leaflet/dist/leaflet.css';
import './map.css';

import {
  LayerGroup,
  Map as LeafletMap,
  Polyline,
  type LatLng,
  type LatLngTuple,
  type LeafletEventHandlerFnMap,
} from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { unwrapLongitude } from '@/domain/map/projection';
import type { Viewport } from '@/domain/map/viewport';
import type { Coordinates } from '@/domain/places/coordinates';
import type { MapViewProps } from '@/services/map';
import { darkColors } from '@/theme/colors';
import { mapColors } from '@/theme/mapColors';

import { BundledTileLayer } from './BundledTileLayer';
import { LeafletMarker } from './LeafletMarker';

const GRID_COLORS = { light: mapColors.light.land, dark: darkColors.background };

/** Leaflet repeats the tiles across the antimeridian, but draws a layer only at its literal longitude. */
function toLatLng({ lat, lon }: Coordinates, centerLon: number): LatLngTuple {
  return [lat, unwrapLongitude(lon, centerLon)];
}

function toCoordinates(latLng: LatLng): Coordinates {
  return { lat: latLng.lat, lon: latLng.wrap().lng };
}

/** Draws the bundled tiles, and a dotted grid at the zoom where a phone shows its own map. */
export function BrowserMapView({
  targetViewport,
  markers,
  lines,
  appearance,
  insets,
  onViewportChange,
  onPress,
}: MapViewProps): ReactElement {
  const [map, setMap] = useState<LeafletMap | null>(null);
  const centerOffsetY = (insets.top - insets.bottom) / 2;
  const centerLon = targetViewport.center.lon;

  const mountMap = useCallback((container: HTMLDivElement) => {
    const options = {
      zoomControl: false,
      attributionControl: false,
      zoomAnimation: false,
      zoomSnap: 0,
      minZoom: 1,
      maxZoom: 19,
    };
    const mountedMap = new LeafletMap(container, options);
    setMap(mountedMap);
    return () => void mountedMap.remove();
  }, []);

  const moveMap = useEffectEvent((leafletMap: LeafletMap, { center, zoom }: Viewport) => {
    const centerPoint = leafletMap.project([center.lat, center.lon], zoom).subtract([0, centerOffsetY]);
    leafletMap.invalidateSize().setView(leafletMap.unproject(centerPoint, zoom), zoom, { animate: false });
  });

  useEffect(() => {
    if (!map) return;
    const handlers: LeafletEventHandlerFnMap = {
      click: (event) => onPress(toCoordinates(event.latlng)),
      moveend() {
        const center = map.containerPointToLatLng(map.getSize().divideBy(2).add([0, centerOffsetY]));
        onViewportChange({ center: toCoordinates(center), zoom: map.getZoom() });
      },
    };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map, centerOffsetY, onPress, onViewportChange]);

  // Runs after the effect above, so that `moveend` reports this move too.
  useEffect(() => {
    if (map) moveMap(map, targetViewport);
  }, [map, targetViewport]);

  useEffect(() => {
    if (!map) return;
    const layer = new BundledTileLayer(appearance).addTo(map);
    return () => void layer.remove();
  }, [map, appearance]);

  useEffect(() => {
    if (!map) return;
    const polylines = lines.map(({ path, color, width, isDotted }) => {
      const latLngs = path.map((position) => toLatLng(position, centerLon));
      return new Polyline(latLngs, {
        color,
        weight: width,
        dashArray: isDotted ? '1 9' : '',
        interactive: false,
      });
    });
    const layer = new LayerGroup(polylines).addTo(map);
    return () => void layer.remove();
  }, [map, lines, centerLon]);

  return (
    <>
      <div ref={mountMap} className="map" style={{ backgroundColor: GRID_COLORS[appearance] }} />
      {map &&
        markers.map((marker) => (
          <LeafletMarker
            key={marker.key}
            map={map}
            latLng={toLatLng(marker.position, centerLon)}
            marker={marker}
          />
        ))}
    </>
  );
}
