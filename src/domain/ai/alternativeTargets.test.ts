// The server applies the same rules, and its tests run targetCases.json too.
import targetCases from '../../../server/test/ai/targetCases.json';
import { buildPlan, type NodeSpec } from '../../../test/planFactories';
import {
  findDefaultTarget,
  findTargetErrorCode,
  listAlternativeTargets,
  type AlternativeTarget,
} from './alternativeTargets';

type CaseItem = { title: string };
type CaseNode = CaseItem | { label: string; options: CaseItem[][]; isDecided?: boolean };

function buildNodeSpec(node: CaseNode): NodeSpec {
  if ('title' in node) return node;
  const options = node.options.map((items, index) => ({
    name: `Option ${index}`,
    items,
    isChosen: node.isDecided && index === 0,
  }));
  return { label: node.label, options };
}

function listTargets(nodes: CaseNode[]) {
  return listAlternativeTargets(buildPlan(nodes.map(buildNodeSpec)).days[0]!.nodes);
}

function getTargetName({ node, items }: AlternativeTarget) {
  return node?.branch.label ?? items.map(({ title }) => title).join(' + ');
}

it.each(targetCases.targets)('lists the targets: $name', ({ nodes, expected }) => {
  expect(listTargets(nodes).map(getTargetName)).toEqual(expected);
});

it.each(targetCases.defaultTarget)('defaults to $name', ({ nodes, expected }) => {
  expect(getTargetName(findDefaultTarget(listTargets(nodes))!)).toBe(expected);
});

it.each(targetCases.cheaperErrorCode)(
  'returns $expected for a cheaper plan of $name',
  ({ nodes, expected }) => {
    expect(findTargetErrorCode(listTargets(nodes), 'cheaper')).toBe(expected);
  },
);
