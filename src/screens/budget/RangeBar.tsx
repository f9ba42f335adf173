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
  /** If `range` can exceed this amount, a tick marks it and the certain excess is red. */
  limitMinor?: number;
}

/** Draws the certain part of `range` in `color` and the undecided part in amber. */
export function RangeBar({
  range,
  scaleMinor,
  color,
  trackColor,
  limitMinor = Infinity,
}: RangeBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { minMinor, maxMinor } = range;
  const excessMinor = Math.max(minMinor - limitMinor, 0);
  const toPercentage = (amountMinor: number, totalMinor = scaleMinor): `${number}%` =>
    `${(100 * amountMinor) / Math.max(totalMinor, 1)}%`;

  return (
    <View>
      <View style={[styles.track, { backgroundColor: colors[trackColor] }]}>
        <View style={[styles.track, { width: toPercentage(maxMinor) }]}>
          <View
            style={{ width: toPercentage(minMinor - excessMinor, maxMinor), backgroundColor: colors[color] }}
          />
          <View
            style={{ width: toPercentage(excessMinor, maxMinor), backgroundColor: colors.onImageDanger }}
          />
          <View
            style={{ width: toPercentage(maxMinor - minMinor, maxMinor), backgroundColor: colors.accent }}
          />
        </View>
      </View>
      {maxMinor > limitMinor && (
        <View style={[styles.tick, { left: toPercentage(limitMinor), backgroundColor: colors[color] }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  track: { flexDirection: 'row', height: 8, borderRadius: radii.pill, overflow: 'hidden' },
  tick: { position: 'absolute', top: -4, bottom: -4, width: 2, borderRadius: 1 },
}));
