import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement } from 'react';
import { RefreshControl, View } from 'react-native';
import { useScrollOffset, type SharedValue } from 'react-native-reanimated';

import { usePullToRefresh } from '@/components/feedback/usePullToRefresh';
import type { Timeline, TimelineDay } from '@/domain/timeline/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { DaySection } from './DaySection';
import { isFirstOutsideDay } from './displayOrder';
import { OutsideDatesBanner } from './rows/OutsideDatesBanner';
import { UpNextCard } from './rows/UpNextCard';
import { truncateToFirstScreen } from './truncateToFirstScreen';
import type { DispatchCommand, ItemSelection } from './types';
import type { DayScroll } from './useDayScroll';
import { useMoveNode } from './useMoveNode';
import { useTimelineTrip } from './useTimelineTrip';

/** A full day fills the screen alone, and the default batch of two would double the time to open a trip. */
const FIRST_BATCH_PROPS = { initialDrawBatchSize: 1 };

interface DayListProps {
  timeline: Timeline;
  days: TimelineDay[];
  today: string;
  selection: ItemSelection | null;
  dayScroll: DayScroll;
  /** Receives the scroll offset on the UI thread. */
  scrollOffset: SharedValue<number>;
  /** The height of the list's top that the expanded hero covers. */
  topInset: number;
  dispatch: DispatchCommand;
  onRefresh: () => Promise<unknown>;
}

export function DayList({
  timeline,
  days,
  today,
  selection,
  dayScroll,
  scrollOffset,
  topInset,
  dispatch,
  onRefresh,
}: DayListProps): ReactElement {
  const {
    activeDate,
    focus,
    isFirstRender,
    direction,
    scrollViewRef,
    attachList,
    markListLoaded,
    handleScroll,
    revealRow,
  } = dayScroll;
  const styles = useStyles();
  const trip = useTimelineTrip(timeline.snapshot);
  const moveNode = useMoveNode(timeline);
  const [initialIndex] = useState(() => days.findIndex((day) => day.date === activeDate));
  const [listHeight, setListHeight] = useState(0);
  const listedDays = isFirstRender ? truncateToFirstScreen(days, initialIndex) : days;
  const refreshProps = usePullToRefresh(onRefresh);

  useScrollOffset(scrollViewRef, scrollOffset);
  // The hero outlives the list when the last plan is deleted.
  useEffect(() => () => scrollOffset.set(0), [scrollOffset]);

  function renderDay(day: TimelineDay): ReactElement {
    // The last day fills the list, so that it can scroll to the top like any other.
    const lastDayStyle = day === listedDays.at(-1) && [styles.lastDay, { minHeight: listHeight }];
    const isInert = selection !== null && selection.date !== day.date;
    return (
      // The key prevents recycling, which would carry one day's drag state and measurements to another.
      <View
        key={day.date}
        aria-hidden={isInert}
        style={[styles.day, lastDayStyle, isInert && styles.inertDay]}
      >
        {isFirstOutsideDay(days, day) && <OutsideDatesBanner />}
        {day.date === today && <UpNextCard timeline={timeline} dispatch={dispatch} />}
        <DaySection
          day={day}
          trip={trip}
          isToday={day.date === today}
          selectedItemIds={selection?.date === day.date ? selection.itemIds : null}
          focus={focus?.date === day.date ? focus : null}
          scrollViewRef={scrollViewRef}
          dispatch={dispatch}
          onMove={moveNode}
          revealRow={revealRow}
        />
      </View>
    );
  }

  return (
    <View
      style={styles.container}
      onTouchStart={direction.startTracking}
      onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
    >
      <FlashList
        ref={attachList}
        data={listedDays}
        keyExtractor={(day) => day.date}
        renderItem={({ item: day }) => renderDay(day)}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        overrideProps={FIRST_BATCH_PROPS}
        ListHeaderComponent={<View style={{ height: topInset }} />}
        onLoad={markListLoaded}
        onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.y)}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
        refreshControl={<RefreshControl {...refreshProps} progressViewOffset={topInset} />}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  container: { flex: 1 },
  day: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  inertDay: { opacity: 0.35, pointerEvents: 'none' },
  lastDay: { paddingBottom: sizes.toastClearance },
}));
