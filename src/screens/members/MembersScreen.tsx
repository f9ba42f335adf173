import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/core/Icon';
import { ListCard } from '@/components/core/ListCard';
import { ListRow } from '@/components/core/ListRow';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import type { RootScreenProps } from '@/navigation/types';
import { TripPlanBoundary } from '@/screens/trip/TripPlanBoundary';
import { useIsOnline } from '@/state/connectivity';
import { radii } from '@/theme/metrics';

import { InviteCard } from './InviteCard';
import { MemberList } from './MemberList';

export function MembersScreen({ navigation, route }: RootScreenProps<'Members'>): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const { tripId } = route.params;
  const isOnline = useIsOnline();

  return (
    <TripPlanBoundary
      tripId={tripId}
      header={<ScreenHeader title={t('title')} />}
      skeleton={
        <Skeleton>
          <SkeletonBlock height={300} radius={radii.card} />
          <SkeletonRows rowCount={3} />
        </Skeleton>
      }
    >
      {({ snapshot: { trip, members } }) => (
        <Screen>
          <ScreenHeader title={t('title')} subtitle={trip.title} />
          <ScrollContent>
            <InviteCard trip={trip} members={members} />
            <MemberList trip={trip} members={members} />
            <ListCard>
              <ListRow
                leading={<Icon name="file-pdf-box" size={26} color={isOnline ? 'primary' : 'textMuted'} />}
                title={t('pdf.title')}
                subtitle={t('pdf.subtitle')}
                value={isOnline ? undefined : t('common:offline')}
                hasChevron={isOnline}
                isDisabled={!isOnline}
                onPress={() => navigation.navigate('Export', { tripId })}
              />
            </ListCard>
          </ScrollContent>
        </Screen>
      )}
    </TripPlanBoundary>
  );
}
