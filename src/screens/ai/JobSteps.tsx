import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { AiJobSummary } from '@/api/types';
import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { ProgressBar } from '@/components/core/ProgressBar';
import { Text } from '@/components/core/Text';
import { getActiveStepName, getProgressRatio, listJobSteps } from '@/domain/ai/jobProgress';
import { useChangeAnnouncement } from '@/hooks/useScreenReader';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

const ICON_SIZE = 24;

export function JobSteps({ mode, progress }: Pick<AiJobSummary, 'mode' | 'progress'>): ReactElement {
  const { t } = useTranslation('ai');
  const { colors } = useTheme();
  const styles = useStyles();
  useChangeAnnouncement(t(`steps.${getActiveStepName(progress)}`));

  return (
    <Card style={styles.card}>
      <ProgressBar label={t('progress.label')} progress={getProgressRatio(mode, progress)} />
      {listJobSteps(mode, progress).map(({ name, state }) => (
        <View
          key={name}
          accessible
          aria-label={t(`progress.${state}`, { step: t(`steps.${name}`) })}
          style={styles.step}
        >
          <View style={styles.icon}>
            {state === 'active' && <ActivityIndicator aria-hidden color={colors.primary} />}
            {state === 'done' && <Icon name="check-circle" size={ICON_SIZE} color="success" />}
            {state === 'pending' && <Icon name="circle-outline" size={ICON_SIZE} color="outline" />}
          </View>
          <Text
            weight={state === 'active' ? 'semibold' : 'medium'}
            color={state === 'pending' ? 'textMuted' : 'text'}
            style={styles.label}
          >
            {t(`steps.${name}`)}
          </Text>
          {state === 'active' && progress && progress.totalCount > 1 && (
            <Text variant="label" color="primary" isTabular>
              {t('progress.count', progress)}
            </Text>
          )}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { width: ICON_SIZE, height: ICON_SIZE, alignItems: 'center', justifyContent: 'center' },
  label: { flex: 1 },
}));
