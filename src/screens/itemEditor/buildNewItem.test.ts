import { FIRST_DAY } from '../../../test/factories';
import { buildPlan, buildTimes, getOptionByName } from '../../../test/planFactories';
import { buildNewItem } from './buildNewItem';

const DINNER = { kind: 'meal' as const, ...buildTimes('19:00', '21:00') };

function buildItemInOption(name: string) {
  const timeline = buildPlan([{ options: [{ name: 'A', items: [DINNER], isChosen: true }, { name: 'B' }] }]);
  return buildNewItem(timeline, { day: FIRST_DAY, optionId: getOptionByName(timeline, name).option.id });
}

it('gives the first item of an option the kind and times of the chosen alternative', () => {
  expect(buildItemInOption('B')).toMatchObject({ ...DINNER, title: '' });
});

it('gives a further item of an option no times', () => {
  expect(buildItemInOption('A')).toMatchObject({ kind: 'sight', startAt: null, endAt: null });
});
