import { buildPlan, getItemByTitle } from '../../../test/planFactories';
import { layOutMarkers } from './markerLayout';
import { projectToPoint, unprojectPoint } from './projection';
import { listDayRoutes } from './routes';

const VIEWPORT = { center: { lat: 0, lon: 0 }, zoom: 12 };

/** Lays out one day whose stops are at the given offsets in dp from the centre. */
function layOutStops(offsetsByTitle: Record<string, [number, number]>, selectedTitle?: string) {
  const center = projectToPoint(VIEWPORT.center, VIEWPORT.zoom);
  const timeline = buildPlan(
    Object.entries(offsetsByTitle).map(([title, [x, y]]) => ({
      title,
      ...unprojectPoint({ x: center.x + x, y: center.y + y }, VIEWPORT.zoom),
    })),
  );
  const { stops, plannedPath } = listDayRoutes(timeline.days)[0]!;
  const selectedItemId = selectedTitle ? getItemByTitle(timeline, selectedTitle).id : null;
  return layOutMarkers({ stops, selectedItemId, measuredPath: plannedPath, viewport: VIEWPORT });
}

describe('layOutMarkers', () => {
  it('merges a pin into the earlier one that it overlaps', () => {
    const { pins } = layOutStops({ Hotel: [0, 0], Cafe: [10, 10] });

    expect(pins).toMatchObject([{ stop: { symbol: '1' }, coveredStops: [{ symbol: '2' }] }]);
  });

  it('never covers the selected stop', () => {
    const { pins } = layOutStops({ Hotel: [0, 0], Cafe: [10, 10] }, 'Cafe');

    expect(pins.map(({ stop }) => stop.item.title)).toEqual(['Cafe']);
  });

  it('puts each label on a free side, or omits it', () => {
    const { pins } = layOutStops({ Hotel: [0, -40], Cafe: [0, 0], Park: [0, 40] });

    expect(pins.map((pin) => pin.labelSide)).toEqual(['above', null, 'below']);
  });

  it('omits a pin far outside the screen', () => {
    const { pins } = layOutStops({ Hotel: [0, 0], Airport: [5000, 0] });

    expect(pins.map(({ stop }) => stop.item.title)).toEqual(['Hotel']);
  });

  it('labels only a leg that has room for its distance', () => {
    const { distanceLabels } = layOutStops({ Hotel: [0, 0], Cafe: [60, 0], Park: [260, 0] });

    expect(distanceLabels.map((label) => Math.round(label.distanceMeters))).toEqual([7635]);
  });
});
