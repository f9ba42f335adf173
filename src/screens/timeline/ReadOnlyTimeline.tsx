import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { TripSnapshot } from '@/api/types';
import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { ItemIcon } from '@/components/core/ItemIcon';
import { buildTimeline } from '@/domain/timeline/buildTimeline';
import { resolveFinalPlan } from '@/domain/timeline/finalPlan';
import type { TimelineDay, TimelineNode } from '@/domain/timeline/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { BranchCard } from './branch/BranchCard';
import { UndecidedBranchRow } from './branch/UndecidedBranchRow';
import { listContinuations } from './continuations';
import { isFirstOutsideDay, sortDaysForDisplay } from './displayOrder';
import { ContinuationRow } from './rows/ContinuationRow';
import { DayHeader } from './rows/DayHeader';
import { EmptyDayBox } from './rows/EmptyDayBox';
import { ItemSummary } from './rows/ItemSummary';
import { OutsideDatesBanner } from './rows/OutsideDatesBanner';
import { Rail, RAIL_ICON_SIZE, RailRow } from './rows/Rail';
import { useTimelineTrip } from './useTimelineTrip';

interface ReadOnlyTimelineProps {
  snapshot: TripSnapshot;
  /** Replaces each decided branch with the items of its chosen option. */
  isFinal?: boolean;
  header?: ReactElement;
  footer?: ReactElement;
  /** Returns what is shown between a day's header and its rows. */
  renderDaySummary?: (date: string) => ReactNode;
}

/** A scrolling list of any snapshot's days in the timeline layout, with no way to edit them. */
export function ReadOnlyTimeline({
  snapshot,
  isFinal = false,
  header,
  footer,
  renderDaySummary,
}: ReadOnlyTimelineProps): ReactElement {
  const { t } = useTranslation('timeline');
  const styles = useStyles();
  const trip = useTimelineTrip(snapshot);
  const days = useMemo(() => {
    const timeline = buildTimeline(snapshot);
    return sortDaysForDisplay(isFinal ? resolveFinalPlan(timeline) : timeline.days);
  }, [snapshot, isFinal]);

  function renderNode(node: TimelineNode, { overlapByItemId }: TimelineDay): ReactElement {
    if (node.type === 'item') {
      return (
        <RailRow key={node.id} icon={<ItemIcon item={node.item} size={RAIL_ICON_SIZE} shape="circle" />}>
          <Card accessible isPadded={false}>
            <ItemSummary item={node.item} trip={trip} overlappedItem={overlapByItemId[node.id]} />
          </Card>
        </RailRow>
      );
    }
    if (isFinal) return <UndecidedBranchRow key={node.id} node={node} currency={trip.currency} />;
    return <BranchCard key={node.id} node={node} trip={trip} overlapByItemId={overlapByItemId} />;
  }

  function renderDay(day: TimelineDay): ReactElement {
    const rows = [
      ...listContinuations(day).map((continuation) => (
        <ContinuationRow key={continuation.item.id} continuation={continuation} />
      )),
      ...day.nodes.map((node) => renderNode(node, day)),
    ];
    return (
      <View style={styles.day}>
        {isFirstOutsideDay(days, day) && <OutsideDatesBanner />}
        <DayHeader day={day} currency={trip.currency} />
        {renderDaySummary?.(day.date)}
        <Rail>{rows.slice(0, -1)}</Rail>
        {rows.at(-1) ?? (
          <RailRow isSlim icon={<Icon name="white-balance-sunny" size={22} color="accent" />}>
            <EmptyDayBox message={t('day.free')} />
          </RailRow>
        )}
      </View>
    );
  }

  return (
    <FlatList
      data={days}
      keyExtractor={(day) => day.date}
      renderItem={({ item: day }) => renderDay(day)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  day: { paddingTop: spacing.sm },
}));
