import type { Branch, Item, Option, TripSnapshot } from '@/api/types';
import { applyChanges } from '@/domain/changes/applyChanges';
import type { RecordChange } from '@/domain/changes/types';
import { toInstant } from '@/domain/time/localTimes';
import { buildTimeline } from '@/domain/timeline/buildTimeline';
import { findDay, findOption, getNodeTitle } from '@/domain/timeline/nodes';
import type { Timeline } from '@/domain/timeline/types';

import { buildBranch, buildItem, buildOption, buildSnapshot, FIRST_DAY, USER_ID } from './factories';

export interface OptionSpec extends Partial<Option> {
  name: string;
  items?: Partial<Item>[];
  isChosen?: boolean;
  voterIds?: string[];
}

export interface BranchSpec extends Partial<Branch> {
  options: OptionSpec[];
}

export type NodeSpec = Partial<Item> | BranchSpec;

/** Returns an item's time fields for local clock times in Berlin, the zone of the default trip. */
export function buildTimes(startTime: string, endTime: string | null = null, day = FIRST_DAY) {
  const toBerlinInstant = (time: string) => toInstant({ date: day, time }, 'Europe/Berlin');
  return { day, startAt: toBerlinInstant(startTime), endAt: endTime && toBerlinInstant(endTime) };
}

/** Returns an option with one item of the same name. */
export function buildPricedOption(
  name: string,
  costMinor: number | null,
  overrides: Partial<OptionSpec> = {},
) {
  return { name, items: [{ title: name, costMinor }], ...overrides };
}

export function buildMealOption(name: string, costMinor: number | null, overrides: Partial<OptionSpec> = {}) {
  return buildPricedOption(name, costMinor, {
    items: [{ title: name, kind: 'meal', costMinor }],
    ...overrides,
  });
}

/** Builds a snapshot from nested specs. Their order becomes the records' `sortIndex`. */
export function buildPlanSnapshot(nodeSpecs: NodeSpec[], overrides: Partial<TripSnapshot> = {}) {
  const snapshot = buildSnapshot(overrides);
  const toSortIndex = (index: number) => (index + 1) * 1024;

  function addOption(
    branch: Branch,
    { items = [], isChosen, voterIds = [], ...fields }: OptionSpec,
    index: number,
  ) {
    const option = buildOption({ branchId: branch.id, sortIndex: toSortIndex(index), ...fields });
    const optionId = option.id;
    if (isChosen) branch.chosenOptionId = optionId;
    snapshot.options.push(option);
    snapshot.votes.push(
      ...voterIds.map((userId) => ({ tripId: branch.tripId, branchId: branch.id, optionId, userId })),
    );
    items.forEach((item, itemIndex) => {
      snapshot.items.push(
        buildItem({ optionId, day: branch.day, sortIndex: toSortIndex(itemIndex), ...item }),
      );
    });
  }

  nodeSpecs.forEach((spec, index) => {
    if ('options' in spec) {
      const { options, ...fields } = spec;
      const branch = buildBranch({ sortIndex: toSortIndex(index), ...fields });
      snapshot.branches.push(branch);
      options.forEach((option, optionIndex) => addOption(branch, option, optionIndex));
    } else {
      snapshot.items.push(buildItem({ sortIndex: toSortIndex(index), ...spec }));
    }
  });
  return snapshot;
}

export function buildPlan(nodeSpecs: NodeSpec[], overrides: Partial<TripSnapshot> = {}) {
  return buildTimeline(buildPlanSnapshot(nodeSpecs, overrides));
}

export function applyEdit(timeline: Timeline, changes: RecordChange[], userId = USER_ID) {
  return buildTimeline(applyChanges(timeline.snapshot, changes, userId), timeline);
}

export function getItemByTitle(timeline: Timeline, title: string) {
  return timeline.snapshot.items.find((item) => item.title === title)!;
}

export function getOptionByName(timeline: Timeline, name: string) {
  return findOption(timeline, timeline.snapshot.options.find((option) => option.name === name)!.id)!;
}

export function listDayTitles(timeline: Timeline, date = FIRST_DAY) {
  return findDay(timeline, date)!.nodes.map(getNodeTitle);
}

export function listOptionTitles(timeline: Timeline, optionName: string) {
  return getOptionByName(timeline, optionName).option.items.map((item) => item.title);
}

export function listChosenNames(timeline: Timeline) {
  return timeline.branches.map((node) => node.chosenOption?.option.name ?? null);
}

export function listOptionNames(timeline: Timeline) {
  return timeline.branches.flatMap((node) => node.options).map(({ option }) => option.name);
}
