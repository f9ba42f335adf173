import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/core/Text';
import type { OptionComparison } from '@/domain/branches/optionSummary';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { getOptionName } from '../optionNames';
import type { FactRow } from './useFactRows';

export function FactCell({ row, option }: { row: FactRow; option: OptionComparison }): ReactElement {
  const { t } = useTranslation('branches');
  const styles = useStyles();
  const text = row.getText(option);
  const bestLabel = row.getBestLabel?.(option);
  const valueColor = bestLabel ? 'success' : row.color;
  const description = compact([getOptionName(option), row.label, text ?? t('compare.none'), bestLabel]);

  return (
    <View accessible aria-label={description.join(', ')}>
      <Text variant="caption" color="textMuted">
        {row.label}
      </Text>
      <View style={styles.line}>
        <Text
          variant={row.isProse && text !== null ? 'footnote' : 'label'}
          color={text === null ? 'textMuted' : valueColor}
          isTabular={!row.isProse}
          style={styles.value}
        >
          {text ?? '–'}
        </Text>
        {!!bestLabel && (
          <Text variant="caption" color="success">
            {bestLabel}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  value: { flexGrow: 1, flexShrink: 1 },
}));
