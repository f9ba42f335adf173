import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Member } from '@/api/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { Avatar } from './Avatar';
import { Text } from './Text';

interface AvatarStackProps {
  members: Pick<Member, 'userId' | 'displayName'>[];
  maxCount?: number;
  size?: number;
}

export function AvatarStack({ members, maxCount = 3, size = 26 }: AvatarStackProps): ReactElement | null {
  const styles = useStyles();
  if (members.length === 0) return null;
  const hiddenCount = members.length - maxCount;

  return (
    <View
      accessible
      role="img"
      aria-label={members.map((member) => member.displayName).join(', ')}
      style={styles.stack}
    >
      {members.slice(0, maxCount).map(({ userId, displayName }, index) => (
        <Avatar
          key={userId}
          userId={userId}
          displayName={displayName}
          size={size}
          style={[styles.avatar, index > 0 && styles.overlapping]}
        />
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" weight="semibold" color="textMuted" style={styles.hiddenCount}>
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  stack: { flexDirection: 'row', alignItems: 'center' },
  avatar: { borderWidth: 2, borderColor: colors.surface },
  overlapping: { marginLeft: -5 },
  hiddenCount: { marginLeft: spacing.xxs },
}));
