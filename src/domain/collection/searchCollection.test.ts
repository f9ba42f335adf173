import { buildAlbumEntry, buildPhrase, buildTodo } from '../../../test/factories';
import { buildPlan } from '../../../test/planFactories';
import { buildCollection } from './buildCollection';
import { searchCollection } from './searchCollection';
import { COLLECTION_TABS } from './types';

const ITEM = {
  id: 'temple',
  title: 'Tōdai-ji',
  placeName: 'Nara Park',
  notes: 'Bring coins',
  links: ['https://example.com/%E5%A5%88%E8%89%AF'],
  photoIds: ['cafe0001'],
};
const timeline = buildPlan([{ label: 'Morning', options: [{ name: 'Sunny', items: [ITEM] }] }], {
  todos: [buildTodo({ text: 'Change coins', itemId: ITEM.id })],
  phrases: [buildPhrase({ transliteration: 'arigatō' })],
});
const collection = buildCollection(timeline, [buildAlbumEntry({ type: 'photo', text: 'Hungry deer' })]);

it.each([
  ["an entry's own text", 'coins', ['todos', 'notes']],
  ["the item's title", 'todai', ['todos', 'links', 'places', 'notes', 'images']],
  ['the branch label and option name', 'morning sunny nara', ['places']],
  ['a decoded link', '奈良', ['links']],
  ['a caption', 'deer', ['images']],
  ['a transliteration', 'arigato', ['phrases']],
  ['no photo ID', 'cafe', []],
])('searches %s', (_description, query, expectedTabs) => {
  const matches = searchCollection(collection, query);

  expect(COLLECTION_TABS.filter((tab) => matches[tab].length > 0)).toEqual(expectedTabs);
});
