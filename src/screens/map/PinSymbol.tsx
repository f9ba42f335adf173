import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { PIN_DIAMETER } from '@/domain/map/markerLayout';
import type { RouteStop } from '@/domain/map/routes';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { getItemStyle } from '@/theme/icons';
import { MUTED_PIN_COLOR } from '@/theme/mapColors';

interface PinSymbolProps {
  stop: RouteStop;
  /** Shows the item's icon, because each day numbers its stops from 1. */
  isOfOtherDay?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The stop's number in the colour of its kind, or the muted letter of its unchosen option. */
export function PinSymbol({ stop, isOfOtherDay = false, style }: PinSymbolProps): ReactElement {
  const styles = useStyles();
  const { icon, color } = getItemStyle(stop.item);
  const backgroundColor = stop.unchosenOption ? MUTED_PIN_COLOR : color;
  return (
    <View style={[styles.circle, { backgroundColor }, style]}>
      {isOfOtherDay ? (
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
