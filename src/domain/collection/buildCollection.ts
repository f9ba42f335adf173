import { compact, groupBy, sortBy, uniq } from 'es-toolkit';

import type { AlbumEntry, Item, Phrase } from '@/api/types';
import { findLinks } from '@/domain/links/links';
import { hasCoordinates } from '@/domain/places/coordinates';
import type { Timeline, TimelineDay } from '@/domain/timeline/types';

import { listItemSources, listNodeSources, toAlbumSource } from './sources';
import type { Collection, DerivedEntry, DerivedTab, Source, TodoEntry } from './types';

const DERIVED_TABS: DerivedTab[] = ['links', 'places', 'notes', 'images'];

/** Null and empty values are skipped. */
type ValuesByTab = Record<DerivedTab, (string | null)[]>;

function getItemValues(item: Item): ValuesByTab {
  return {
    links: [...item.links, ...findLinks(item.notes)],
    places: [item.placeName ?? (hasCoordinates(item) ? item.title : null)],
    notes: [item.notes],
    images: item.photoIds,
  };
}

function getAlbumValues({ type, text, placeName, photoId }: AlbumEntry): ValuesByTab {
  return {
    links: findLinks(text),
    places: [placeName],
    notes: type === 'photo' ? [] : [text],
    images: [photoId],
  };
}

function getSourceValues(source: Source): ValuesByTab {
  if (source.type === 'item') return getItemValues(source.item);
  if (source.type === 'album') return getAlbumValues(source.albumEntry);
  const { notes } = source.branchOption.option.option;
  return { links: findLinks(notes), places: [], notes: [notes], images: [] };
}

function listSourceEntries(source: Source): DerivedEntry[] {
  const valuesByTab = getSourceValues(source);
  return DERIVED_TABS.flatMap((tab) =>
    uniq(compact(valuesByTab[tab])).map((value, index) => ({
      key: `${source.id}:${index}`,
      tab,
      value,
      source,
    })),
  );
}

/** An unchanged day keeps its identity between timelines, so an edit derives only the edited day again. */
const entriesByDay = new WeakMap<TimelineDay, DerivedEntry[]>();

function listDayEntries(day: TimelineDay): DerivedEntry[] {
  const entries = entriesByDay.get(day) ?? day.nodes.flatMap(listNodeSources).flatMap(listSourceEntries);
  entriesByDay.set(day, entries);
  return entries;
}

function listTodoEntries(timeline: Timeline): TodoEntry[] {
  const sourceByItemId = new Map(listItemSources(timeline).map((source) => [source.id, source]));
  return timeline.snapshot.todos.map((todo) => ({
    todo,
    source: todo.itemId === null ? null : (sourceByItemId.get(todo.itemId) ?? null),
  }));
}

/** Derived entries are in date order: a day's plan, then its album entries. Those without a date are last. */
export function buildCollection(
  timeline: Timeline,
  albumEntries: AlbumEntry[] = [],
  privatePhrases: Phrase[] = [],
): Collection {
  const entries = [
    ...timeline.days.flatMap(listDayEntries),
    ...sortBy(albumEntries, ['createdAt']).map(toAlbumSource).flatMap(listSourceEntries),
  ];
  const sortedEntries = sortBy(entries, [({ source }) => source.date === null, ({ source }) => source.date]);
  const { links = [], places = [], notes = [], images = [] } = groupBy(sortedEntries, ({ tab }) => tab);
  const phrases = [...timeline.snapshot.phrases, ...privatePhrases];
  return { todos: listTodoEntries(timeline), links, places, notes, images, phrases };
}
