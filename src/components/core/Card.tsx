import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
  isSelected?: boolean;
  /** Pass false for content that pads itself, such as list rows. */
  isPadded?: boolean;
}

export function Card({
  onPress,
  isSelected = false,
  isPadded = true,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];
  const content = (
    <>
      {children}
      {isSelected && <View style={styles.selectionRing} />}
    </>
  );

  if (!onPress) {
    return (
      <View style={cardStyle} {...viewProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  padded: { padding: spacing.lg },
  selectionRing: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
}));
