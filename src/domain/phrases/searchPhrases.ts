import type { Phrase } from '@/api/types';
import { createTextSearch } from '@/domain/search/textSearch';

export const searchPhrases = createTextSearch<Phrase>(({ source, target, transliteration }) => [
  source,
  target,
  transliteration,
]);
