import { buildPlan, type NodeSpec } from '../../../test/planFactories';
import { listDayRoutes, type PinnedItem } from './routes';

function buildPlace(title: string, lat = 52.5) {
  return { title, lat, lon: 13.4 };
}

function buildRoute(nodeSpecs: NodeSpec[]) {
  return listDayRoutes(buildPlan(nodeSpecs).days)[0]!;
}

function buildBranchRoute({ isChosen }: { isChosen: boolean }) {
  const options = [
    { name: 'Sun', isChosen, items: [buildPlace('Park')] },
    { name: 'Rain', items: [buildPlace('Museum')] },
  ];
  return buildRoute([buildPlace('Hotel'), { options }, buildPlace('Dinner')]);
}

function listTitles(path: PinnedItem[]) {
  return path.map((item) => item.title);
}

describe('listDayRoutes', () => {
  it('numbers the planned stops and gives an unchosen option its letter', () => {
    const { stops } = buildBranchRoute({ isChosen: true });

    expect(stops.map(({ symbol, item }) => `${symbol} ${item.title}`)).toEqual([
      '1 Hotel',
      '2 Park',
      '3 Dinner',
      'B Museum',
    ]);
  });

  it('leads an unchosen option from the stop before its branch to the stop after it', () => {
    const { alternativePaths } = buildBranchRoute({ isChosen: true });

    expect(alternativePaths.map(listTitles)).toEqual([['Hotel', 'Museum', 'Dinner']]);
  });

  it('leaves every option of an undecided branch off the planned path', () => {
    const { plannedPath } = buildBranchRoute({ isChosen: false });

    expect(listTitles(plannedPath)).toEqual(['Hotel', 'Dinner']);
  });

  it('measures each stop from the previous one', () => {
    const { stops } = buildRoute([buildPlace('Hotel', 52.5), buildPlace('Park', 52.51)]);

    expect(stops.map((stop) => stop.distanceMeters)).toEqual([null, expect.closeTo(1112, 0)]);
  });

  it('lists a named place without coordinates as unpinned', () => {
    const { unpinnedItems } = buildRoute([{ title: 'Nap' }, { title: 'Lunch', placeName: 'Curry 36' }]);

    expect(unpinnedItems.map((item) => item.title)).toEqual(['Lunch']);
  });

  it('omits a day without a place', () => {
    expect(listDayRoutes(buildPlan([{ title: 'Nap' }]).days)).toEqual([]);
  });
});
