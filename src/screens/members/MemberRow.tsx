import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Member, Trip } from '@/api/types';
import { Avatar } from '@/components/core/Avatar';
import { Badge } from '@/components/core/Badge';
import { IconButton } from '@/components/core/IconButton';
import { ListRow } from '@/components/core/ListRow';
import { useTimestampFormatter } from '@/hooks/useTimestampFormatter';
import { useCurrentUser } from '@/state/auth';
import { useIsOnline } from '@/state/connectivity';
import { spacing } from '@/theme/metrics';

import { useMembershipCommands } from './useMembershipCommands';

interface MemberRowProps {
  trip: Trip;
  member: Member;
}

export function MemberRow({ trip, member }: MemberRowProps): ReactElement {
  const { t } = useTranslation('members');
  const user = useCurrentUser();
  const { formatLocalDate } = useTimestampFormatter();
  const isCurrentUser = member.userId === user.id;

  return (
    <ListRow
      leading={<Avatar userId={member.userId} displayName={member.displayName} />}
      title={member.displayName}
      subtitle={isCurrentUser ? t('list.you') : t('list.joined', { date: formatLocalDate(member.joinedAt) })}
      trailing={
        member.role === 'owner' ? (
          <Badge label={t('list.owner')} tone="primary" />
        ) : (
          trip.ownerId === user.id && <RemoveMemberButton trip={trip} member={member} />
        )
      }
    />
  );
}

function RemoveMemberButton({ trip, member }: MemberRowProps): ReactElement {
  const { t } = useTranslation('members');
  const isOnline = useIsOnline();
  const { removeMember } = useMembershipCommands(trip);

  return (
    <IconButton
      variant="plain"
      size="small"
      icon="account-minus-outline"
      label={t('remove.action', { name: member.displayName })}
      isDisabled={!isOnline}
      onPress={() => removeMember(member)}
      style={styles.removeButton}
    />
  );
}

const styles = StyleSheet.create({ removeButton: { marginRight: -spacing.sm } });
