import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { playSelectionHaptic } from '@/components/core/haptics';
import { IconButton } from '@/components/core/IconButton';
import { hasVoteFrom, toggleVote } from '@/domain/branches/choices';
import type { BranchOption } from '@/domain/timeline/nodes';
import { useCurrentUser } from '@/state/auth';
import { useEditTrip } from '@/state/edits';

import { getOptionName } from './optionNames';

/** A heart that casts or withdraws the current user's vote. */
export function VoteButton({ node, option }: BranchOption): ReactElement {
  const { t } = useTranslation('branches');
  const user = useCurrentUser();
  const editTrip = useEditTrip(node.branch.tripId);
  const hasVoted = hasVoteFrom(option, user.id);

  function handlePress(): void {
    playSelectionHaptic();
    editTrip(toggleVote({ node, option }, user.id));
  }

  return (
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
  );
}
