import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { AlternativeType } from '@/api/ai';
import { IconTile } from '@/components/core/IconTile';
import { Text } from '@/components/core/Text';
import { toneColors } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { tagStyles } from '@/theme/icons';
import { useTheme } from '@/theme/useTheme';

const TONE_BY_TYPE = { rain: 'primary', slower: 'violet', cheaper: 'success', quiet: 'warning' } as const;

interface TypeBannerProps {
  type: AlternativeType;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Heads both an alternative's progress and its preview. */
export function TypeBanner({ type, title, message, children }: TypeBannerProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = toneColors[TONE_BY_TYPE[type]];

  return (
    <View accessible style={[styles.banner, { backgroundColor: colors[background] }]}>
      <IconTile {...tagStyles[type]} size={44} />
      <View style={styles.texts}>
        <Text variant="heading" color={foreground}>
          {title}
        </Text>
        <Text variant="footnote">{message}</Text>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  banner: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  texts: { flex: 1, gap: spacing.xxs },
}));
