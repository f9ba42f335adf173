import { createTextSearch } from './textSearch';

const searchEntries = createTextSearch<{ text: string }>(({ text }) => [text]);

it.each([
  ['TODAI', 'Tōdai-ji'],
  ['tōdai', 'Todai-ji'],
  ['lodz', 'Łódź'],
  ['strasse', 'Friedrichstraße'],
  ['istanbul', 'İstanbul'],
  ['ευχαριστω', 'Ευχαριστώ'],
  ['ＪＲ　ｐａｓｓ', 'JR Pass'],
  ['ｶｰﾄﾞ', 'カードは使えますか'],
  ['会計', 'お会計お願いします'],
  ['l’addition', "L'addition"],
  ['  table   book ', 'Book the table'],
  ['\u202Atable\u202C', 'Book the table'],
  ['“the table”.', 'Book the table'],
  ['(2)', 'Tickets (2)'],
  ['', 'Anything'],
])('finds %j in %j', (query, text) => {
  expect(searchEntries([{ text }], query)).toEqual([{ text }]);
});

it.each([
  ['book train', 'Book the table'],
  ['.*', 'Book the table'],
  ['カート', 'カード'],
  ['가', '감사'],
])('does not find %j in %j', (query, text) => {
  expect(searchEntries([{ text }], query)).toEqual([]);
});
