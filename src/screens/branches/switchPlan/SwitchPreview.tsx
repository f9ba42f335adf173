import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { Text } from '@/components/core/Text';
import { formatTripDay } from '@/components/fields/formatTripDay';
import { Section } from '@/components/layout/Section';
import type { BranchOption } from '@/domain/timeline/nodes';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { describeOption } from '../optionNames';
import { OptionRow } from '../OptionRow';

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
        <View key={node.id} accessible style={styles.change}>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {`${formatTripDay(node.branch.day, trip)} · ${node.branch.label}`}
          </Text>
          <OptionRow
            option={option}
            currency={trip.currency}
            isChosen
            subtitle={
              node.chosenOption
                ? t('switchPlan.replaces', { name: describeOption(node.chosenOption) })
                : t('switchPlan.wasUndecided')
            }
          />
        </View>
      ))}
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  change: {
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceSunken,
  },
}));
