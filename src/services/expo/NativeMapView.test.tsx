import { fireEvent, renderAsync, screen } from '@testing-library/react-native';

import type { MapMarker } from '../map';
import { extractTiles } from './extractTiles';
import { NativeMapView } from './NativeMapView';

jest.mock('./extractTiles', () => ({ extractTiles: jest.fn() }));
jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props: object) => <View testID="map" {...props} />,
    Marker: (props: object) => <View testID="marker" {...props} />,
    UrlTile: (props: object) => <View testID="tiles" {...props} />,
  };
});

const URL_TEMPLATE = 'file:///cache/tile-{z}-{x}-{y}.webp';
const COORDINATE = { latitude: 35, longitude: 135 };

async function renderMap(markers: MapMarker[] = []) {
  const onPress = jest.fn();
  await renderAsync(
    <NativeMapView
      targetViewport={{ center: { lat: 35, lon: 135 }, zoom: 5 }}
      markers={markers}
      lines={[]}
      tilePositions={[]}
      appearance="light"
      insets={{ top: 0, bottom: 0 }}
      onViewportChange={jest.fn()}
      onPress={onPress}
    />,
  );
  return { onPress };
}

describe('NativeMapView', () => {
  beforeEach(() => {
    jest.mocked(extractTiles).mockResolvedValue({ urlTemplate: URL_TEMPLATE, writtenCount: 85 });
  });

  it('overlays the extracted tiles up to their last zoom', async () => {
    await renderMap();

    expect(screen.getByTestId('tiles').props).toMatchObject({ urlTemplate: URL_TEMPLATE, maximumZ: 6 });
  });

  it("shows the phone's own map if the extraction fails", async () => {
    jest.mocked(extractTiles).mockRejectedValue(new Error('No space left on device'));

    await renderMap();

    expect(screen.getByTestId('map')).toBeEmptyElement();
  });

  it("converts a marker's frame to the anchors of Google Maps and Apple Maps", async () => {
    const frame = { width: 100, height: 80, anchor: { x: 25, y: 60 } };
    await renderMap([
      {
        key: 'pin',
        position: { lat: 35, lon: 135 },
        content: <></>,
        frame,
        zIndex: 1,
        accessibilityLabel: 'Pin',
      },
    ]);

    expect(screen.getByTestId('marker').props).toMatchObject({
      anchor: { x: 0.25, y: 0.75 },
      centerOffset: { x: 25, y: -20 },
    });
  });

  it('reports the position of a press', async () => {
    const { onPress } = await renderMap();

    fireEvent.press(screen.getByTestId('map'), { nativeEvent: { coordinate: COORDINATE } });

    expect(onPress).toHaveBeenCalledWith({ lat: 35, lon: 135 });
  });

  it('ignores a press that iOS propagates from a marker', async () => {
    const { onPress } = await renderMap();

    fireEvent.press(screen.getByTestId('map'), {
      nativeEvent: { action: 'marker-press', coordinate: COORDINATE },
    });

    expect(onPress).not.toHaveBeenCalled();
  });
});
