import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AvatarStack } from '@/components/core/AvatarStack';
import { Text } from '@/components/core/Text';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import type { OptionSummary } from '@/domain/branches/optionSummary';
import type { BranchNode } from '@/domain/timeline/types';
import { VoteButton } from '@/screens/branches/VoteButton';
import { spacing } from '@/theme/metrics';

const MAX_AVATAR_COUNT_BESIDE_BUTTON = 2;

/** Shows the number of voters where their avatars do not fit beside "Choose". */
export function OptionVotes({ node, option }: { node: BranchNode; option: OptionSummary }): ReactElement {
  const { t } = useTranslation('timeline');
  const maxAvatarCount = useIsNarrowScreen() ? 0 : MAX_AVATAR_COUNT_BESIDE_BUTTON;
  const voteCount = option.voters.length;
  const hasRoomForAvatars = option.isChosen || voteCount <= maxAvatarCount;

  return (
    <>
      {hasRoomForAvatars && <AvatarStack members={option.voters} />}
      <VoteButton node={node} option={option} />
      {!hasRoomForAvatars && (
        <Text
          aria-label={t('option.votes', { count: voteCount })}
          variant="label"
          color="textMuted"
          style={styles.count}
        >
          {voteCount}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ count: { marginLeft: -6, marginRight: spacing.sm } });
