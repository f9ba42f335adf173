import type { Phrase } from '@/api/types';
import { buildCreateChange, buildDeleteChange, buildUpdateChanges } from '@/domain/changes/buildChanges';
import type { RecordChange, RecordFields } from '@/domain/changes/types';
import type { CreateId } from '@/domain/timeline/types';

export type PhraseScope = 'trip' | 'private';

/** The changes for the trip's queue and for the queue of private phrases. */
export type PhraseEdit = Partial<Record<PhraseScope, RecordChange[]>>;

export interface PhraseDraft {
  scope: PhraseScope;
  fields: RecordFields<'phrases'>;
}

export function getPhraseScope(phrase: Phrase): PhraseScope {
  return phrase.tripId === null ? 'private' : 'trip';
}

export function buildDeleteEdit(phrase: Phrase): PhraseEdit {
  return { [getPhraseScope(phrase)]: [buildDeleteChange('phrases', phrase)] };
}

/**
 * A phrase's `tripId` is immutable, so a change of `scope` creates a copy and deletes the original.
 *
 * @param phrase undefined for a new phrase
 */
export function buildSaveEdit(
  phrase: Phrase | undefined,
  { scope, fields }: PhraseDraft,
  createId: CreateId,
): PhraseEdit {
  if (phrase && getPhraseScope(phrase) === scope) {
    return { [scope]: buildUpdateChanges('phrases', phrase, fields) };
  }
  const createEdit = { [scope]: [buildCreateChange('phrases', createId(), fields)] };
  return phrase ? { ...createEdit, ...buildDeleteEdit(phrase) } : createEdit;
}
