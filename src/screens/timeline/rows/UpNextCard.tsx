import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { BrandCard } from '@/components/core/BrandCard';
import { Chip } from '@/components/core/Chip';
import { ChipRow } from '@/components/core/ChipRow';
import { Text } from '@/components/core/Text';
import { MS_PER_MINUTE } from '@/domain/time/calendarDates';
import { formatDuration } from '@/domain/time/formatTimes';
import { getNodeTitle } from '@/domain/timeline/nodes';
import { getNodeTimeSpan } from '@/domain/timeline/timeSpans';
import type { Timeline } from '@/domain/timeline/types';
import { findUpNext } from '@/domain/timeline/upNext';
import { useNowMs } from '@/hooks/useClock';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { useOpenInMaps } from '@/screens/map/useOpenInMaps';
import { createThemedStyles } from '@/theme/createThemedStyles';

import type { DispatchCommand } from '../types';
import { useCopyReservationCode } from '../useCopyReservationCode';

interface UpNextCardProps {
  timeline: Timeline;
  dispatch: DispatchCommand;
}

export function UpNextCard({ timeline, dispatch }: UpNextCardProps): ReactElement | null {
  const { t } = useTranslation(['timeline', 'map']);
  const { formatItemTimes } = useTimeFormatter();
  const copyReservationCode = useCopyReservationCode();
  const openInMaps = useOpenInMaps();
  const styles = useStyles();
  const upNext = findUpNext(timeline, useNowMs());
  if (!upNext) return null;

  const { node, startsInMs } = upNext;
  const hasStarted = startsInMs !== null && startsInMs <= 0;
  const item = node.type === 'item' ? node.item : null;
  const reservationCode = item?.reservationCode;
  const placeName = item?.placeName;
  const timeSpan = getNodeTimeSpan(node);
  const details = [timeSpan && formatItemTimes(timeSpan), placeName].filter(Boolean).join(' · ');

  return (
    <BrandCard role="region" aria-label={t('upNext.title')} style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="label" color="onImage">
          {t(hasStarted ? 'upNext.now' : 'upNext.title')}
        </Text>
        {startsInMs !== null && !hasStarted && (
          <Badge
            tone="onImage"
            icon="clock-outline"
            label={t('upNext.startsIn', { duration: formatDuration(Math.ceil(startsInMs / MS_PER_MINUTE)) })}
          />
        )}
      </View>
      <Text variant="title" color="onImage" numberOfLines={2}>
        {getNodeTitle(node)}
      </Text>
      {details !== '' && (
        <Text variant="footnote" color="onImage" numberOfLines={2}>
          {details}
        </Text>
      )}
      <ChipRow style={styles.actions}>
        {node.type === 'branch' && (
          <Chip
            icon="source-branch"
            label={t('upNext.decide')}
            onPress={() => dispatch({ type: 'compareOptions', node })}
          />
        )}
        {item && (
          <Chip
            icon="check"
            label={t('upNext.done')}
            aria-label={t('itemMenu.markDone')}
            onPress={() => dispatch({ type: 'toggleDone', item })}
          />
        )}
        {!!placeName && (
          <Chip
            icon="map-marker-outline"
            label={t('map:stop.openInMaps')}
            onPress={() => openInMaps({ name: placeName, lat: item.lat, lon: item.lon })}
          />
        )}
        {!!reservationCode && (
          <Chip
            icon="content-copy"
            label={reservationCode}
            aria-label={t('upNext.copyCode', { reservationCode })}
            onPress={() => void copyReservationCode(reservationCode)}
          />
        )}
      </ChipRow>
    </BrandCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { marginTop: spacing.xs, marginBottom: spacing.md, paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', minHeight: 24 },
  actions: { paddingTop: 10 },
}));
