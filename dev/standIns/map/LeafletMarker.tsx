import { noop } from 'es-toolkit';
import { DivIcon, Marker, type LatLngTuple, type Map as LeafletMap } from 'leaflet';
import { useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '@/services/map';

/** Leaflet adds a marker's vertical position in pixels to its z-index. */
const Z_INDEX_STEP = 10_000;

interface LeafletMarkerProps {
  map: LeafletMap;
  latLng: LatLngTuple;
  marker: MapMarker;
}

export function LeafletMarker({ map, latLng: [lat, lon], marker }: LeafletMarkerProps): ReactElement {
  const { content, frame, zIndex, accessibilityLabel, onPress } = marker;
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const icon = new DivIcon({ html: element, className: '', iconSize: [0, 0] });
    const layer = new Marker([lat, lon], { icon, keyboard: false, zIndexOffset: zIndex * Z_INDEX_STEP });
    // A layer with a click listener keeps the click from the map.
    layer.on('click', noop).addTo(map);
    return () => void layer.remove();
  }, [map, element, lat, lon, zIndex]);

  const style = { translate: frame ? `-${frame.anchor.x}px -${frame.anchor.y}px` : '-50% -50%' };
  return createPortal(
    onPress ? (
      <button className="map-marker" style={style} aria-label={accessibilityLabel} onClick={onPress}>
        {content}
      </button>
    ) : (
      <div className="map-marker" style={style} role="img" aria-label={accessibilityLabel}>
        {content}
      </div>
    ),
    element,
  );
}
