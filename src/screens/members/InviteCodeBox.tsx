import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { Invite } from '@/api/types';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { formatInviteCode } from '@/domain/invites/inviteCodes';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

interface InviteCodeBoxProps {
  invite: Invite | undefined;
  isOffline: boolean;
  onCopy: (invite: Invite) => void;
}

export function InviteCodeBox({ invite, isOffline, onCopy }: InviteCodeBoxProps): ReactElement {
  const { t } = useTranslation('members');
  const { colors } = useTheme();
  const styles = useStyles();

  if (!invite) {
    return (
      <View style={styles.box}>
        {isOffline ? (
          <Icon name="cloud-off-outline" color="textMuted" />
        ) : (
          <ActivityIndicator color={colors.textMuted} />
        )}
        <Text color="textMuted" style={styles.message}>
          {t(isOffline ? 'invite.offline' : 'invite.loading')}
        </Text>
      </View>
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
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
  },
  message: { flex: 1 },
  code: { flex: 1, letterSpacing: 4 },
}));
