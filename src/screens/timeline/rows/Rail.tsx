import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

export const RAIL_ICON_SIZE = 32;
export const RAIL_GAP = 10;
const ICON_TOP = 10;

interface RailProps {
  isNextRowSlim?: boolean;
  children: ReactNode;
}

/** Draws the line behind the icons of `children`, down to the icon of the row that follows them. */
export function Rail({ isNextRowSlim = false, children }: RailProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.rail}>
      <View style={[styles.line, isNextRowSlim && styles.shortLine]} />
      {children}
    </View>
  );
}

interface RailRowProps {
  icon: ReactNode;
  /** Centres the icon on a row of one line. */
  isSlim?: boolean;
  children: ReactNode;
}

export function RailRow({ icon, isSlim = false, children }: RailRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={[styles.icon, isSlim && styles.slimIcon]}>{icon}</View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  // Keeps a dragged row above the row that follows the rail.
  rail: { zIndex: 1 },
  line: {
    position: 'absolute',
    top: ICON_TOP + RAIL_ICON_SIZE / 2,
    bottom: -ICON_TOP,
    left: RAIL_ICON_SIZE / 2 - 1,
    width: 2,
    backgroundColor: colors.borderStrong,
  },
  shortLine: { bottom: -ICON_TOP + spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: RAIL_GAP, paddingBottom: spacing.sm },
  icon: {
    width: RAIL_ICON_SIZE,
    alignItems: 'center',
    marginTop: ICON_TOP,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  slimIcon: { alignSelf: 'center', marginTop: 0 },
  content: { flex: 1 },
}));
