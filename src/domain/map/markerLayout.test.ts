import { buildItem } from '../../../test/factories';
import { buildPlan, getItemByTitle } from '../../../test/planFactories';
import { getPinLabel, layOutMarkers } from './markerLayout';
import { projectToPoint, unprojectPoint } from './projection';
import { listDayRoutes } from './routes';

const VIEWPORT = { center: { lat: 0, lon: 0 }, zoom: 12 };
/** A layout event also holds the frame's position, which must not shift it. */
const FRAME_LAYOUT = { x: 0, y: 160, width: 390, height: 520 };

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
  return layOutMarkers({
    stops,
    selectedItemId,
    measuredPath: plannedPath,
    viewport: VIEWPORT,
    frameSize: FRAME_LAYOUT,
  });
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

  it('puts each label on a free side', () => {
    const { pins } = layOutStops({ Hotel: [0, -50], Cafe: [0, 0], Park: [0, 50] });

    expect(pins.map((pin) => pin.labelSide)).toEqual(['above', 'right', 'below']);
  });

  it('prefers a side that the route does not cross', () => {
    const { pins } = layOutStops({ Hotel: [0, 0], Cafe: [30, 200] });

    expect(pins.map((pin) => pin.labelSide)).toEqual(['above', 'below']);
  });

  it('omits a label that has no free side', () => {
    const { pins } = layOutStops({
      Cafe: [0, 0],
      Hotel: [0, -50],
      Park: [0, 50],
      Zoo: [50, 0],
      Pier: [-50, 0],
    });

    expect(pins[0]!.labelSide).toBeNull();
  });

  it('omits a label that would seem to name the pin below it', () => {
    const { pins } = layOutStops({ 'Central Station': [180, 0], Zoo: [110, 45], Pier: [120, -45] });

    expect(pins[0]!.labelSide).toBeNull();
  });

  it('keeps the label of a pin at the edge inside the frame', () => {
    const { pins } = layOutStops({ 'Central Station': [180, 0] });

    expect(pins[0]!.labelSide).toBe('left');
  });

  it('puts the label of a pin at the bottom edge above it', () => {
    const { pins } = layOutStops({ Pier: [0, 240] });

    expect(pins[0]!.labelSide).toBe('above');
  });

  it('keeps the label of a pin beyond the edge outside the frame', () => {
    const { pins } = layOutStops({ 'Central Station': [220, 0] });

    expect(pins[0]!.labelSide).toBe('right');
  });

  it('keeps a gap between labels', () => {
    const { pins } = layOutStops({ Hotel: [0, 0], Tower: [54, 0] });

    expect(pins.map((pin) => pin.labelSide)).toEqual(['below', 'above']);
  });

  it('keeps a label clear of the selection ring of another pin', () => {
    const { pins } = layOutStops({ Cafe: [0, 65], Hotel: [0, 0] }, 'Cafe');

    expect(pins.map((pin) => pin.labelSide)).toEqual(['below', 'above']);
  });

  it('allows for the width of Japanese labels', () => {
    const { pins } = layOutStops({ 伏見稲荷大社: [0, 0], 東福寺通天橋: [80, 0] });

    expect(pins.map((pin) => pin.labelSide)).toEqual(['below', 'above']);
  });

  it('ends the lines to a covered stop at the pin that covers it', () => {
    const { pins, getPinPosition } = layOutStops({ Hotel: [0, 0], Cafe: [30, 0] });

    expect(getPinPosition(pins[0]!.coveredStops[0]!.item)).toMatchObject({ title: 'Hotel' });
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

it.each([
  ['Haruka express', 'Haruka express'],
  ['Haruka express to Kyoto', 'Kyoto Station'],
])('labels "%s" at Kyoto Station as "%s"', (title, expected) => {
  expect(getPinLabel(buildItem({ title, placeName: 'Kyoto Station' }))).toBe(expected);
});
