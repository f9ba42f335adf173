import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DraftJob } from '@/api/ai';
import type { DraftResult, TripSnapshot } from '@/api/types';
import { Text } from '@/components/core/Text';
import { Banner } from '@/components/feedback/Banner';
import { Footer } from '@/components/layout/Footer';
import { buildTimeline } from '@/domain/timeline/buildTimeline';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { ReadOnlyTimeline } from '@/screens/timeline/ReadOnlyTimeline';
import { useAcceptAiJob } from '@/state/aiJobs';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { AcceptButtons } from '../AcceptButtons';
import { SampleBanner } from '../SampleBanner';
import { buildDraftSnapshot } from './buildDraftSnapshot';
import { DraftCover } from './DraftCover';
import { DraftDayTheme } from './DraftDayTheme';
import { DraftSources } from './DraftSources';
import { DraftTitleSheet } from './DraftTitleSheet';

interface DraftPreviewProps {
  job: DraftJob;
  result: DraftResult;
  onDiscard: () => void;
}

export function DraftPreview({ job, result, onDiscard }: DraftPreviewProps): ReactElement {
  const { t } = useTranslation(['ai', 'trips']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { currency } = job.input;
  const { formatAmount, formatCostRange } = useMoneyFormatter(currency);
  const accept = useAcceptAiJob(job);
  const [title, setTitle] = useState(result.title);
  const [isEditingTitle, setIsEditingTitle] = useState(false);

  const snapshot = useMemo(() => buildDraftSnapshot(job, result), [job, result]);
  const { totalRange } = useMemo(() => buildTimeline(snapshot), [snapshot]);
  const overBudgetDays = result.days.filter(({ overBudgetMinor }) => overBudgetMinor > 0);
  const hasSources = result.items.some(({ links }) => links.length > 0);

  function openTrip({ trip }: TripSnapshot): void {
    navigation.reset({
      index: 1,
      routes: [{ name: 'Trips' }, { name: 'Trip', params: { tripId: trip.id } }],
    });
  }

  function renderDayTheme(date: string): ReactNode {
    const day = result.days.find((candidate) => candidate.date === date);
    return day && <DraftDayTheme day={day} currency={currency} />;
  }

  const header = (
    <View style={styles.header}>
      <DraftCover
        jobId={job.id}
        input={job.input}
        title={title}
        onEditTitle={() => setIsEditingTitle(true)}
      />
      {result.isSample && <SampleBanner />}
      {job.mode === 'quality' && !hasSources && (
        <Banner tone="warning" icon="web-off" message={t('draft.noSources')} />
      )}
      {overBudgetDays.length > 0 && (
        <Banner
          tone="warning"
          icon="wallet-outline"
          title={t('draft.overBudget', {
            amount: formatAmount(sumBy(overBudgetDays, ({ overBudgetMinor }) => overBudgetMinor)),
          })}
          message={t('draft.overBudgetDays', { count: overBudgetDays.length })}
        />
      )}
    </View>
  );

  return (
    <>
      <ReadOnlyTimeline
        snapshot={snapshot}
        header={header}
        footer={hasSources ? <DraftSources items={result.items} /> : undefined}
        renderDaySummary={renderDayTheme}
      />
      <Footer>
        <View accessible style={styles.total}>
          <Text weight="medium" color="textMuted">
            {t('draft.total')}
          </Text>
          <Text variant="title" isTabular>
            {formatCostRange(totalRange)}
          </Text>
        </View>
        <AcceptButtons
          isAccepting={accept.isPending}
          error={accept.error}
          onAccept={() => accept.mutate(title, { onSuccess: openTrip })}
          onDiscard={onDiscard}
        />
      </Footer>
      {isEditingTitle && (
        <DraftTitleSheet title={title} onChange={setTitle} onClose={() => setIsEditingTitle(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingVertical: spacing.sm },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
