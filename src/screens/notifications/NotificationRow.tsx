import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Notification } from '@/api/types';
import { Avatar } from '@/components/core/Avatar';
import { IconTile } from '@/components/core/IconTile';
import { Text } from '@/components/core/Text';
import { TimedDetail } from '@/components/core/TimedDetail';
import { Touchable } from '@/components/core/Touchable';
import { TripMembersContext } from '@/components/core/TripMembersContext';
import { useTimestampFormatter } from '@/hooks/useTimestampFormatter';
import { useReadTripSnapshot } from '@/state/tripSnapshot';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { notificationStyles } from '@/theme/icons';

const AVATAR_SIZE = 40;

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { formatLocalTime } = useTimestampFormatter();

  const { text, read, type, actorId, actorName, tripId, tripTitle, createdAt } = notification;
  const time = formatLocalTime(createdAt);

  return (
    <Touchable
      aria-label={compact([!read && t('unread'), text, time, tripTitle]).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {actorId && tripId ? (
        <View>
          <ActorAvatar tripId={tripId} userId={actorId} displayName={actorName ?? ''} />
          <View style={styles.typeBadge}>
            <IconTile {...notificationStyles[type]} shape="circle" size={17} />
          </View>
        </View>
      ) : (
        <IconTile {...notificationStyles[type]} shape="circle" size={AVATAR_SIZE} />
      )}
      <View style={styles.texts}>
        <Text weight={read ? 'regular' : 'semibold'}>{text}</Text>
        <TimedDetail time={time} detail={tripTitle} />
      </View>
      {!read && <View style={styles.unreadDot} />}
    </Touchable>
  );
}

interface ActorAvatarProps {
  tripId: string;
  userId: string;
  displayName: string;
}

/** Has the colour that the actor has inside the trip, if that is stored on the phone. */
function ActorAvatar({ tripId, ...actor }: ActorAvatarProps): ReactElement {
  const readSnapshot = useReadTripSnapshot(tripId);
  return (
    <TripMembersContext value={readSnapshot()?.members ?? []}>
      <Avatar {...actor} size={AVATAR_SIZE} />
    </TripMembersContext>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  typeBadge: {
    position: 'absolute',
    right: -7,
    bottom: -7,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: spacing.xxs },
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
