import { decodeUrlText } from '@/domain/links/links';
import { searchPhrases } from '@/domain/phrases/searchPhrases';
import { createTextSearch, type SearchedText } from '@/domain/search/textSearch';

import type { Collection, DerivedEntry, Source, TodoEntry } from './types';

function listSourceTexts(source: Source): SearchedText[] {
  if (source.type === 'album') return [source.albumEntry.text, source.albumEntry.placeName];
  const { node, option } = source.branchOption ?? {};
  return [source.type === 'item' ? source.item.title : null, node?.branch.label, option?.option.name];
}

function getValueText({ tab, value }: DerivedEntry): SearchedText {
  if (tab === 'images') return null;
  return tab === 'links' ? decodeUrlText(value) : value;
}

const searchDerivedEntries = createTextSearch<DerivedEntry>((entry) => [
  getValueText(entry),
  ...listSourceTexts(entry.source),
]);

const searchTodos = createTextSearch<TodoEntry>(({ todo, source }) => [
  todo.text,
  ...(source ? listSourceTexts(source) : []),
]);

/** Keeps the entries whose own text, together with the names of their source, matches `query`. */
export function searchCollection(collection: Collection, query: string): Collection {
  return {
    todos: searchTodos(collection.todos, query),
    links: searchDerivedEntries(collection.links, query),
    places: searchDerivedEntries(collection.places, query),
    notes: searchDerivedEntries(collection.notes, query),
    images: searchDerivedEntries(collection.images, query),
    phrases: searchPhrases(collection.phrases, query),
  };
}
