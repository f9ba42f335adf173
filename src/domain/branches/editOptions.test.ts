import { randomUUID } from 'node:crypto';

import {
  applyEdit,
  buildPlan,
  buildPricedOption,
  buildTimes,
  getOptionByName,
  listOptionNames,
} from '../../../test/planFactories';
import { addOption, addPricedOption, deleteOption, duplicateOption, moveOption } from './editOptions';

describe('addOption', () => {
  it('names the option after the first unused letter', () => {
    const timeline = buildPlan([{ options: [{ name: 'Ramen' }, { name: 'C' }] }]);

    const { changes } = addOption(timeline.branches[0], {}, randomUUID);

    expect(listOptionNames(applyEdit(timeline, changes))).toEqual(['Ramen', 'C', 'B']);
  });
});

describe('addPricedOption', () => {
  it("holds the price in an item with the kind and start of the branch's first item", () => {
    const timeline = buildPlan([
      { options: [{ name: 'Ramen', items: [{ kind: 'meal', ...buildTimes('19:00') }] }] },
    ]);

    const { changes } = addPricedOption(
      timeline,
      timeline.branches[0],
      { name: 'Udon', costMinor: 900 },
      randomUUID,
    );

    expect(getOptionByName(applyEdit(timeline, changes), 'Udon').option.items).toMatchObject([
      { title: 'Udon', costMinor: 900, kind: 'meal', ...buildTimes('19:00') },
    ]);
  });
});

describe('duplicateOption', () => {
  const item = {
    title: 'Temple',
    photoIds: ['photo'],
    links: ['https://example.com'],
    reservationCode: 'K7Q2',
  };
  const timeline = buildPlan([{ options: [{ name: 'Walk', items: [item] }, { name: 'Rest' }] }]);
  const edited = applyEdit(timeline, duplicateOption(getOptionByName(timeline, 'Walk'), 'Copy', randomUUID));

  it('inserts the copy after the original', () => {
    expect(listOptionNames(edited)).toEqual(['Walk', 'Copy', 'Rest']);
  });

  it('copies the items with their photos, links and reservation codes', () => {
    expect(edited.branches[0].options).toMatchObject([{ items: [item] }, { items: [item] }, { items: [] }]);
  });
});

describe('moveOption', () => {
  const timeline = buildPlan([{ options: [{ name: 'Ramen' }, { name: 'B' }, { name: 'Sushi' }] }]);
  const edited = applyEdit(timeline, moveOption(getOptionByName(timeline, 'B'), 0));

  it('reorders the options', () => {
    expect(listOptionNames(edited)).toEqual(['B', 'Ramen', 'Sushi']);
  });

  it('leaves an unnamed option its letter', () => {
    expect(edited.branches[0].options.map(({ letter }) => letter)).toEqual(['B', 'A', 'C']);
  });
});

describe('deleteOption', () => {
  const timeline = buildPlan([
    { options: [buildPricedOption('Ramen', 30, { isChosen: true }), buildPricedOption('Sushi', 45)] },
  ]);
  const removeOption = (plan, name) => applyEdit(plan, deleteOption(plan, getOptionByName(plan, name)));

  it("deletes the option's items", () => {
    expect(removeOption(timeline, 'Sushi').snapshot.items).toMatchObject([{ title: 'Ramen' }]);
  });

  it('leaves the branch undecided if the option was chosen', () => {
    expect(removeOption(timeline, 'Ramen').snapshot.branches).toMatchObject([{ chosenOptionId: null }]);
  });

  it('throws for the only option', () => {
    expect(() => removeOption(removeOption(timeline, 'Sushi'), 'Ramen')).toThrow('is the only option');
  });
});
