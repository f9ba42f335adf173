import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftJob, DraftRequest } from '@/api/ai';
import { Button } from '@/components/core/Button';
import { Banner } from '@/components/feedback/Banner';
import { Columns } from '@/components/layout/Columns';
import { Footer } from '@/components/layout/Footer';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useIsOnline } from '@/state/connectivity';

import { JobSteps } from '../JobSteps';
import { DraftCover } from './DraftCover';

interface DraftProgressProps {
  jobId: string;
  request: DraftRequest;
  progress: DraftJob['progress'];
  onCancel: () => void;
  onLeave: () => void;
}

export function DraftProgress({
  jobId,
  request,
  progress,
  onCancel,
  onLeave,
}: DraftProgressProps): ReactElement {
  const { t } = useTranslation(['ai', 'common']);
  const isOnline = useIsOnline();
  const isQuality = request.mode === 'quality';

  return (
    <>
      <ScrollContent>
        <DraftCover jobId={jobId} input={request} title={t('draft.running')} />
        {!isOnline && (
          <Banner tone="warning" icon="cloud-off-outline" message={t('draft.continuesOffline')} />
        )}
        <JobSteps mode={request.mode} progress={progress} />
        {isOnline && (
          <Banner
            icon={isQuality ? 'bell-outline' : 'lightning-bolt'}
            message={t(`draft.waitHints.${request.mode}`)}
          />
        )}
      </ScrollContent>
      <Footer>
        <Columns>
          <Button label={t('common:cancel')} variant="outlined" isDisabled={!isOnline} onPress={onCancel} />
          {isQuality && <Button label={t('draft.backToTrips')} onPress={onLeave} />}
        </Columns>
      </Footer>
    </>
  );
}
