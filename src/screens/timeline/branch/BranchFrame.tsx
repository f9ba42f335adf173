import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/core/Icon';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

import { RAIL_GAP, RAIL_ICON_SIZE, RailRow } from '../rows/Rail';

const CURVE_WIDTH = RAIL_ICON_SIZE / 2 + RAIL_GAP + 2;

/** The tinted card of a branch, with the amber curve that leads to it from the rail. */
export function BranchFrame({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <RailRow
      icon={
        <View style={styles.icon}>
          <Icon name="source-branch" size={18} color="onPrimary" />
        </View>
      }
    >
      <Svg width={CURVE_WIDTH} height={46} style={styles.curve}>
        <Path d={`M2 0v16q0 28 ${CURVE_WIDTH} 28`} fill="none" stroke={colors.accent} strokeWidth={2.5} />
      </Svg>
      <View role="group" aria-label={label} style={styles.card}>
        {children}
      </View>
    </RailRow>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  icon: {
    width: RAIL_ICON_SIZE,
    height: RAIL_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  curve: { position: 'absolute', top: 50, left: -CURVE_WIDTH },
  card: {
    borderRadius: radii.cover,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primaryTint,
  },
}));
