import { groupBy } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '@/api/types';
import { formatTripDay } from '@/components/fields/formatTripDay';
import type { DerivedEntry } from '@/domain/collection/types';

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
  const { t } = useTranslation('collection');
  const groups = useMemo(() => {
    const entriesByDate = groupBy(entries, ({ source }) => source.date ?? UNDATED_KEY);
    return Object.entries(entriesByDate).map(([date, dayEntries]) => ({
      title: date === UNDATED_KEY ? t('source.noDay') : formatTripDay(date, trip),
      entries: dayEntries,
    }));
  }, [entries, trip, t]);

  return (
    <GroupedList
      groups={groups}
      query={query}
      getKey={(entry) => entry.key}
      renderEntry={(entry) => <EntryRow entry={entry} />}
    />
  );
}
