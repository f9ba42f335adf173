import { groupBy, sortBy } from 'es-toolkit';

import type { AlbumEntry, Comment, Trip } from '@/api/types';
import { UNSYNCED_UPDATED_AT, type RecordFields } from '@/domain/changes/types';
import { isDateInRange, type DateRange } from '@/domain/time/calendarDates';

export type EntryFields = RecordFields<'albumEntries'>;

export type PhotoEntry = AlbumEntry & { photoId: string };

interface AlbumDay {
  /** Null for the entries that have no day. */
  date: string | null;
  entries: AlbumEntry[];
}

export function isPhotoEntry(entry: AlbumEntry): entry is PhotoEntry {
  return entry.type === 'photo';
}

export function isCoverEntry(entry: AlbumEntry, trip: Trip): boolean {
  return isPhotoEntry(entry) && entry.photoId === trip.coverPhotoId;
}

/** Unsynced records come last, because the server will give them the latest `createdAt`. */
function sortOldestFirst<Row extends AlbumEntry | Comment>(records: Row[]): Row[] {
  return sortBy(records, [(record) => Number(record.updatedAt === UNSYNCED_UPDATED_AT), 'createdAt']);
}

/** Returns the entries without a day, then each day that has entries in calendar order. */
export function groupEntriesByDay(entries: AlbumEntry[]): AlbumDay[] {
  const entriesByDate = groupBy(sortOldestFirst(entries), (entry) => entry.day ?? '');
  return sortBy(Object.entries(entriesByDate), [([date]) => date]).map(([date, dayEntries]) => ({
    date: date || null,
    entries: dayEntries,
  }));
}

/** Returns the photo entries in the order of the grid. */
export function listPhotoEntries(entries: AlbumEntry[]): PhotoEntry[] {
  return groupEntriesByDay(entries).flatMap((day) => day.entries.filter(isPhotoEntry));
}

export function listEntryComments(comments: Comment[], entryId: string): Comment[] {
  return sortOldestFirst(comments.filter((comment) => comment.entryId === entryId));
}

export function canDeleteComment(comment: Comment, trip: Trip, userId: string): boolean {
  return comment.authorId === userId || trip.ownerId === userId;
}

/** Returns the fields of a blank entry. Its day is `today` during `trip`, and null before and after. */
export function buildEntryFields(type: AlbumEntry['type'], trip: DateRange, today: string): EntryFields {
  const day = isDateInRange(today, trip) ? today : null;
  return { type, day, text: '', photoId: null, placeName: null, lat: null, lon: null };
}
