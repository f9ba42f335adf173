import { createChoiceSearch } from './searchChoices';

const searchChoices = createChoiceSearch([
  {
    value: 'America/Los_Angeles',
    title: 'Los Angeles',
    subtitle: 'United States',
    keywords: ['San Diego', 'America/Los_Angeles'],
  },
  { value: 'America/Sao_Paulo', title: 'Sao Paulo', subtitle: 'Brazil', keywords: [] },
]);

it.each([
  ['são', ['Sao Paulo']],
  ['united DIEGO', ['Los Angeles']],
  ['America/Los_Angeles', ['Los Angeles']],
  ['“São Paulo”', ['Sao Paulo']],
  ['geles', []],
])('matches %j against the start of any word', (query, expected) => {
  expect(searchChoices(query).map(({ title }) => title)).toEqual(expected);
});

it('lists a match of the title before a match of a keyword', () => {
  expect(searchChoices('sa').map(({ title }) => title)).toEqual(['Sao Paulo', 'Los Angeles']);
});

it('does not search the value', () => {
  expect(searchChoices('america').map(({ title }) => title)).toEqual(['Los Angeles']);
});

it('ignores a word that matches nothing', () => {
  expect(searchChoices('eastern brazil').map(({ title }) => title)).toEqual(['Sao Paulo']);
});
