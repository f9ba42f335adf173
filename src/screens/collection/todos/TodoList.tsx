import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Todo, Trip } from '@/api/types';
import { Icon } from '@/components/core/Icon';
import { ListRow } from '@/components/core/ListRow';
import type { TodoEntry } from '@/domain/collection/types';

import { GroupedList, type Group } from '../GroupedList';
import { TodoProgress } from './TodoProgress';
import { TodoRow } from './TodoRow';

const ADD_ROW = 'addRow';

type ListEntry = TodoEntry | typeof ADD_ROW;

interface TodoListProps {
  trip: Trip;
  entries: TodoEntry[];
  query: string;
  onAdd: () => void;
  onEdit: (todo: Todo) => void;
}

export function TodoList({ trip, entries, query, onAdd, onEdit }: TodoListProps): ReactElement {
  const { t } = useTranslation('collection');
  const isSearching = query !== '';
  const [doneEntries, openEntries] = partition(entries, ({ todo }) => todo.done);
  const groups: Group<ListEntry>[] = [
    { title: null, entries: isSearching ? openEntries : [...openEntries, ADD_ROW] },
    { title: t('todos.done'), entries: doneEntries },
  ];

  function renderEntry(entry: ListEntry): ReactElement {
    if (entry !== ADD_ROW) return <TodoRow trip={trip} entry={entry} onEdit={() => onEdit(entry.todo)} />;
    return (
      <ListRow
        title={t('todos.add')}
        color="primary"
        leading={<Icon name="plus" size={24} color="primary" />}
        onPress={onAdd}
      />
    );
  }

  return (
    <GroupedList
      groups={groups}
      query={query}
      header={
        isSearching ? null : (
          <TodoProgress trip={trip} doneCount={doneEntries.length} totalCount={entries.length} />
        )
      }
      getKey={(entry) => (entry === ADD_ROW ? ADD_ROW : entry.todo.id)}
      renderEntry={renderEntry}
    />
  );
}
