import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DraftResult } from '@/api/types';
import { Badge } from '@/components/core/Badge';
import { Text } from '@/components/core/Text';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface DraftDayThemeProps {
  day: DraftResult['days'][number];
  currency: string;
}

export function DraftDayTheme({ day, currency }: DraftDayThemeProps): ReactElement {
  const { t } = useTranslation('ai');
  const { formatAmount } = useMoneyFormatter(currency);
  const styles = useStyles();

  return (
    <View style={styles.summary}>
      <Text color="textMuted">
        <Text weight="semibold">{day.area}</Text>
        {` · ${day.theme}`}
      </Text>
      {day.overBudgetMinor > 0 && (
        <Badge
          tone="warning"
          icon="wallet-outline"
          label={t('draft.overBudget', { amount: formatAmount(day.overBudgetMinor) })}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  summary: { alignItems: 'flex-start', gap: spacing.xs, paddingBottom: spacing.md },
}));
