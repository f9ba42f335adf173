import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { AvatarStack } from '@/components/core/AvatarStack';
import { Badge } from '@/components/core/Badge';
import { Text } from '@/components/core/Text';
import { TripMembersContext } from '@/components/core/TripMembersContext';
import { SkeletonBlock } from '@/components/feedback/Skeleton';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import type { Timeline } from '@/domain/timeline/types';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useTripPlan } from '@/state/tripPlan';
import { createThemedStyles } from '@/theme/createThemedStyles';

const MAX_TOTAL_LENGTH_BESIDE_AVATARS = 15;

/** The members, open decisions and total below a trip's cover. */
export function TripCardSummary({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation('trips');
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const { formatAmount } = useMoneyFormatter(trip.currency);
  const { status, timeline } = useTripPlan(trip.id);

  if (status === 'loading') return <TripCardSummarySkeleton />;
  if (!timeline) {
    return (
      <View style={styles.summary}>
        <Badge
          label={t(status === 'offline' ? 'card.notDownloaded' : 'card.unavailable')}
          icon={status === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'}
        />
      </View>
    );
  }
  const { members } = timeline.snapshot;
  const { minMinor, maxMinor } = timeline.totalRange;
  const amount = formatAmount(minMinor);
  const totalText = minMinor === maxMinor ? amount : t('card.totalFrom', { amount });
  const hasRoomForAvatars = !isNarrowScreen && totalText.length <= MAX_TOTAL_LENGTH_BESIDE_AVATARS;
  return (
    <View style={styles.summary}>
      {members.length > 1 && hasRoomForAvatars && (
        <TripMembersContext value={members}>
          <AvatarStack members={members} size={28} />
        </TripMembersContext>
      )}
      <View style={styles.progress}>
        <ProgressBadge timeline={timeline} />
      </View>
      {maxMinor > 0 && (
        <Text variant="subheading" isTabular>
          {totalText}
        </Text>
      )}
    </View>
  );
}

export function TripCardSummarySkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <SkeletonBlock width={96} height={24} radius={12} />
      <SkeletonBlock width={72} style={styles.skeletonTotal} />
    </View>
  );
}

function ProgressBadge({ timeline }: { timeline: Timeline }): ReactElement {
  const { t } = useTranslation('trips');
  const { undecidedCount, branches, snapshot } = timeline;
  if (undecidedCount > 0)
    return <Badge label={t('card.undecided', { count: undecidedCount })} tone="warning" />;
  if (branches.length > 0) return <Badge label={t('card.allDecided')} icon="check" tone="success" />;
  return <Badge label={t('card.planCount', { count: snapshot.items.length })} />;
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  progress: { flexGrow: 1, alignItems: 'flex-start' },
  skeletonTotal: { marginLeft: 'auto' },
}));
