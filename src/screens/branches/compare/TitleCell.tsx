import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { OptionLetter } from '@/components/core/OptionLetter';
import { Text } from '@/components/core/Text';
import type { OptionSummary } from '@/domain/branches/optionSummary';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { getOptionName } from '../optionNames';
import { OptionTagBadge } from '../OptionTagBadge';

export function TitleCell({ option }: { option: OptionSummary }): ReactElement {
  const { t } = useTranslation('timeline');
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <View style={styles.title}>
        <OptionLetter letter={option.letter} isChosen={option.isChosen} />
        <Text role="heading" weight="semibold" numberOfLines={3} style={styles.name}>
          {getOptionName(option)}
        </Text>
      </View>
      <OptionTagBadge option={option} />
      {option.isCheapest && <Badge tone="success" label={t('option.cheapest')} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  cell: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  title: { width: '100%', flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  name: { flex: 1, marginTop: spacing.xxs },
}));
