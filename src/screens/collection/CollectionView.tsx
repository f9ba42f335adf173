import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Todo } from '@/api/types';
import { IconButton } from '@/components/core/IconButton';
import { SearchField } from '@/components/core/SearchField';
import { ErrorState } from '@/components/feedback/ErrorState';
import { Screen } from '@/components/layout/Screen';
import { buildCollection } from '@/domain/collection/buildCollection';
import { searchCollection } from '@/domain/collection/searchCollection';
import type { CollectionTab } from '@/domain/collection/types';
import { findDefaultLanguageTag } from '@/domain/phrases/languages';
import type { Timeline } from '@/domain/timeline/types';
import { PhraseList } from '@/screens/phrases/PhraseList';
import { MissingListBanner } from '@/screens/sync/MissingListBanner';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { useAlbumEntries, usePrivatePhrases } from '@/state/recordLists';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { CollectionTabBar } from './CollectionTabBar';
import { EmptyTab } from './EmptyTab';
import { EntryList } from './EntryList';
import { ImageGrid } from './ImageGrid';
import { NoMatches } from './NoMatches';
import { TabSkeleton } from './TabSkeleton';
import { TodoList } from './todos/TodoList';
import { TodoSheet } from './todos/TodoSheet';

export function CollectionView({ timeline }: { timeline: Timeline }): ReactElement {
  const { t } = useTranslation(['collection', 'phrases']);
  const navigation = useNavigation();
  const styles = useStyles();
  const { snapshot } = timeline;
  const { trip } = snapshot;
  const albumList = useAlbumEntries(trip.id);
  const privateList = usePrivatePhrases();
  const [tab, setTab] = useState<CollectionTab>('todos');
  const [searchText, setSearchText] = useState('');
  const [todoSheet, setTodoSheet] = useState<{ todo?: Todo } | null>(null);
  const query = useDeferredValue(searchText.trim());

  const collection = useMemo(
    () => buildCollection(timeline, albumList.records, privateList.records),
    [timeline, albumList.records, privateList.records],
  );
  const matches = useMemo(() => searchCollection(collection, query), [collection, query]);
  const languageTag = useMemo(() => findDefaultLanguageTag(snapshot), [snapshot]);
  // Each tab but the to-dos also draws on a list that loads separately from the snapshot.
  const separateList = tab === 'phrases' ? privateList : albumList;
  const listStatus = tab === 'todos' ? 'ready' : separateList.status;
  const missingListMessages = t(tab === 'phrases' ? 'phrases:missingPrivate' : 'missingAlbum', {
    returnObjects: true,
  });
  const isEmpty = matches[tab].length === 0;

  // A query could hide the new record, so both of these clear it.
  function addTodo(): void {
    setSearchText('');
    setTodoSheet({});
  }

  function addPhrase(): void {
    setSearchText('');
    navigation.navigate('PhraseEditor', { tripId: trip.id, defaults: { lang: languageTag } });
  }

  function renderEmptyState(): ReactElement {
    if (listStatus === 'loading') return <TabSkeleton tab={tab} />;
    if (listStatus === 'error' || listStatus === 'offline') {
      return (
        <ErrorState
          isOffline={listStatus === 'offline'}
          title={listStatus === 'error' ? t('incomplete') : undefined}
          message={missingListMessages[listStatus]}
          onRetry={() => void separateList.refresh()}
        />
      );
    }
    if (query !== '')
      return (
        <NoMatches
          matches={matches}
          selectedTab={tab}
          onClear={() => setSearchText('')}
          onSelectTab={setTab}
        />
      );
    return <EmptyTab tab={tab} onAddTodo={addTodo} onAddPhrase={addPhrase} />;
  }

  function renderList(): ReactElement {
    switch (tab) {
      case 'todos':
        return (
          <TodoList
            trip={trip}
            entries={matches.todos}
            query={query}
            onAdd={addTodo}
            onEdit={(todo) => setTodoSheet({ todo })}
          />
        );
      case 'phrases':
        return (
          <PhraseList
            tripId={trip.id}
            phrases={matches.phrases}
            defaultLanguageTag={languageTag}
            query={query}
          />
        );
      case 'images':
        return <ImageGrid trip={trip} entries={matches.images} query={query} />;
      default:
        return <EntryList key={tab} trip={trip} entries={matches[tab]} query={query} />;
    }
  }

  return (
    <Screen>
      <SyncStatusHeader
        title={t('title')}
        subtitle={trip.title}
        actions={
          <>
            {tab === 'todos' && <IconButton icon="plus" label={t('todoSheet.newTitle')} onPress={addTodo} />}
            {tab === 'phrases' && <IconButton icon="plus" label={t('phrases:add')} onPress={addPhrase} />}
          </>
        }
      />
      <View style={styles.controls}>
        <SearchField
          label={t('search')}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
        <CollectionTabBar
          collection={matches}
          selectedTab={tab}
          isIncomplete={listStatus !== 'ready'}
          onSelect={setTab}
        />
      </View>
      {tab !== 'todos' && !isEmpty && (
        <MissingListBanner list={separateList} messages={missingListMessages} />
      )}
      {isEmpty ? renderEmptyState() : renderList()}
      {todoSheet && (
        <TodoSheet timeline={timeline} todo={todoSheet.todo} onClose={() => setTodoSheet(null)} />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  controls: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  search: { paddingHorizontal: spacing.gutter },
}));
