import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/core/Text';
import type { OptionSummary } from '@/domain/branches/optionSummary';
import type { BranchNode } from '@/domain/timeline/types';

import { VoteControl } from '../VoteControl';

export function VotesCell({ node, option }: { node: BranchNode; option: OptionSummary }): ReactElement {
  const { t } = useTranslation('branches');
  const { isMostVoted, voters } = option;
  return (
    <View style={styles.cell}>
      <Text
        variant="caption"
        color={isMostVoted ? 'text' : 'textMuted'}
        weight={isMostVoted ? 'semibold' : 'regular'}
      >
        {t('votes', { count: voters.length })}
      </Text>
      <VoteControl node={node} option={option} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -6,
  },
});
