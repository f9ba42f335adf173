import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { PIN_DIAMETER } from '@/domain/map/markerLayout';
import type { RouteStop } from '@/domain/map/routes';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { kindStyles, type IconName } from '@/theme/icons';
import { MUTED_PIN_COLOR } from '@/theme/mapColors';

interface PinSymbolProps {
  stop: RouteStop;
  /** Replaces the number or letter. */
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** The stop's number in the colour of its kind, or the muted letter of its unchosen option. */
export function PinSymbol({ stop, icon, style }: PinSymbolProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = stop.unchosenOption ? MUTED_PIN_COLOR : kindStyles[stop.item.kind].color;
  return (
    <View style={[styles.circle, { backgroundColor }, style]}>
      {icon ? (
        <Icon name={icon} size={16} color="onImage" />
      ) : (
        <Text weight="bold" color="onImage" allowFontScaling={false}>
          {stop.symbol}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  circle: {
    width: PIN_DIAMETER,
    height: PIN_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
