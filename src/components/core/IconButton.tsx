import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const MAX_BADGE_COUNT = 99;

const iconColors = {
  surface: 'text',
  sunken: 'text',
  plain: 'textMuted',
  tinted: 'primary',
  primary: 'onPrimary',
  onImage: 'onImage',
  onPhoto: 'onImage',
} as const satisfies Record<string, ColorName>;

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: IconName;
  /** The name that a screen reader announces. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof iconColors;
  size?: 'medium' | 'small';
  color?: ColorName;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = 'medium',
  color = iconColors[variant],
  badgeCount = 0,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      hitSlop={size === 'small' ? 4 : 0}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        touchableProps.isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={size === 'small' ? 20 : 22} color={color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" weight="bold" color="onPrimary" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  medium: { width: sizes.touchTarget, height: sizes.touchTarget },
  small: { width: 36, height: 36 },
  surface: { backgroundColor: colors.surface },
  sunken: { backgroundColor: colors.surfaceSunken },
  plain: {},
  tinted: { backgroundColor: colors.primaryTint },
  primary: { backgroundColor: colors.primary },
  onImage: { backgroundColor: colors.imageScrim },
  onPhoto: { backgroundColor: colors.photoControl },
  disabled: { opacity: 0.35 },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
