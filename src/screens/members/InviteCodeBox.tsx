import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Invite } from '@/api/types';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { formatInviteCode } from '@/domain/invites/inviteCodes';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface InviteCodeBoxProps {
  invite: Invite | undefined;
  isOffline: boolean;
  onCopy: (invite: Invite) => void;
}

export function InviteCodeBox({ invite, isOffline, onCopy }: InviteCodeBoxProps): ReactElement {
  const { t } = useTranslation('members');
  const styles = useStyles();

  if (isOffline) {
    return (
      <View style={styles.box}>
        <Icon name="cloud-off-outline" color="textMuted" />
        <Text color="textMuted" style={styles.message}>
          {t('invite.offline')}
        </Text>
      </View>
    );
  }

  if (!invite) {
    return (
      <Skeleton style={styles.box}>
        <SkeletonBlock width={76} height={20} />
        <SkeletonBlock width={76} height={20} />
      </Skeleton>
    );
  }

  // Spaces make a screen reader spell the code.
  const spelledCode = [...invite.code].join(' ');
  return (
    <Touchable
      aria-label={t('invite.copy', { code: spelledCode })}
      onPress={() => onCopy(invite)}
      style={styles.box}
    >
      <Text variant="title" style={styles.code}>
        {formatInviteCode(invite.code)}
      </Text>
      <Icon name="content-copy" size={22} color="primary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
  },
  message: { flex: 1 },
  code: { flex: 1, letterSpacing: 4 },
}));
