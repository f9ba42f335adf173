import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/core/Text';
import type { OptionComparison } from '@/domain/branches/optionSummary';

import { getOptionName } from '../optionNames';
import type { FactRow } from './useFactRows';

export function FactCell({ row, option }: { row: FactRow; option: OptionComparison }): ReactElement {
  const { t } = useTranslation('branches');
  const text = row.getText(option);
  return (
    <View accessible aria-label={`${getOptionName(option)}, ${row.label}, ${text ?? t('compare.none')}`}>
      <Text variant="caption" color="textMuted">
        {row.label}
      </Text>
      <Text
        variant={row.isProse ? 'footnote' : 'label'}
        color={row.getColor?.(option)}
        isTabular={!row.isProse}
        numberOfLines={8}
      >
        {text ?? '–'}
      </Text>
    </View>
  );
}
