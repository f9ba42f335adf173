import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Phrase } from '@/api/types';
import { Text } from '@/components/core/Text';
import { SearchResultList } from '@/components/layout/SearchResultList';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { PhraseCard } from './PhraseCard';
import { usePhraseSpeech } from './usePhraseSpeech';

interface PhraseListProps {
  /** Null outside a trip. */
  tripId: string | null;
  phrases: Phrase[];
  /** A phrase in any other language is labelled with its language. */
  defaultLanguageTag: string | null;
  query: string;
}

export function PhraseList({ tripId, phrases, defaultLanguageTag, query }: PhraseListProps): ReactElement {
  const { t } = useTranslation('phrases');
  const navigation = useNavigation();
  const styles = useStyles();
  const speech = usePhraseSpeech();

  return (
    <SearchResultList
      query={query}
      data={phrases}
      keyExtractor={(phrase) => phrase.id}
      renderItem={({ item: phrase }) => (
        <PhraseCard
          phrase={phrase}
          speech={speech}
          showsLanguage={phrase.lang !== defaultLanguageTag}
          onPress={() => navigation.navigate('PhraseViewer', { tripId, phrase })}
          onLongPress={() => navigation.navigate('PhraseEditor', { tripId, phrase })}
        />
      )}
      ListFooterComponent={
        <Text variant="footnote" color="textMuted" align="center" style={styles.hint}>
          {t('listHint')}
        </Text>
      }
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ hint: { paddingTop: spacing.sm } }));
