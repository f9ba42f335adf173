import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CostRange } from '@/domain/budget/costRange';
import type { ColorName } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

interface RangeBarProps {
  range: CostRange;
  /** The amount that fills the whole track. */
  scaleMinor: number;
  color: ColorName;
  trackColor: ColorName;
}

/** Draws the certain part of `range` in `color` and the undecided part in amber. */
export function RangeBar({ range, scaleMinor, color, trackColor }: RangeBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const toWidth = (amountMinor: number): `${number}%` => `${(100 * amountMinor) / Math.max(scaleMinor, 1)}%`;

  return (
    <View style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      <View style={{ width: toWidth(range.minMinor), backgroundColor: colors[color] }} />
      <View style={{ width: toWidth(range.maxMinor - range.minMinor), backgroundColor: colors.accent }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  track: { flexDirection: 'row', height: 8, borderRadius: radii.pill, overflow: 'hidden' },
}));
