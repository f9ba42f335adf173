import { compact, noop } from 'es-toolkit';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { getDayNumber } from '@/domain/time/calendarDates';
import type { Timeline } from '@/domain/timeline/types';
import type { RootScreenProps } from '@/navigation/types';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { getDayTitle } from '@/screens/timeline/dayLabels';
import { TripPlanBoundary } from '@/screens/trip/TripPlanBoundary';
import { useServices } from '@/services/ServicesContext';
import { useAiJob } from '@/state/aiJobs';

import { JobFailure } from '../JobFailure';
import { AlternativePreview } from './AlternativePreview';
import { AlternativeProgress } from './AlternativeProgress';

/** Shows an alternative's progress, and then its preview or its failure. Leaving deletes the job. */
export function AiAlternativeScreen({ navigation, route }: RootScreenProps<'AiAlternative'>): ReactElement {
  const { t } = useTranslation('ai');
  const { createId } = useServices();
  const { jobId, request } = route.params;
  const { job: anyJob, requestErrorCode, discardJob } = useAiJob(jobId, request);
  const job = anyJob?.mode === 'alternative' ? anyJob : undefined;
  const errorCode = job?.error ?? requestErrorCode;
  const title = t(`types.${request.type}.title`);

  // If the deletion fails, the job ends at its deadline and is never shown again.
  const deleteJob = useEffectEvent(() => void discardJob().catch(noop));
  useEffect(() => navigation.addListener('beforeRemove', () => deleteJob()), [navigation]);

  function getSubtitle({ snapshot }: Timeline): string {
    const dayTitle = getDayTitle({ date: request.day, dayNumber: getDayNumber(request.day, snapshot.trip) });
    const isWholeDay = request.target?.type === 'wholeDay';
    return compact([
      dayTitle,
      isWholeDay ? t('alternatives.wholeDay') : job?.result?.proposals[0]?.label,
    ]).join(' · ');
  }

  function renderContent(timeline: Timeline): ReactElement {
    if (errorCode) {
      return (
        <JobFailure
          code={errorCode}
          backLabel={t('alternatives.backToPlan')}
          onRetry={() => navigation.replace('AiAlternative', { jobId: createId(), request })}
          onBack={navigation.goBack}
        />
      );
    }
    if (job?.result) return <AlternativePreview job={job} result={job.result} timeline={timeline} />;
    return (
      <AlternativeProgress
        type={request.type}
        progress={job?.progress ?? null}
        onCancel={navigation.goBack}
      />
    );
  }

  return (
    <TripPlanBoundary tripId={request.tripId} header={<SyncStatusHeader title={title} leading="close" />}>
      {({ timeline }) => (
        <Screen>
          <SyncStatusHeader title={title} subtitle={getSubtitle(timeline)} leading="close" />
          {renderContent(timeline)}
        </Screen>
      )}
    </TripPlanBoundary>
  );
}
