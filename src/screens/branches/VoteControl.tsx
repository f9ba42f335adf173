import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AvatarStack } from '@/components/core/AvatarStack';
import { playSelectionHaptic } from '@/components/core/haptics';
import { IconButton } from '@/components/core/IconButton';
import { hasVoteFrom, toggleVote } from '@/domain/branches/choices';
import type { BranchOption } from '@/domain/timeline/nodes';
import { useCurrentUser } from '@/state/auth';
import { useEditTrip } from '@/state/edits';

import { getOptionName } from './optionNames';

interface VoteControlProps extends BranchOption {
  tripId: string;
}

/** The option's voters, and a heart that casts or withdraws the current user's vote. */
export function VoteControl({ tripId, node, option }: VoteControlProps): ReactElement {
  const { t } = useTranslation('branches');
  const user = useCurrentUser();
  const editTrip = useEditTrip(tripId);
  const hasVoted = hasVoteFrom(option, user.id);

  function handlePress(): void {
    playSelectionHaptic();
    editTrip(toggleVote({ node, option }, user.id));
  }

  return (
    <View style={styles.row}>
      <AvatarStack members={option.voters} />
      <IconButton
        role="checkbox"
        aria-checked={hasVoted}
        label={t('vote', { name: getOptionName(option) })}
        icon={hasVoted ? 'heart' : 'heart-outline'}
        color={hasVoted ? 'vote' : 'textMuted'}
        variant="plain"
        size="small"
        onPress={handlePress}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
