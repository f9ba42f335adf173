import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/components/layout/useHasLargeText';
import type { ColorName } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  title: string;
  subtitle?: string;
  /** Further lines below the subtitle. */
  children?: ReactNode;
  icon?: IconName;
  /** The colour of the title and `icon`. */
  color?: ColorName;
  leading?: ReactNode;
  /** Shown at the end of the row, or below the title with large text. A string is muted. */
  value?: string | ReactElement;
  /** Must not be a control if the row has `onPress`, because screen readers skip nested controls. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Pass false where the parent already has a gutter, as in a sheet. */
  isPadded?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  children,
  icon,
  color,
  leading,
  value,
  trailing,
  hasChevron = false,
  isPadded = true,
  onPress,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const rowStyle = [styles.row, isPadded && styles.padded, style];
  const contentColor = touchableProps.isDisabled ? 'textMuted' : color;
  const isValueStacked = useHasLargeText();
  const valueElement = !!value && (
    <View style={isValueStacked ? styles.stackedValue : styles.value}>
      {typeof value === 'string' ? (
        <Text color="textMuted" align={isValueStacked ? 'left' : 'right'} numberOfLines={2}>
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  );
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={contentColor ?? 'textMuted'} />}
      {leading}
      <View style={styles.texts}>
        <Text variant="subheading" weight="medium" color={contentColor} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="footnote" color="textMuted" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
        {children}
        {isValueStacked && valueElement}
      </View>
      {!isValueStacked && valueElement}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={rowStyle} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: 10,
  },
  padded: { paddingHorizontal: spacing.lg },
  texts: { flex: 1 },
  value: { alignItems: 'flex-end', maxWidth: '50%' },
  stackedValue: { alignItems: 'flex-start' },
}));
