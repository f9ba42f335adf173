import { IsText, Satisfies } from '@/components/fields/validators';
import { limits } from '@/domain/limits';
import { getPhraseScope, type PhraseDraft, type PhraseScope } from '@/domain/phrases/phraseEdits';
import { i18n } from '@/i18n/i18n';
import type { RootStackParamList } from '@/navigation/types';

export class PhraseForm {
  @IsText(limits.shortTextLength, () => i18n.t('phrases:editor.sourceRequired'))
  source = '';

  @IsText(limits.shortTextLength, () => i18n.t('phrases:editor.targetRequired'))
  target = '';

  @IsText(limits.shortTextLength)
  transliteration = '';

  @Satisfies((lang: string) => (lang === '' ? i18n.t('phrases:editor.languageRequired') : undefined))
  lang = '';

  scope: PhraseScope = 'trip';
}

export function buildPhraseValues({
  tripId,
  phrase,
  defaults,
}: RootStackParamList['PhraseEditor']): PhraseForm {
  if (phrase) {
    const { source, target, transliteration, lang } = phrase;
    return { source, target, transliteration: transliteration ?? '', lang, scope: getPhraseScope(phrase) };
  }
  return {
    source: defaults?.source ?? '',
    target: '',
    transliteration: '',
    lang: defaults?.lang ?? '',
    scope: tripId ? 'trip' : 'private',
  };
}

export function toPhraseDraft({ scope, transliteration, ...fields }: PhraseForm): PhraseDraft {
  return { scope, fields: { ...fields, transliteration: transliteration || null } };
}
