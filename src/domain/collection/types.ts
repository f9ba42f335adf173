import type { AlbumEntry, Item, Phrase, Todo } from '@/api/types';
import type { BranchOption } from '@/domain/timeline/nodes';

export const COLLECTION_TABS = ['todos', 'links', 'places', 'notes', 'images', 'phrases'] as const;

export type CollectionTab = (typeof COLLECTION_TABS)[number];

/** A tab whose entries are derived from the plan and the album. */
export type DerivedTab = Exclude<CollectionTab, 'todos' | 'phrases'>;

export interface ItemSource {
  type: 'item';
  id: string;
  date: string;
  item: Item;
  /** Null on the main line. */
  branchOption: BranchOption | null;
}

interface OptionSource {
  type: 'option';
  id: string;
  date: string;
  branchOption: BranchOption;
}

export interface AlbumSource {
  type: 'album';
  id: string;
  date: string | null;
  albumEntry: AlbumEntry;
  branchOption: null;
}

/** The record that an entry comes from. */
export type Source = ItemSource | OptionSource | AlbumSource;

export interface DerivedEntry {
  /** Unique within `tab`. */
  key: string;
  tab: DerivedTab;
  /** A URL, a place name, the text of a note or a photo ID, according to `tab`. */
  value: string;
  source: Source;
}

export interface TodoEntry {
  todo: Todo;
  /** Null if the to-do is not linked to an item. */
  source: ItemSource | null;
}

export interface Collection extends Record<DerivedTab, DerivedEntry[]> {
  todos: TodoEntry[];
  phrases: Phrase[];
}
