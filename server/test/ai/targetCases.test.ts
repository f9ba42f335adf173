// The app lists targets without a request, so its tests run targetCases.json too.
import { expect, it } from 'vitest';
import type { AlternativeProposal } from '../../src/modules/ai/schemas.js';
import { startTestServer } from '../support/testServer.js';
import { buildBranch, buildItem, createAiTrip, DAY } from './factories.js';
import targetCases from './targetCases.json' with { type: 'json' };

type CaseItem = { title: string };
type CaseNode = CaseItem | { label: string; options: CaseItem[][]; isDecided?: boolean };

const WHOLE_DAY = { type: 'wholeDay' };

const server = await startTestServer();
const user = await server.createUser();

function buildNode(node: CaseNode) {
  const buildCaseItem = (item: CaseItem) => buildItem(item.title, null, item);
  if ('title' in node) return buildCaseItem(node);
  const itemLists = node.options.map((items) => items.map(buildCaseItem));
  return buildBranch(node.label, itemLists, { isDecided: node.isDecided ?? false });
}

async function requestAlternative(nodes: CaseNode[], fields: object) {
  const { trip, items } = await createAiTrip(server.database, user, nodes.map(buildNode));
  const { body } = await user.post('/ai/alternatives', {
    tripId: trip.id,
    day: DAY,
    type: 'rain',
    ...fields,
  });
  return { body, items };
}

async function listTargetNames(nodes: CaseNode[], fields: object = {}) {
  const { body, items } = await requestAlternative(nodes, fields);
  const getTitle = (itemId: string) => items.find(({ id }) => id === itemId)!.title;
  return body.result.proposals.map(({ target, label }: AlternativeProposal) =>
    target.type === 'branch' ? label : target.itemIds.map(getTitle).join(' + '),
  );
}

it.each(targetCases.targets)('lists the targets: $name', async ({ nodes, expected }) => {
  expect(await listTargetNames(nodes, { target: WHOLE_DAY })).toEqual(expected);
});

it.each(targetCases.defaultTarget)('defaults to $name', async ({ nodes, expected }) => {
  expect(await listTargetNames(nodes)).toEqual([expected]);
});

it.each(targetCases.cheaperErrorCode)(
  'answers $expected for a cheaper plan of $name',
  async ({ nodes, expected }) => {
    const { body } = await requestAlternative(nodes, { type: 'cheaper', target: WHOLE_DAY });

    expect(body.code ?? null).toBe(expected);
  },
);
