import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useToastClearance } from '@/components/feedback/useToastClearance';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';
import { useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FabProps {
  /** The name that a screen reader announces. */
  label: string;
  icon?: IconName;
  onPress: () => void;
}

/** The floating action button of a tab screen. Pad the list under it by `sizes.fabClearance`. */
export function Fab({ label, icon = 'plus', onPress }: FabProps): ReactElement {
  const { sizes, spacing } = useTheme();
  const styles = useStyles();
  useToastClearance(useBottomTabBarHeight() + spacing.gutter + sizes.fab);
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.fab}>
      <Icon name={icon} size={28} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  fab: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    width: sizes.fab,
    height: sizes.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
}));
