import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/core/IconTile';
import { Text } from '@/components/core/Text';
import type { KindCost } from '@/domain/budget/buildBudget';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { extraCostStyle, kindStyles } from '@/theme/icons';

import { RangeBar } from './RangeBar';

export function KindChart({ currency, kinds }: { currency: string; kinds: KindCost[] }): ReactElement {
  const { t } = useTranslation(['budget', 'common']);
  const styles = useStyles();
  const { formatCostRange } = useMoneyFormatter(currency);
  const scaleMinor = Math.max(...kinds.map(({ costRange }) => costRange.maxMinor));

  return (
    <View style={styles.chart}>
      {kinds.map(({ kind, costRange }) => (
        <View key={kind} accessible style={styles.row}>
          <IconTile {...(kind === 'extra' ? extraCostStyle : kindStyles[kind])} />
          <View style={styles.details}>
            <View style={styles.labels}>
              <Text variant="label" weight="medium">
                {kind === 'extra' ? t('charts.extra') : t(`common:kinds.${kind}`)}
              </Text>
              <Text variant="label" isTabular>
                {formatCostRange(costRange)}
              </Text>
            </View>
            <RangeBar range={costRange} scaleMinor={scaleMinor} color="primary" trackColor="surfaceSunken" />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  chart: { gap: spacing.md, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
}));
