import { randomUUID } from 'node:crypto';

import { FIRST_DAY } from '../../../test/factories';
import { applyEdit, buildPlan, buildTimes, getItemByTitle, listDayTitles } from '../../../test/planFactories';
import { addBackup, addDecision, createBranchFromItems, getMakeBranchDisabledReason } from './createBranches';

const ATTACHMENTS = { photoIds: ['photo'], links: ['https://example.com'], reservationCode: 'K7Q2' };

const timeline = buildPlan([
  { id: 'train', title: 'Train' },
  { id: 'park', title: 'Park' },
  { id: 'temple', title: 'Temple', ...ATTACHMENTS },
  { label: 'Lunch', options: [{ name: 'A', items: [{ id: 'ramen' }] }] },
  { id: 'taxi', title: 'Taxi' },
  { id: 'zoo', day: '2027-04-06' },
]);

describe('getMakeBranchDisabledReason', () => {
  it.each([
    [['park'], null],
    [['temple', 'park'], null],
    [[], 'emptySelection'],
    [['train', 'temple'], 'notAdjacent'],
    [['temple', 'taxi'], 'notAdjacent'],
    [['taxi', 'zoo'], 'differentDays'],
    [['ramen'], 'notOnMainLine'],
  ])('for %j returns %s', (itemIds, expectedReason) => {
    expect(getMakeBranchDisabledReason(timeline, itemIds)).toBe(expectedReason);
  });
});

describe('createBranchFromItems', () => {
  const { changes } = createBranchFromItems(
    timeline,
    { itemIds: ['temple', 'park'], label: 'Morning' },
    randomUUID,
  );
  const edited = applyEdit(timeline, changes);

  it('puts the branch where the items were', () => {
    expect(listDayTitles(edited)).toEqual(['Train', 'Morning', 'Lunch', 'Taxi']);
  });

  it('makes the items the chosen option A, beside an empty option B', () => {
    expect(edited.branches[0]).toMatchObject({
      chosenOption: { letter: 'A' },
      options: [
        { option: { name: 'A' }, items: [{ title: 'Park' }, { title: 'Temple' }] },
        { option: { name: 'B' }, items: [] },
      ],
    });
  });

  it('keeps photos, links and reservation codes', () => {
    expect(getItemByTitle(edited, 'Temple')).toMatchObject(ATTACHMENTS);
  });

  it('throws for items that are not adjacent', () => {
    expect(() =>
      createBranchFromItems(timeline, { itemIds: ['train', 'temple'], label: 'Morning' }, randomUUID),
    ).toThrow('notAdjacent');
  });
});

describe('addBackup', () => {
  it('keeps the item as the main plan beside an empty backup', () => {
    const { changes, emptyOptionId } = addBackup(
      timeline,
      getItemByTitle(timeline, 'Park'),
      'Afternoon',
      randomUUID,
    );

    expect(applyEdit(timeline, changes).branches[0].options).toMatchObject([
      { option: { tag: 'main' }, items: [{ title: 'Park' }] },
      { id: emptyOptionId, option: { tag: 'backup' }, items: [] },
    ]);
  });
});

describe('addDecision', () => {
  const options = [
    { name: 'Ramen', costMinor: 1200 },
    { name: 'Sushi', costMinor: null },
  ];
  const decision = { day: FIRST_DAY, label: 'Dinner', kind: 'meal', startTime: null, options };
  const evening = buildPlan([{ title: 'Show', ...buildTimes('21:00') }]);

  it('creates an undecided branch with one item per option', () => {
    expect(applyEdit(evening, addDecision(evening, decision, randomUUID).changes).branches[0]).toMatchObject({
      chosenOption: null,
      options: [
        { option: { name: 'Ramen' }, items: [{ title: 'Ramen', kind: 'meal', costMinor: 1200 }] },
        { option: { name: 'Sushi' }, items: [{ title: 'Sushi', kind: 'meal', costMinor: null }] },
      ],
    });
  });

  it('puts a decision with a time at its chronological position', () => {
    const changes = addDecision(evening, { ...decision, startTime: '19:00' }, randomUUID).changes;

    expect(listDayTitles(applyEdit(evening, changes))).toEqual(['Dinner', 'Show']);
  });
});
