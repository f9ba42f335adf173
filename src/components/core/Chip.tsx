import type { ReactElement } from 'react';

import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  role?: 'button' | 'link' | 'tab' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** Colours the content as an action, as in "Add a link". */
  isAction?: boolean;
  isTabular?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  role = 'button',
  isSelected,
  isAction = false,
  isTabular,
  icon,
  trailingIcon,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const contentColor = isSelected || isAction ? 'primary' : 'text';
  const isCheckable = role === 'radio' || role === 'checkbox';

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-selected={isCheckable ? undefined : isSelected}
      hitSlop={4}
      style={[
        styles.chip,
        isSelected && styles.selected,
        touchableProps.isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      <Text weight="medium" color={contentColor} isTabular={isTabular} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={contentColor} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
}));
