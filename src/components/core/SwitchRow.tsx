import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'isPadded' | 'isDisabled'
> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The whole row is the control, because the platform's switch is smaller than a touch target. */
export function SwitchRow({ isChecked, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isChecked}
            disabled={rowProps.isDisabled}
            trackColor={{
              false: rowProps.isDisabled ? colors.borderStrong : colors.outline,
              true: colors.primary,
            }}
            thumbColor={colors.onImage}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
