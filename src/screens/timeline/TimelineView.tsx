import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';

import { Fab } from '@/components/core/Fab';
import { Screen } from '@/components/layout/Screen';
import { isDateInRange } from '@/domain/time/calendarDates';
import type { Timeline } from '@/domain/timeline/types';
import { useToday } from '@/hooks/useClock';
import type { TimelineFocus } from '@/navigation/types';
import { SyncBanner } from '@/screens/sync/SyncBanner';

import { DayList } from './DayList';
import { sortDaysForDisplay } from './displayOrder';
import { EmptyTimeline } from './EmptyTimeline';
import { DayStrip } from './header/DayStrip';
import { ESTIMATED_SUMMARY_HEIGHT, TripHero } from './header/TripHero';
import { resolveFocus } from './resolveFocus';
import { SelectionFooter } from './selection/SelectionFooter';
import { SelectionHeader } from './selection/SelectionHeader';
import { TimelineSheets } from './sheets/TimelineSheets';
import { useDayScroll } from './useDayScroll';
import { useTimelineCommands } from './useTimelineCommands';

interface TimelineViewProps {
  timeline: Timeline;
  requestedFocus?: TimelineFocus;
  onRefresh: () => Promise<unknown>;
}

export function TimelineView({ timeline, requestedFocus, onRefresh }: TimelineViewProps): ReactElement {
  const { t } = useTranslation('timeline');
  const { trip } = timeline.snapshot;
  const today = useToday(trip.timeZone);
  const days = useMemo(() => sortDaysForDisplay(timeline.days), [timeline.days]);
  const dayScroll = useDayScroll(days, isDateInRange(today, trip) ? today : trip.startDate);
  const { activeDate, isFirstRender, scrollToTarget } = dayScroll;
  const { dispatch, sheet, closeSheet, selection, endSelection } = useTimelineCommands(timeline);
  const scrollOffset = useSharedValue(0);
  const [summaryHeight, setSummaryHeight] = useState(ESTIMATED_SUMMARY_HEIGHT);
  const isEmpty = days.every((day) => day.nodes.length === 0);

  const applyFocus = useEffectEvent((focus: TimelineFocus) => {
    const target = resolveFocus(timeline, focus);
    if (target) scrollToTarget(target);
  });
  // A notification can name a record that arrives only with the next snapshot.
  const hasFocusTarget = requestedFocus !== undefined && resolveFocus(timeline, requestedFocus) !== null;
  useEffect(() => {
    if (hasFocusTarget) applyFocus(requestedFocus);
  }, [requestedFocus, hasFocusTarget]);

  const selectionDate = selection?.date;
  useEffect(() => {
    if (selectionDate) applyFocus({ day: selectionDate });
  }, [selectionDate]);

  function handleDayPress(date: string): void {
    if (selection && selection.date !== date) dispatch({ type: 'startSelection', date });
    else scrollToTarget({ date });
  }

  return (
    <Screen>
      {selection && <SelectionHeader selectedCount={selection.itemIds.length} onEnd={endSelection} />}
      <TripHero
        timeline={timeline}
        scrollOffset={scrollOffset}
        collapseDistance={isEmpty ? 0 : summaryHeight}
        isCovered={selection !== null}
        onSummaryHeightChange={setSummaryHeight}
        onMenuPress={() => dispatch({ type: 'openSheet', sheet: { type: 'tripMenu', date: activeDate } })}
      >
        <SyncBanner />
        <DayStrip
          days={days}
          activeDate={activeDate}
          today={today}
          isFirstRender={isFirstRender}
          onDayPress={handleDayPress}
          onSwitchPlanPress={
            timeline.branches.some(({ options }) => options.length > 1) && !selection
              ? () => dispatch({ type: 'openSheet', sheet: { type: 'switchPlan', date: activeDate } })
              : undefined
          }
        />
      </TripHero>

      {isEmpty ? (
        <EmptyTimeline date={activeDate} dispatch={dispatch} />
      ) : (
        <DayList
          timeline={timeline}
          days={days}
          today={today}
          selection={selection}
          dayScroll={dayScroll}
          scrollOffset={scrollOffset}
          topInset={summaryHeight}
          dispatch={dispatch}
          onRefresh={onRefresh}
        />
      )}

      {selection && (
        <SelectionFooter
          timeline={timeline}
          selectedItemIds={selection.itemIds}
          onFocus={scrollToTarget}
          onEnd={endSelection}
        />
      )}
      {!selection && !isEmpty && (
        <Fab
          label={t('add.button')}
          isHidden={dayScroll.direction.isScrollingDown}
          onPress={() => dispatch({ type: 'openSheet', sheet: { type: 'add', date: activeDate } })}
        />
      )}
      {sheet && (
        <TimelineSheets
          key={sheet.type}
          sheet={sheet}
          timeline={timeline}
          dispatch={dispatch}
          onFocus={scrollToTarget}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
