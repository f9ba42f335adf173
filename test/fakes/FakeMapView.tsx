import { Pressable, View } from 'react-native';

import type { MapViewProps } from '@/services/map';

/** The position that a press on the map reports. */
export const PRESSED_POSITION = { lat: 35.0037, lon: 135.7751 };

export function FakeMapView({ markers, onPress }: MapViewProps) {
  return (
    <View>
      <Pressable role="button" aria-label="Map surface" onPress={() => onPress(PRESSED_POSITION)} />
      {markers.map((marker) => (
        <Pressable
          key={marker.key}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}
