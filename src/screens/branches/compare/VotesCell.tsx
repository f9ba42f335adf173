import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AvatarStack } from '@/components/core/AvatarStack';
import { Text } from '@/components/core/Text';
import type { OptionSummary } from '@/domain/branches/optionSummary';
import type { BranchNode } from '@/domain/timeline/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { VoteButton } from '../VoteButton';

export function VotesCell({ node, option }: { node: BranchNode; option: OptionSummary }): ReactElement {
  const { t } = useTranslation('branches');
  const styles = useStyles();
  const { isMostVoted, voters } = option;
  return (
    <View style={styles.cell}>
      <View style={styles.voters}>
        <Text
          variant="caption"
          color={isMostVoted ? 'text' : 'textMuted'}
          weight={isMostVoted ? 'semibold' : 'regular'}
        >
          {t(isMostVoted ? 'compare.mostVotes' : 'compare.votes')}
        </Text>
        {voters.length > 0 ? (
          <AvatarStack members={voters} />
        ) : (
          <Text variant="label" color="textMuted" aria-label={t('compare.none')}>
            –
          </Text>
        )}
      </View>
      <VoteButton node={node} option={option} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  cell: { flexDirection: 'row', marginRight: -spacing.sm, marginBottom: -spacing.xxs },
  voters: { flex: 1, gap: spacing.xxs },
}));
