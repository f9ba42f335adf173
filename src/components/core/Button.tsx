import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';
import { useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const contentColors = {
  primary: 'onPrimary',
  tinted: 'primary',
  outlined: 'text',
  text: 'primary',
  danger: 'danger',
} as const satisfies Record<string, ColorName>;

const labelVariants = { large: 'subheading', medium: 'body', small: 'callout' } as const;
const iconSizes = { large: 20, medium: 18, small: 16 };

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof contentColors;
  size?: 'large' | 'medium' | 'small';
  icon?: IconName;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const contentColor = isDisabled ? 'textMuted' : contentColors[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      hitSlop={size === 'small' ? 4 : 0}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} size={iconSizes[size]} color={contentColor} />}
      <Text
        variant={labelVariants[size]}
        weight="semibold"
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  large: { minHeight: sizes.control },
  medium: { minHeight: sizes.touchTarget },
  small: { minHeight: 36 },
  primary: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.primaryTint },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderStrong },
  text: {},
  danger: { backgroundColor: colors.dangerTint },
  disabled: { backgroundColor: colors.border, borderColor: colors.border },
  label: { flexShrink: 1 },
}));
