import { groupBy } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';

import type { Trip } from '@/api/types';
import type { DerivedEntry } from '@/domain/collection/types';
import { formatEntryDay } from '@/screens/album/albumLabels';

import { EntryRow } from './EntryRow';
import { GroupedList } from './GroupedList';

const UNDATED_KEY = 'undated';

interface EntryListProps {
  trip: Trip;
  entries: DerivedEntry[];
  query: string;
}

/** Lists links, places or notes by day. */
export function EntryList({ trip, entries, query }: EntryListProps): ReactElement {
  const groups = useMemo(() => {
    const entriesByDate = groupBy(entries, ({ source }) => source.date ?? UNDATED_KEY);
    return Object.entries(entriesByDate).map(([date, dayEntries]) => ({
      title: formatEntryDay(date === UNDATED_KEY ? null : date, trip),
      entries: dayEntries,
    }));
  }, [entries, trip]);

  return (
    <GroupedList
      groups={groups}
      query={query}
      getKey={(entry) => entry.key}
      renderEntry={(entry) => <EntryRow entry={entry} />}
    />
  );
}
