import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TripSnapshot } from '@/api/types';
import { Icon } from '@/components/core/Icon';
import { ListCard } from '@/components/core/ListCard';
import { ListRow } from '@/components/core/ListRow';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import type { RootScreenProps } from '@/navigation/types';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { TripPlanBoundary } from '@/screens/trip/TripPlanBoundary';
import { useCurrentUser } from '@/state/auth';
import { useIsOnline } from '@/state/connectivity';

import { InviteCard } from './InviteCard';
import { MemberRow } from './MemberRow';
import { MembersSkeleton } from './MembersSkeleton';
import { useMembershipCommands } from './useMembershipCommands';

export function MembersScreen({ route }: RootScreenProps<'Members'>): ReactElement {
  const { t } = useTranslation('members');

  return (
    <TripPlanBoundary
      tripId={route.params.tripId}
      header={<SyncStatusHeader title={t('title')} />}
      skeleton={<MembersSkeleton />}
    >
      {({ snapshot }) => <MembersView snapshot={snapshot} />}
    </TripPlanBoundary>
  );
}

function MembersView({ snapshot: { trip, members } }: { snapshot: TripSnapshot }): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { leaveTrip } = useMembershipCommands(trip);
  const offlineLabel = isOnline ? undefined : t('common:offline');

  return (
    <Screen>
      <SyncStatusHeader title={t('title')} subtitle={trip.title} />
      <ScrollContent>
        <InviteCard trip={trip} members={members} />
        <Section title={t('list.title', { count: members.length })} note={t('list.note')}>
          <ListCard>
            {members.map((member) => (
              <MemberRow key={member.userId} trip={trip} member={member} />
            ))}
          </ListCard>
        </Section>
        <ListCard>
          <ListRow
            leading={<Icon name="file-pdf-box" size={22} color={isOnline ? 'primary' : 'textMuted'} />}
            title={t('pdf.title')}
            subtitle={t('pdf.subtitle')}
            value={offlineLabel}
            hasChevron={isOnline}
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('Export', { tripId: trip.id })}
          />
        </ListCard>
        {trip.ownerId !== user.id && (
          <ListCard>
            <ListRow
              icon="logout"
              color="danger"
              title={t('leave.action')}
              value={offlineLabel}
              isDisabled={!isOnline}
              onPress={leaveTrip}
            />
          </ListCard>
        )}
      </ScrollContent>
    </Screen>
  );
}
