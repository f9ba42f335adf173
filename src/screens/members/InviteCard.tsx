import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TripSnapshot } from '@/api/types';
import { selectCover } from '@/components/covers/selectCover';
import { Banner } from '@/components/feedback/Banner';
import { limits } from '@/domain/limits';
import { TripCover } from '@/screens/trip/TripCover';
import { useTheme } from '@/theme/useTheme';

import { CoverCard } from './CoverCard';
import { InviteControls } from './InviteControls';

export function InviteCard({ trip, members }: Pick<TripSnapshot, 'trip' | 'members'>): ReactElement {
  const { t } = useTranslation(['members', 'errors']);
  const { isDark } = useTheme();

  return (
    <CoverCard
      title={t('invite.title')}
      cover={<TripCover trip={trip} />}
      paletteName={trip.coverPhotoId ? null : selectCover(trip, isDark).paletteName}
    >
      {members.length < limits.membersPerTrip ? (
        <InviteControls trip={trip} members={members} />
      ) : (
        <Banner tone="neutral" message={t('errors:too_many_members')} />
      )}
    </CoverCard>
  );
}
