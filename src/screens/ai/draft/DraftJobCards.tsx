import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DraftJobSummary } from '@/api/ai';
import { Badge } from '@/components/core/Badge';
import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { ProgressBar } from '@/components/core/ProgressBar';
import { Text } from '@/components/core/Text';
import { TripCoverScene } from '@/components/covers/TripCoverScene';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { getActiveStepName, getProgressRatio, isJobRunning } from '@/domain/ai/jobProgress';
import { formatDateRangeFrom } from '@/domain/time/formatDates';
import { useToday } from '@/hooks/useClock';
import { createThemedStyles } from '@/theme/createThemedStyles';

export function DraftJobCards({ jobs }: { jobs: DraftJobSummary[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {jobs.map((job) => (
        <DraftJobCard key={job.id} job={job} />
      ))}
    </View>
  );
}

function DraftJobCard({ job }: { job: DraftJobSummary }): ReactElement {
  const { t } = useTranslation('ai');
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const { id, input, status, mode, progress } = job;

  return (
    <Card
      isPadded={false}
      onPress={() => navigation.navigate('AiDraftJob', { jobId: id })}
      style={styles.card}
    >
      {!hasLargeText && (
        <View style={styles.cover}>
          <TripCoverScene trip={{ ...input, id }} />
        </View>
      )}
      <View style={styles.details}>
        <View>
          <Text variant="subheading" numberOfLines={2}>
            {input.destination}
          </Text>
          <Text variant="footnote" color="textMuted" numberOfLines={1}>
            {t('draft.cardDates', { dates: formatDateRangeFrom(input, today) })}
          </Text>
        </View>
        {status === 'done' && (
          <Badge tone="success" icon="creation" label={t('draft.ready')} style={styles.badge} />
        )}
        {status === 'failed' && <Badge tone="danger" label={t('draft.failed')} style={styles.badge} />}
        {isJobRunning(job) && (
          <>
            <ProgressBar label={t('progress.label')} progress={getProgressRatio(mode, progress)} />
            <Text variant="caption" weight="semibold" color="primary" numberOfLines={1}>
              {t(`steps.${getActiveStepName(progress)}`)}
            </Text>
          </>
        )}
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Card>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  list: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.md },
  cover: { width: 72, height: 72, marginRight: spacing.sm, borderRadius: radii.control, overflow: 'hidden' },
  details: { flex: 1, gap: spacing.xs },
  badge: { alignSelf: 'flex-start' },
}));
