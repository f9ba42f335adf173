import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { addDays } from '../../src/calendarDates.js';
import { SORT_INDEX_STEP } from '../../src/modules/ai/generation/records.js';
import type { CreateChange } from '../../src/modules/records/changes.js';
import type { CreateFields, ResourceName } from '../../src/modules/records/resources.js';
import type { SampleBranch, SampleItem, SamplePhoto, SampleTrip, SampleUserName } from './types.js';

interface Position {
  day: string;
  index: number;
  optionId?: string;
}

interface SamplePlan {
  changes: CreateChange[];
  votes: { voter: SampleUserName; branchId: string; optionId: string }[];
  photos: SamplePhoto[];
}

function getSortIndex(index: number): number {
  return (index + 1) * SORT_INDEX_STEP;
}

function resolveInstant(date: string, time: string, zone: string): string {
  return DateTime.fromISO(`${date}T${time}`, { zone }).toJSDate().toISOString();
}

/** Converts a sample trip's nested, undated description into the changes that create it. */
export function buildPlan(sample: SampleTrip, startDate: string): SamplePlan {
  const plan: SamplePlan = { changes: [], votes: [], photos: [] };

  function addRecord<Name extends ResourceName>(
    resource: Name,
    fields: CreateFields<Name>,
    id = randomUUID(),
  ): string {
    plan.changes.push({ resource, action: 'create', id, fields });
    return id;
  }

  function addPhoto(fileName: string): string {
    const id = randomUUID();
    plan.photos.push({ id, fileName, author: 'Mia' });
    return id;
  }

  function addItem(item: SampleItem, { day, index, optionId }: Position): void {
    const {
      start,
      end,
      nights = 0,
      place,
      photos,
      todo,
      timeZone = sample.fields.timeZone,
      ...fields
    } = item;
    const [placeName, lat, lon] = place ?? [];
    const startAt = start && resolveInstant(day, start, timeZone);
    const endAt = end && resolveInstant(addDays(day, nights), end, item.endTimeZone ?? timeZone);
    const done = endAt !== undefined && Date.parse(endAt) < Date.now();

    const itemId = addRecord('items', {
      ...fields,
      optionId,
      day,
      sortIndex: getSortIndex(index),
      startAt,
      endAt,
      timeZone,
      placeName,
      lat,
      lon,
      done,
      photoIds: photos?.map(addPhoto),
    });
    if (todo) addRecord('todos', { ...todo, itemId });
  }

  function addBranch({ label, options }: SampleBranch, { day, index }: Position): void {
    const branchId = randomUUID();
    let chosenOptionId: string | undefined;

    for (const [optionIndex, { items, isChosen, voters = [], ...fields }] of options.entries()) {
      const optionId = addRecord('options', { ...fields, branchId, sortIndex: getSortIndex(optionIndex) });
      items.forEach((item, itemIndex) => addItem(item, { day, index: itemIndex, optionId }));
      plan.votes.push(...voters.map((voter) => ({ voter, branchId, optionId })));
      if (isChosen) chosenOptionId = optionId;
    }
    addRecord('branches', { label, day, sortIndex: getSortIndex(index), chosenOptionId }, branchId);
  }

  for (const [dayIndex, nodes] of sample.days.entries()) {
    const day = addDays(startDate, dayIndex);
    for (const [index, node] of nodes.entries()) {
      if ('options' in node) addBranch(node, { day, index });
      else addItem(node, { day, index });
    }
  }
  for (const { dayIndex, ...fields } of sample.costLines) {
    addRecord('costLines', { ...fields, date: dayIndex === undefined ? null : addDays(startDate, dayIndex) });
  }
  for (const todo of sample.todos) addRecord('todos', todo);
  for (const phrase of sample.phrases) addRecord('phrases', phrase);

  return plan;
}
