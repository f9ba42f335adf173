import { buildPlan, buildPricedOption, type NodeSpec } from '../../../test/planFactories';
import {
  findDefaultTarget,
  findTargetErrorCode,
  listAlternativeTargets,
  type AlternativeTarget,
} from './alternativeTargets';

function listTargets(nodes: NodeSpec[]) {
  return listAlternativeTargets(buildPlan(nodes).days[0]!.nodes);
}

function listTitles({ items }: AlternativeTarget) {
  return items.map(({ title }) => title);
}

it.each<[string, NodeSpec]>([
  ['a stay', { kind: 'stay' }],
  ['a booked item', { reservationCode: 'QX7L2P' }],
])('ends a range at %s', (_name, fixedItem) => {
  const targets = listTargets([{ title: 'Zoo' }, { title: 'Tower' }, fixedItem, { title: 'Park' }]);

  expect(targets.map(listTitles)).toEqual([['Zoo', 'Tower'], ['Park']]);
});

it('omits a range of transport alone', () => {
  const targets = listTargets([{ kind: 'transport' }, { options: [buildPricedOption('Ramen', 900)] }]);

  expect(targets.map(listTitles)).toEqual([['Ramen']]);
});

it('prefers a branch to a larger range', () => {
  const targets = listTargets([
    { title: 'Zoo' },
    { title: 'Tower' },
    { options: [buildPricedOption('Ramen', 900)] },
  ]);

  expect(listTitles(findDefaultTarget(targets)!)).toEqual(['Ramen']);
});

it.each([
  [[0, 0], 'ai_target_free'],
  [[0, null], 'ai_target_unpriced'],
  [[1, null], null],
])('judges a cheaper plan for costs %j as %s', (costsMinor, expected) => {
  const targets = listTargets(costsMinor.map((costMinor) => ({ costMinor })));

  expect(findTargetErrorCode(targets, 'cheaper')).toBe(expected);
});

it('refuses a branch with 12 options', () => {
  const targets = listTargets([{ options: Array(12).fill({ name: 'Option' }) }]);

  expect(findTargetErrorCode(targets, 'rain')).toBe('too_many_options');
});
