import { partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldButton } from '@/components/core/FieldButton';
import { ChoiceSheet } from '@/components/fields/ChoiceSheet';
import type { Choice } from '@/components/fields/searchChoices';
import { getLanguage, listLanguages } from '@/domain/phrases/languages';

interface LanguageFieldProps {
  /** A BCP 47 tag, or an empty string if none is selected. */
  value: string;
  error?: string;
  onChange: (languageTag: string) => void;
}

function listChoices(selectedTag: string): Choice[] {
  return partition(listLanguages(), ({ tag }) => tag === selectedTag)
    .flat()
    .map(({ tag, name, nativeName }) => ({ value: tag, title: name, subtitle: nativeName, keywords: [] }));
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
          choices={listChoices(value)}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
