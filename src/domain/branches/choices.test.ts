import { buildMember } from '../../../test/factories';
import { applyEdit, buildPlan, buildPricedOption, getOptionByName } from '../../../test/planFactories';
import { clearChoice, listBookedItems, toggleVote } from './choices';

describe('clearChoice', () => {
  it('makes the branch undecided', () => {
    const timeline = buildPlan([{ options: [buildPricedOption('Ramen', 30, { isChosen: true })] }]);

    expect(applyEdit(timeline, clearChoice(timeline.branches[0])).undecidedCount).toBe(1);
  });
});

describe('listBookedItems', () => {
  it("returns only the chosen option's items with a reservation code", () => {
    const options = [
      {
        name: 'A',
        isChosen: true,
        items: [{ title: 'Kaiseki', reservationCode: 'K7Q2' }, { title: 'Walk' }],
      },
      { name: 'B', items: [{ title: 'Show', reservationCode: 'S1' }] },
    ];

    expect(listBookedItems(buildPlan([{ options }]).branches)).toMatchObject([{ title: 'Kaiseki' }]);
  });
});

describe('toggleVote', () => {
  const members = ['1', '2', '3', '4', '5', '6'].map((userId) => buildMember({ userId }));
  const options = [
    { name: 'A', voterIds: ['1', '2', '3'] },
    { name: 'B', voterIds: ['4', '5', '6'] },
  ];
  const timeline = buildPlan([{ options }], { members });
  const castVote = (name) =>
    applyEdit(timeline, toggleVote(getOptionByName(timeline, name), '1'), '1').branches[0];

  it("moves a member's vote to another option", () => {
    expect(castVote('B').options.map(({ voters }) => voters.length)).toEqual([2, 4]);
  });

  it('withdraws a vote that is cast twice', () => {
    expect(castVote('A').options.map(({ voters }) => voters.length)).toEqual([2, 3]);
  });

  it('chooses nothing', () => {
    expect(castVote('B').chosenOption).toBeNull();
  });
});
