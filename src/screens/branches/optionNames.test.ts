import { buildPlan, getOptionByName } from '../../../test/planFactories';
import { describeOption } from './optionNames';

it.each([
  { name: 'Indoors', titles: ['Museum'], expected: 'Indoors' },
  { name: 'A', titles: [], expected: 'Option A' },
  { name: 'A', titles: ['Museum'], expected: 'Museum' },
  { name: 'A', titles: ['Museum', 'Park', 'Zoo'], expected: 'Museum + 2 more' },
])('describes the option $name with the items $titles as $expected', ({ name, titles, expected }) => {
  const timeline = buildPlan([{ options: [{ name, items: titles.map((title) => ({ title })) }] }]);

  expect(describeOption(getOptionByName(timeline, name).option)).toBe(expected);
});
