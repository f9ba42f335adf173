import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useAnnouncement } from '@/hooks/useScreenReader';
import { toneColors } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';
import { useTheme } from '@/theme/useTheme';

const defaultIcons = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} as const satisfies Record<string, IconName>;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof defaultIcons;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Whether a screen reader reads the banner when it appears. */
  isAnnounced?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  tone = 'primary',
  icon = defaultIcons[tone],
  action,
  isAnnounced = tone === 'danger',
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = toneColors[tone];
  useAnnouncement(isAnnounced ? compact([title, message]).join(', ') : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} size={22} color={foreground} />
      <View accessible role={tone === 'danger' ? 'alert' : undefined} style={styles.texts}>
        {!!title && (
          <Text weight="semibold" color={tone === 'neutral' ? 'text' : foreground}>
            {title}
          </Text>
        )}
        <Text variant="footnote">{message}</Text>
      </View>
      {action && (
        <Touchable hitSlop={12} onPress={() => action.onPress()} style={styles.action}>
          <Text weight="semibold" color={foreground}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  texts: { flex: 1, gap: spacing.xxs },
  action: { maxWidth: '45%' },
}));
