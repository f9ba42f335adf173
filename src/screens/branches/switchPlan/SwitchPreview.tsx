import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { OptionLetter } from '@/components/core/OptionLetter';
import { Text } from '@/components/core/Text';
import { Section } from '@/components/layout/Section';
import { formatDate } from '@/domain/time/formatDates';
import type { BranchOption } from '@/domain/timeline/nodes';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { OptionCost } from '../OptionCost';
import { describeOption } from '../optionNames';

interface SwitchPreviewProps {
  choices: BranchOption[];
  trip: Trip;
}

export function SwitchPreview({ choices, trip }: SwitchPreviewProps): ReactElement {
  const { t } = useTranslation('branches');
  const styles = useStyles();
  return (
    <Section title={t('switchPlan.preview')}>
      {choices.map(({ node, option }) => (
        <View key={node.id} accessible style={styles.row}>
          <OptionLetter letter={option.letter} isChosen />
          <View style={styles.texts}>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {`${formatDate(node.branch.day)} · ${node.branch.label}`}
            </Text>
            <Text weight="semibold" numberOfLines={2}>
              {describeOption(option)}
            </Text>
            <Text variant="footnote" color="textMuted" numberOfLines={1}>
              {node.chosenOption
                ? t('switchPlan.replaces', { name: describeOption(node.chosenOption) })
                : t('switchPlan.settles')}
            </Text>
          </View>
          <OptionCost option={option} currency={trip.currency} />
        </View>
      ))}
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceSunken,
  },
  texts: { flex: 1 },
}));
