import { buildItem } from '../../../test/factories';
import { buildTimes } from '../../../test/planFactories';
import { getDefaultBranchLabel } from './defaultBranchLabel';

it.each([
  { kind: 'sight', time: '15:00', expected: 'Afternoon' },
  { kind: 'stay', time: '15:00', expected: 'Where to stay' },
  { kind: 'meal', time: null, expected: 'Where to eat' },
] as const)(
  'labels a branch whose first item is a $kind at $time as $expected',
  ({ kind, time, expected }) => {
    expect(getDefaultBranchLabel(buildItem({ kind, ...(time && buildTimes(time)) }))).toBe(expected);
  },
);
