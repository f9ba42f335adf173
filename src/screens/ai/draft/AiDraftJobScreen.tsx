import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NETWORK_ERROR_CODE } from '@/api/ApiError';
import { Button } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { useConfirm } from '@/components/feedback/useConfirm';
import { Screen } from '@/components/layout/Screen';
import { useErrorToast } from '@/hooks/useErrorToast';
import type { RootScreenProps } from '@/navigation/types';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { useServices } from '@/services/ServicesContext';
import { useAiJob } from '@/state/aiJobs';

import { JobFailure } from '../JobFailure';
import { DraftPreview } from './DraftPreview';
import { DraftProgress } from './DraftProgress';
import { DraftSkeleton } from './DraftSkeleton';

/** Shows a draft's progress, and then its preview or its failure. */
export function AiDraftJobScreen({
  navigation,
  route: { params },
}: RootScreenProps<'AiDraftJob'>): ReactElement {
  const { t } = useTranslation('ai');
  const { createId } = useServices();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const { job: anyJob, requestErrorCode, discardJob } = useAiJob(params.jobId, params.request);
  const job = anyJob?.mode === 'alternative' ? undefined : anyJob;
  const request = job ? { ...job.input, mode: job.mode } : params.request;
  const errorCode = job?.error ?? requestErrorCode;

  function openTrips(): void {
    navigation.popTo('Trips');
  }

  function deleteJob(): void {
    // A request that was refused left no job behind.
    if (!requestErrorCode) discardJob().catch(showErrorToast);
  }

  function deleteAndGoBack(): void {
    deleteJob();
    navigation.goBack();
  }

  async function confirmDiscard(): Promise<void> {
    const texts = {
      title: t('draft.discardTitle'),
      message: t('draft.discardMessage'),
      confirmLabel: t('draft.discard'),
    };
    if (await confirm({ ...texts, isDestructive: true })) deleteAndGoBack();
  }

  function editRequest(): void {
    deleteJob();
    navigation.popTo('AiDraft', { input: request });
  }

  function retryRequest(): void {
    deleteJob();
    // Without a failed job the ID is kept, so that a request whose response was lost does not run twice.
    navigation.replace('AiDraftJob', { jobId: job ? createId() : params.jobId, request });
  }

  function renderContent(): ReactElement {
    const isLoadFailure = !request && errorCode !== null && errorCode !== 'ai_job_not_found';
    if (isLoadFailure)
      return <ErrorState isOffline={errorCode === NETWORK_ERROR_CODE} onRetry={retryRequest} />;
    if (errorCode) {
      const canEdit = request !== undefined && errorCode !== 'ai_daily_limit';
      return (
        <JobFailure
          code={errorCode}
          backLabel={t(canEdit ? 'draft.changeDetails' : 'draft.backToTrips')}
          onRetry={retryRequest}
          onBack={canEdit ? editRequest : openTrips}
        />
      );
    }
    if (job?.tripId) {
      const { tripId } = job;
      return (
        <EmptyState illustration="done" title={t('draft.acceptedTitle')} message={t('draft.acceptedMessage')}>
          <Button label={t('draft.openTrip')} onPress={() => navigation.replace('Trip', { tripId })} />
        </EmptyState>
      );
    }
    if (job?.result) return <DraftPreview job={job} result={job.result} onDiscard={confirmDiscard} />;
    if (request) {
      return (
        <DraftProgress
          jobId={params.jobId}
          request={request}
          progress={job?.progress ?? null}
          onCancel={deleteAndGoBack}
          onLeave={openTrips}
        />
      );
    }
    return <DraftSkeleton />;
  }

  return (
    <Screen>
      <SyncStatusHeader
        title={t('draft.title')}
        leading="close"
        onLeadingPress={errorCode ? navigation.goBack : openTrips}
        actions={
          job?.error && (
            <IconButton
              icon="trash-can-outline"
              color="danger"
              label={t('draft.discard')}
              onPress={deleteAndGoBack}
            />
          )
        }
      />
      {renderContent()}
    </Screen>
  );
}
