import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TripSnapshot } from '@/api/types';
import { Button } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';
import { SearchField } from '@/components/core/SearchField';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { Screen } from '@/components/layout/Screen';
import { findDefaultLanguageTag, getLanguage, getLanguageCode } from '@/domain/phrases/languages';
import { searchPhrases } from '@/domain/phrases/searchPhrases';
import { i18n } from '@/i18n/i18n';
import { MissingListBanner } from '@/screens/sync/MissingListBanner';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { useServices } from '@/services/ServicesContext';
import { usePrivatePhrases } from '@/state/recordLists';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { PhraseList } from './PhraseList';
import { PhrasesEmptyState } from './PhrasesEmptyState';
import { PhrasesSkeleton } from './PhrasesSkeleton';

interface PhrasebookProps {
  /** Null lists only the private phrases. */
  snapshot: TripSnapshot | null;
  tripSelector: ReactNode;
}

/** Returns "English → Japanese", or undefined unless `targetTag` is a language other than the device's. */
function formatLanguagePair(deviceTag: string, targetTag: string | null): string | undefined {
  const deviceCode = getLanguageCode(deviceTag);
  if (targetTag === null || getLanguageCode(targetTag) === deviceCode) return undefined;
  return i18n.t('phrases:languagePair', {
    source: getLanguage(deviceCode).name,
    target: getLanguage(targetTag).name,
  });
}

export function Phrasebook({ snapshot, tripSelector }: PhrasebookProps): ReactElement {
  const { t } = useTranslation('phrases');
  const { locale } = useServices();
  const navigation = useNavigation();
  const styles = useStyles();
  const privateList = usePrivatePhrases();
  const { records: privatePhrases, status } = privateList;
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  const tripId = snapshot?.trip.id ?? null;
  const languageTag = useMemo(
    () => findDefaultLanguageTag(snapshot, privatePhrases),
    [snapshot, privatePhrases],
  );
  const phrases = [...(snapshot?.phrases ?? []), ...(privatePhrases ?? [])];
  const matches = searchPhrases(phrases, deferredQuery);

  function addPhrase(source = ''): void {
    // A query could hide the new phrase.
    setQuery('');
    navigation.navigate('PhraseEditor', { tripId, defaults: { lang: languageTag, source } });
  }

  function renderEmptyState(): ReactElement {
    if (status === 'loading') return <PhrasesSkeleton />;
    if (status === 'ready') return <PhrasesEmptyState onAdd={addPhrase} />;
    return <ErrorState isOffline={status === 'offline'} onRetry={privateList.refresh} />;
  }

  return (
    <Screen>
      <SyncStatusHeader
        title={t('title')}
        subtitle={formatLanguagePair(locale.languageTag, languageTag) ?? snapshot?.trip.title}
        actions={<IconButton icon="plus" label={t('add')} onPress={addPhrase} />}
      />
      {tripSelector}
      {phrases.length === 0 ? (
        renderEmptyState()
      ) : (
        <>
          <SearchField label={t('search')} value={query} onChangeText={setQuery} style={styles.search} />
          <MissingListBanner list={privateList} messages={t('missingPrivate', { returnObjects: true })} />
          {matches.length === 0 ? (
            <EmptyState illustration="search" title={t('noMatches.title')} message={t('noMatches.message')}>
              <Button
                variant="tinted"
                icon="plus"
                label={t('noMatches.action')}
                onPress={() => addPhrase(deferredQuery)}
              />
            </EmptyState>
          ) : (
            <PhraseList
              tripId={tripId}
              phrases={matches}
              defaultLanguageTag={languageTag}
              query={deferredQuery}
            />
          )}
        </>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));
