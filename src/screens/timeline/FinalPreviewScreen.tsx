import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TripSnapshot } from '@/api/types';
import { Button } from '@/components/core/Button';
import { ListCard } from '@/components/core/ListCard';
import { ListRow } from '@/components/core/ListRow';
import { Text } from '@/components/core/Text';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Footer } from '@/components/layout/Footer';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import type { Timeline } from '@/domain/timeline/types';
import type { RootScreenProps } from '@/navigation/types';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { TripPlanBoundary } from '@/screens/trip/TripPlanBoundary';
import { useIsOnline } from '@/state/connectivity';
import { spacing } from '@/theme/metrics';

import { TripTotal } from './header/TripTotal';
import { ReadOnlyTimeline } from './ReadOnlyTimeline';
import { ItemCost } from './rows/ItemCost';
import { SkeletonDay } from './TimelineSkeleton';

export function FinalPreviewScreen({ route }: RootScreenProps<'FinalPreview'>): ReactElement {
  const { t } = useTranslation('timeline');
  return (
    <TripPlanBoundary
      tripId={route.params.tripId}
      header={<SyncStatusHeader title={t('finalPreview.title')} />}
      skeleton={
        <Skeleton>
          <SkeletonDay />
        </Skeleton>
      }
    >
      {({ timeline, snapshot }) => (
        <Screen>
          <SyncStatusHeader title={t('finalPreview.title')} subtitle={snapshot.trip.title} />
          <FinalPlan timeline={timeline} />
        </Screen>
      )}
    </TripPlanBoundary>
  );
}

function FinalPlan({ timeline }: { timeline: Timeline }): ReactElement {
  const { t } = useTranslation('timeline');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { snapshot, undecidedCount } = timeline;

  if (timeline.days.every((day) => day.nodes.length === 0)) {
    return (
      <EmptyState
        illustration="timeline"
        title={t('finalPreview.emptyTitle')}
        message={t('finalPreview.emptyMessage')}
      >
        <Button label={t('finalPreview.backToTimeline')} onPress={navigation.goBack} />
      </EmptyState>
    );
  }

  const undecidedBanner = (
    <Banner
      tone="warning"
      icon="source-branch"
      message={t('finalPreview.undecided', { count: undecidedCount })}
      action={{
        label: t('finalPreview.decide'),
        onPress: () => navigation.navigate('Decisions', { tripId: snapshot.trip.id }),
      }}
      style={styles.banner}
    />
  );
  return (
    <>
      <ReadOnlyTimeline
        snapshot={snapshot}
        isFinal
        header={undecidedCount > 0 ? undecidedBanner : undefined}
        footer={<OtherCosts snapshot={snapshot} />}
      />
      <Footer>
        <View style={styles.total}>
          <Text variant="subheading" color="textMuted">
            {t('finalPreview.total')}
          </Text>
          <TripTotal timeline={timeline} variant="title" color="text" />
        </View>
        <Button
          icon="file-pdf-box"
          label={t(isOnline ? 'tripMenu.export' : 'finalPreview.exportOffline')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('Export', { tripId: snapshot.trip.id })}
        />
      </Footer>
    </>
  );
}

function OtherCosts({ snapshot: { costLines, trip } }: { snapshot: TripSnapshot }): ReactElement | null {
  const { t } = useTranslation('timeline');
  if (costLines.length === 0) return null;
  return (
    <Section title={t('finalPreview.otherCosts')} style={styles.otherCosts}>
      <ListCard>
        {costLines.map(({ id, label, amountMinor }) => (
          <ListRow
            key={id}
            title={label}
            value={<ItemCost costMinor={amountMinor} currency={trip.currency} />}
            style={styles.costRow}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  banner: { marginVertical: spacing.sm },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  // The padding of the item cards above.
  costRow: { paddingHorizontal: 14 },
  otherCosts: { paddingTop: spacing.xl },
});
