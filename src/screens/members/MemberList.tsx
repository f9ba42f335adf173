import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member, TripSnapshot } from '@/api/types';
import { Avatar } from '@/components/core/Avatar';
import { Badge } from '@/components/core/Badge';
import { Button } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';
import { ListCard } from '@/components/core/ListCard';
import { ListRow } from '@/components/core/ListRow';
import { Section } from '@/components/layout/Section';
import { formatDate } from '@/domain/time/formatDates';
import { toLocalDateTime } from '@/domain/time/localTimes';
import { useServices } from '@/services/ServicesContext';
import { useCurrentUser } from '@/state/auth';
import { useIsOnline } from '@/state/connectivity';

import { useMembershipCommands } from './useMembershipCommands';

export function MemberList({ trip, members }: Pick<TripSnapshot, 'trip' | 'members'>): ReactElement {
  const { t } = useTranslation('members');
  const { locale } = useServices();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { removeMember, leaveTrip } = useMembershipCommands(trip);

  function renderTrailing(member: Member): ReactElement | null {
    if (member.role === 'owner') return <Badge label={t('list.owner')} tone="primary" />;
    if (member.userId === user.id) {
      return (
        <Button
          variant="outlined"
          size="small"
          label={t('leave.action')}
          isDisabled={!isOnline}
          onPress={leaveTrip}
        />
      );
    }
    if (trip.ownerId !== user.id) return null;
    return (
      <IconButton
        variant="plain"
        size="small"
        icon="minus-circle-outline"
        label={t('remove.action', { name: member.displayName })}
        isDisabled={!isOnline}
        onPress={() => removeMember(member)}
      />
    );
  }

  return (
    <Section title={t('list.title', { count: members.length })} note={t('list.note')}>
      <ListCard>
        {members.map((member) => (
          <ListRow
            key={member.userId}
            leading={<Avatar userId={member.userId} displayName={member.displayName} />}
            title={
              member.userId === user.id ? t('list.you', { name: member.displayName }) : member.displayName
            }
            subtitle={t('list.joined', {
              date: formatDate(toLocalDateTime(member.joinedAt, locale.timeZone).date),
            })}
            trailing={renderTrailing(member)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
