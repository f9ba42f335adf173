import fc from 'fast-check';

import { chooseOptions, clearChoice, toggleVote } from '@/domain/branches/choices';
import {
  addBackup,
  addDecision,
  createBranchFromItems,
  getMakeBranchDisabledReason,
} from '@/domain/branches/createBranches';
import { deleteBranch, flattenBranch, renameBranch } from '@/domain/branches/editBranches';
import {
  addOption,
  addPricedOption,
  canAddOption,
  canDeleteOption,
  deleteOption,
  duplicateOption,
  moveOption,
  updateOption,
} from '@/domain/branches/editOptions';
import { selectOptionsByTag } from '@/domain/branches/switchPlan';
import { listCombinations } from '@/domain/budget/combinations';
import type { RecordChange } from '@/domain/changes/types';
import { addMinutes, toInstant } from '@/domain/time/localTimes';
import { createItem, deleteItems, updateItem } from '@/domain/timeline/editItems';
import {
  moveItemIntoOption,
  moveItemOutOfOption,
  moveNodeToDay,
  moveTimelineNode,
} from '@/domain/timeline/moveNodes';
import { listAllItems, toItemNode } from '@/domain/timeline/nodes';
import type { CreateId, Timeline } from '@/domain/timeline/types';

const COSTS_MINOR = [null, 0, 500, 1250, 4000];
const START_TIMES = [null, '00:15', '08:00', '12:30', '18:00', '23:30'];
const TAGS = [null, 'main', 'backup', 'rain'] as const;
const PLAN_NAMES = ['main', 'backup', 'rain', 'cheapest', 'mostVoted'] as const;

interface Actor {
  userId: string;
  createId: CreateId;
}

/** Selects an operation's arguments from `timeline`. An argument is undefined if there is no such record. */
function selectArguments(timeline: Timeline, randomNumbers: number[], actor: Actor) {
  let pickCount = 0;
  const pick = <T>(values: readonly T[]) =>
    values[randomNumbers[pickCount++ % randomNumbers.length]! % values.length]!;

  function pickTimes(day: string) {
    const time = pick(START_TIMES);
    const startAt = time && toInstant({ date: day, time }, timeline.snapshot.trip.timeZone);
    return { day, startAt, endAt: startAt && pick([null, addMinutes(startAt, 90)]) };
  }

  const item = pick(timeline.days.flatMap((day) => day.nodes).flatMap(listAllItems));
  const branch = pick(timeline.branches);
  const choice = branch && { node: branch, option: pick(branch.options) };
  const node = pick([item && toItemNode(item), branch]);
  const day = pick(timeline.days);
  return {
    ...actor,
    timeline,
    pick,
    pickTimes,
    day,
    item,
    branch,
    choice,
    node,
    text: `Text ${randomNumbers[0]}`,
  };
}

type Operation = (args: ReturnType<typeof selectArguments>) => RecordChange[] | false | undefined;

const OPERATIONS = {
  createItem: ({ timeline, day, text, pick, pickTimes, createId }) =>
    createItem(
      timeline,
      {
        ...pickTimes(day.date),
        kind: pick(['sight', 'meal', 'stay'] as const),
        title: text,
        timeZone: timeline.snapshot.trip.timeZone,
        costMinor: pick(COSTS_MINOR),
        links: ['https://example.com/menu'],
        photoIds: [createId()],
        reservationCode: pick([null, 'K7Q2']),
      },
      createId,
    ),
  createOptionItem: ({ timeline, choice, text, pick, pickTimes, createId }) =>
    choice &&
    createItem(
      timeline,
      {
        ...pickTimes(choice.node.branch.day),
        optionId: choice.option.id,
        kind: 'other',
        title: text,
        timeZone: timeline.snapshot.trip.timeZone,
        costMinor: pick(COSTS_MINOR),
      },
      createId,
    ),
  updateItem: ({ timeline, item, pick, pickTimes }) =>
    item && updateItem(timeline, item, { ...pickTimes(item.day), costMinor: pick(COSTS_MINOR) }),
  deleteItem: ({ timeline, item }) => item && deleteItems(timeline, [item]),
  dragNode: ({ timeline, node, pick }) => {
    if (!node) return false;
    const result = moveTimelineNode(timeline, node, pick([0, 1, 2, 3]));
    if (result.type === 'moved') return result.changes;
    return pick([result.suggestion?.changes, result.removeTimeChanges]);
  },
  moveNodeToDay: ({ timeline, node, day }) => node && moveNodeToDay(timeline, node, day.date),
  moveItemIntoOption: ({ timeline, item, choice }) =>
    item && choice && moveItemIntoOption(timeline, item, choice),
  moveItemOutOfOption: ({ timeline, item }) => item && moveItemOutOfOption(timeline, item),
  makeBranch: ({ timeline, day, text, pick, createId }) => {
    const itemIds = day.nodes.slice(pick([0, 1]), pick([2, 3])).map(({ id }) => id);
    if (getMakeBranchDisabledReason(timeline, itemIds)) return false;
    return createBranchFromItems(timeline, { itemIds, label: text }, createId).changes;
  },
  addBackup: ({ timeline, item, createId }) =>
    item?.optionId === null && addBackup(timeline, item, item.title, createId).changes,
  addDecision: ({ timeline, day, text, pick, createId }) => {
    const options = ['Ramen', 'Sushi', 'Udon'].map((name) => ({ name, costMinor: pick(COSTS_MINOR) }));
    return addDecision(
      timeline,
      { day: day.date, label: text, kind: 'meal', startTime: pick(START_TIMES), options },
      createId,
    ).changes;
  },
  renameBranch: ({ branch, text }) => branch && renameBranch(branch.branch, text),
  flattenBranch: ({ timeline, choice }) => choice && flattenBranch(timeline, choice),
  deleteBranch: ({ timeline, branch }) => branch && deleteBranch(timeline, branch),
  addOption: ({ branch, createId }) =>
    branch && canAddOption(branch) && addOption(branch, {}, createId).changes,
  addPricedOption: ({ timeline, branch, text, createId }) =>
    branch &&
    canAddOption(branch) &&
    addPricedOption(timeline, branch, { name: text, tag: 'rain', notes: '', costMinor: 700 }, createId)
      .changes,
  updateOption: ({ choice, text, pick }) =>
    choice && updateOption(choice.option.option, { name: text, notes: text, tag: pick(TAGS) }),
  duplicateOption: ({ choice, text, createId }) =>
    choice && canAddOption(choice.node) && duplicateOption(choice, text, createId),
  moveOption: ({ choice, pick }) => choice && moveOption(choice, pick([...choice.node.options.keys()])),
  deleteOption: ({ timeline, choice }) =>
    choice && canDeleteOption(choice.node) && deleteOption(timeline, choice),
  chooseOption: ({ choice }) => choice && chooseOptions([choice]),
  clearChoice: ({ branch }) => branch && clearChoice(branch),
  applyCombination: ({ timeline, pick }) =>
    chooseOptions(pick(listCombinations(timeline).cheapest)?.differences ?? []),
  switchPlan: ({ timeline, day, pick }) =>
    selectOptionsByTag(timeline, pick(PLAN_NAMES), pick([null, day.date])).changes,
  toggleVote: ({ choice, userId }) => choice && toggleVote(choice, userId),
} satisfies Record<string, Operation>;

type OperationName = keyof typeof OPERATIONS;

export interface PlanOperation {
  name: OperationName;
  randomNumbers: number[];
}

/** Creates are over-represented, so that a sequence that starts from an empty trip has records to edit. */
export const planOperationArbitrary: fc.Arbitrary<PlanOperation> = fc.record({
  name: fc.oneof(
    { weight: 1, arbitrary: fc.constantFrom<OperationName[]>('createItem', 'createItem', 'addDecision') },
    { weight: 4, arbitrary: fc.constantFrom(...(Object.keys(OPERATIONS) as OperationName[])) },
  ),
  randomNumbers: fc.array(fc.nat(9999), { minLength: 12, maxLength: 12 }),
});

/** Returns the changes that a screen would enqueue for `operation`, or none if it would not offer it. */
export function buildOperationChanges(
  timeline: Timeline,
  operation: PlanOperation,
  actor: Actor,
): RecordChange[] {
  return OPERATIONS[operation.name](selectArguments(timeline, operation.randomNumbers, actor)) || [];
}

/** Returns the IDs of the items that the user asks `operation` to delete. */
export function listItemIdsToDelete(timeline: Timeline, operation: PlanOperation, actor: Actor): string[] {
  const { item, branch, choice } = selectArguments(timeline, operation.randomNumbers, actor);
  const branchItems = branch ? listAllItems(branch) : [];
  const itemsByOperation: Partial<Record<OperationName, { id: string }[]>> = {
    deleteItem: item ? [item] : [],
    deleteBranch: branchItems,
    flattenBranch: branchItems.filter(({ optionId }) => optionId !== choice.option.id),
    deleteOption: branch && canDeleteOption(branch) ? choice.option.items : [],
  };
  return (itemsByOperation[operation.name] ?? []).map(({ id }) => id);
}
