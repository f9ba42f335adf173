import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/core/Avatar';
import { BrandCard } from '@/components/core/BrandCard';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useCurrentUser } from '@/state/auth';
import { createThemedStyles } from '@/theme/createThemedStyles';

export function ProfileCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { id, displayName, email } = useCurrentUser();

  return (
    <Touchable aria-label={t('displayName.edit', { name: displayName, email })} onPress={onPress}>
      <BrandCard style={styles.card}>
        <Avatar userId={id} displayName={displayName} size={52} style={styles.avatar} />
        <View style={styles.texts}>
          <Text variant="heading" color="onImage" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="footnote" color="onImage" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
        </View>
        <Icon name="pencil-outline" size={18} color="onImage" />
      </BrandCard>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, borderRadius: radii.card },
  avatar: { borderWidth: 2, borderColor: colors.onImage, backgroundColor: colors.imageScrim },
  texts: { flex: 1, gap: spacing.xxs },
}));
