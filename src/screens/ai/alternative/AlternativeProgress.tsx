import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AlternativeType } from '@/api/ai';
import { NETWORK_ERROR_CODE } from '@/api/ApiError';
import type { AiJob } from '@/api/types';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Skeleton, SkeletonBlock, SkeletonRow } from '@/components/feedback/Skeleton';
import { Footer } from '@/components/layout/Footer';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useIsOnline } from '@/state/connectivity';
import { radii, spacing } from '@/theme/metrics';

import { FailureBanner } from '../FailureBanner';
import { JobSteps } from '../JobSteps';
import { TypeBanner } from './TypeBanner';

interface AlternativeProgressProps {
  type: AlternativeType;
  progress: AiJob['progress'];
  onCancel: () => void;
}

export function AlternativeProgress({ type, progress, onCancel }: AlternativeProgressProps): ReactElement {
  const { t } = useTranslation(['ai', 'common']);
  const isOnline = useIsOnline();

  return (
    <>
      <ScrollContent>
        <TypeBanner type={type} title={t(`types.${type}.running`)} message={t('alternatives.waitHint')} />
        {!isOnline && <FailureBanner code={NETWORK_ERROR_CODE} />}
        <JobSteps mode="alternative" progress={progress} />
        <Skeleton style={styles.skeleton}>
          <Card style={styles.card}>
            <SkeletonBlock width="45%" height={18} />
            {range(3).map((index) => (
              <SkeletonRow key={index} index={index} iconSize={28} iconRadius={radii.small} />
            ))}
            <SkeletonBlock width="30%" height={16} />
          </Card>
        </Skeleton>
      </ScrollContent>
      <Footer>
        <Button label={t('common:cancel')} variant="outlined" onPress={onCancel} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  skeleton: { paddingHorizontal: 0, paddingVertical: 0, overflow: 'visible' },
});
