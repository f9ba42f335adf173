import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl } from 'react-native';

import type { DraftJobSummary } from '@/api/ai';
import type { TripSummary } from '@/api/types';
import { Button } from '@/components/core/Button';
import { Chip } from '@/components/core/Chip';
import { ChipRow } from '@/components/core/ChipRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { usePullToRefresh } from '@/components/feedback/usePullToRefresh';
import { useScrollContentStyles } from '@/components/layout/ScrollContent';
import { filterTrips, TRIP_FILTERS, type TripFilter } from '@/domain/trips/tripList';
import { useNowMs } from '@/hooks/useClock';
import { DraftJobCards } from '@/screens/ai/draft/DraftJobCards';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { TripCard } from './TripCard';

interface TripListProps {
  trips: TripSummary[];
  draftJobs: DraftJobSummary[];
  onRefresh: () => Promise<unknown>;
}

export function TripList({ trips, draftJobs, onRefresh }: TripListProps): ReactElement {
  const { t } = useTranslation('trips');
  const styles = useStyles();
  const scrollStyles = useScrollContentStyles();
  const nowMs = useNowMs();
  const [selectedFilter, setSelectedFilter] = useState<TripFilter>();
  const refreshProps = usePullToRefresh(onRefresh);

  const hasUpcomingTrips = filterTrips(trips, 'upcoming', nowMs).length > 0;
  const activeFilter = selectedFilter ?? (hasUpcomingTrips ? 'upcoming' : 'all');
  const emptyKey = activeFilter === 'past' ? 'noPast' : 'noUpcoming';

  return (
    <>
      <ChipRow role="tablist" isScrollable style={styles.filters}>
        {TRIP_FILTERS.map((filter) => (
          <Chip
            key={filter}
            role="tab"
            label={t(`filters.${filter}`)}
            isSelected={filter === activeFilter}
            onPress={() => setSelectedFilter(filter)}
          />
        ))}
      </ChipRow>
      <FlatList
        key={activeFilter}
        data={filterTrips(trips, activeFilter, nowMs)}
        renderItem={({ item: trip }) => <TripCard trip={trip} nowMs={nowMs} />}
        // Each mounted card loads its trip.
        initialNumToRender={4}
        windowSize={3}
        contentContainerStyle={scrollStyles.content}
        refreshControl={<RefreshControl {...refreshProps} />}
        ListHeaderComponent={draftJobs.length > 0 ? <DraftJobCards jobs={draftJobs} /> : null}
        ListEmptyComponent={
          trips.length === 0 ? null : (
            <EmptyState
              illustration={activeFilter === 'past' ? 'album' : 'map'}
              title={t(`${emptyKey}.title`)}
              message={t(`${emptyKey}.message`)}
            >
              <Button label={t('showAll')} variant="text" onPress={() => setSelectedFilter('all')} />
            </EmptyState>
          )
        }
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ filters: { marginTop: spacing.xs } }));
