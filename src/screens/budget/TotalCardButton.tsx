import type { ReactElement } from 'react';

import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';

interface TotalCardButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function TotalCardButton({ icon, label, onPress }: TotalCardButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.button} onPress={onPress}>
      <Icon name={icon} size={18} color="onImage" />
      <Text variant="label" color="onImage" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
}));
