import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AlternativeType } from '@/api/ai';
import type { AiJob } from '@/api/types';
import { Button } from '@/components/core/Button';
import { IconTile } from '@/components/core/IconTile';
import { Text } from '@/components/core/Text';
import { Footer } from '@/components/layout/Footer';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { useIsOnline } from '@/state/connectivity';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { tagStyles } from '@/theme/icons';

import { FailureBanner } from '../FailureBanner';
import { JobSteps } from '../JobSteps';

interface AlternativeProgressProps {
  type: AlternativeType;
  progress: AiJob['progress'];
  onCancel: () => void;
}

export function AlternativeProgress({ type, progress, onCancel }: AlternativeProgressProps): ReactElement {
  const { t } = useTranslation(['ai', 'common']);
  const styles = useStyles();
  const isOnline = useIsOnline();

  return (
    <>
      <ScrollContent>
        <View style={styles.heading}>
          <View style={styles.halo}>
            <IconTile {...tagStyles[type]} size={72} />
          </View>
          <Text role="heading" variant="title" align="center">
            {t(`types.${type}.running`)}
          </Text>
          <Text color="textMuted" align="center">
            {t('alternatives.waitHint')}
          </Text>
        </View>
        <JobSteps mode="alternative" progress={progress} />
        {!isOnline && <FailureBanner code="network_error" />}
      </ScrollContent>
      <Footer>
        <Button label={t('common:cancel')} variant="outlined" onPress={onCancel} />
      </Footer>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  heading: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  halo: {
    padding: spacing.xxl,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
}));
