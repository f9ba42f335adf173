import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TripSnapshot } from '@/api/types';
import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { Banner } from '@/components/feedback/Banner';
import { limits } from '@/domain/limits';
import { TripCover } from '@/screens/trip/TripCover';
import { gradients } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { InviteControls } from './InviteControls';

export function InviteCard({ trip, members }: Pick<TripSnapshot, 'trip' | 'members'>): ReactElement {
  const { t } = useTranslation(['members', 'errors']);
  const styles = useStyles();

  return (
    <Card isPadded={false}>
      <View style={styles.cover}>
        <TripCover trip={trip} />
        <LinearGradient colors={gradients.imageScrim} style={styles.scrim}>
          <Text role="heading" variant="heading" color="onImage">
            {t('invite.title')}
          </Text>
        </LinearGradient>
      </View>
      <View style={styles.body}>
        {members.length < limits.membersPerTrip ? (
          <InviteControls trip={trip} members={members} />
        ) : (
          <Banner tone="neutral" message={t('errors:too_many_members')} />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  cover: {
    minHeight: 132,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  scrim: { paddingHorizontal: spacing.lg, paddingTop: 64, paddingBottom: spacing.md },
  body: { gap: spacing.md, padding: spacing.lg },
}));
