import { sortBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldButton } from '@/components/core/FieldButton';
import { ChoiceSheet } from '@/components/fields/ChoiceSheet';
import type { Choice } from '@/components/fields/searchChoices';
import { getLanguage, listLanguages } from '@/domain/phrases/languages';

/** In the order of their English names. */
const COMMON_TAGS = ['ar', 'zh', 'en', 'fr', 'de', 'it', 'ja', 'ko', 'pt', 'es', 'th'];
/** Keeps a right-to-left name aligned with the title above it. */
const LEFT_TO_RIGHT_MARK = '\u200E';

interface LanguageFieldProps {
  /** A BCP 47 tag, or an empty string if none is selected. */
  value: string;
  error?: string;
  onChange: (languageTag: string) => void;
}

function listChoices(): Choice[] {
  return sortBy(listLanguages(), ['name']).map(({ tag, name, nativeName }) => ({
    value: tag,
    title: name,
    subtitle: nativeName === name ? '' : LEFT_TO_RIGHT_MARK + nativeName,
    keywords: [nativeName],
  }));
}

export function LanguageField({ value, error, onChange }: LanguageFieldProps): ReactElement {
  const { t } = useTranslation('phrases');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <FieldButton
        icon="translate"
        label={t('editor.language')}
        placeholder={t('editor.languagePlaceholder')}
        value={value && getLanguage(value).name}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={t('editor.language')}
          searchLabel={t('editor.searchLanguages')}
          choices={listChoices()}
          suggestedValues={[value, ...COMMON_TAGS]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
