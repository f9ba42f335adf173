import {
  applyEdit,
  buildPlan,
  buildPricedOption,
  buildTimes,
  getOptionByName,
  listDayTitles,
} from '../../../test/planFactories';
import { deleteBranch, flattenBranch } from './editBranches';

describe('deleteBranch', () => {
  it('deletes its options and their items', () => {
    const timeline = buildPlan([{ options: [buildPricedOption('Ramen', 30)] }, { title: 'Taxi' }]);

    const { snapshot } = applyEdit(timeline, deleteBranch(timeline, timeline.branches[0]));

    expect(snapshot).toMatchObject({ branches: [], options: [], items: [{ title: 'Taxi' }] });
  });
});

describe('flattenBranch', () => {
  const keepOption = (timeline, name) =>
    applyEdit(timeline, flattenBranch(timeline, getOptionByName(timeline, name)));

  it("replaces the branch with one option's items", () => {
    const options = [
      buildPricedOption('Ramen', 30),
      { name: 'Café', items: [{ title: 'Tea' }, { title: 'Cake' }] },
    ];
    const timeline = buildPlan([{ title: 'Park' }, { options }, { title: 'Taxi' }]);

    expect(listDayTitles(keepOption(timeline, 'Café'))).toEqual(['Park', 'Tea', 'Cake', 'Taxi']);
  });

  it('merges the items into the main line in time order', () => {
    const items = [
      { title: 'Hike', ...buildTimes('09:00') },
      { title: 'Spa', ...buildTimes('15:00') },
    ];
    const timeline = buildPlan([
      { options: [{ name: 'A', items }] },
      { title: 'Lunch', ...buildTimes('12:00') },
    ]);

    expect(listDayTitles(keepOption(timeline, 'A'))).toEqual(['Hike', 'Lunch', 'Spa']);
  });
});
