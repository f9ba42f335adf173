import type { AlbumEntry } from '@/api/types';
import { EMPTY_PLACE, type PlaceValue } from '@/components/fields/placeValue';
import { findLengthError, Satisfies } from '@/components/fields/validators';
import type { EntryFields } from '@/domain/album/albumEntries';
import { limits } from '@/domain/limits';
import { i18n } from '@/i18n/i18n';

function findTextError(text: string, { type }: EntryForm): string | undefined {
  if (type === 'note' && text.trim() === '') return i18n.t('album:editor.noteRequired');
  return findLengthError(text.trim(), limits.notesLength);
}

function findPlaceError({ name }: PlaceValue, { type }: EntryForm): string | undefined {
  if (type === 'place' && name === '') return i18n.t('album:editor.placeRequired');
  return findLengthError(name, limits.titleLength);
}

export class EntryForm {
  type: AlbumEntry['type'] = 'note';

  @Satisfies(findTextError)
  text = '';

  @Satisfies(findPlaceError)
  place = EMPTY_PLACE;

  day: string | null = null;
}

export function buildEntryValues({ type, text, placeName, lat, lon, day }: EntryFields): EntryForm {
  return { type, text, place: { name: placeName ?? '', lat, lon }, day };
}

export function toEditedFields({ text, place, day }: EntryForm): Omit<EntryFields, 'type' | 'photoId'> {
  return { text: text.trim(), placeName: place.name || null, lat: place.lat, lon: place.lon, day };
}
