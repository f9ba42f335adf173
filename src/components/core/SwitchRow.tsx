import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'isPadded' | 'isDisabled'
> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function SwitchRow({ isChecked, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isChecked}
          disabled={rowProps.isDisabled}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={colors.onImage}
        />
      }
      {...rowProps}
    />
  );
}
