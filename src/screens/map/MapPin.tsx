import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/core/Text';
import { PIN_HEAD_SIZE, PIN_LABEL_SIZE, type PinLayout } from '@/domain/map/markerLayout';
import type { MapMarker } from '@/services/map';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { PinSymbol } from './PinSymbol';

/** A second digit would cover the pin's symbol. */
const MAX_SHOWN_COUNT = 9;

export function getPinGeometry({ labelSide }: PinLayout): Pick<MapMarker, 'height' | 'anchorY'> {
  return {
    height: PIN_HEAD_SIZE + (labelSide ? PIN_LABEL_SIZE.height : 0),
    anchorY: PIN_HEAD_SIZE / 2 + (labelSide === 'above' ? PIN_LABEL_SIZE.height : 0),
  };
}

/** Android draws a marker into a bitmap of its bounds, so no part of it may overflow. */
export function MapPin({
  stop,
  coveredStops,
  label,
  labelSide,
  isSelected,
}: PinLayout & { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View collapsable={false} style={[styles.marker, labelSide === 'above' && styles.reversed]}>
      <View>
        <View style={[styles.ring, isSelected && styles.selectedRing]}>
          <PinSymbol stop={stop} style={styles.symbol} />
        </View>
        {coveredStops.length > 0 && (
          <View style={styles.count}>
            <Text variant="caption" weight="semibold" color="onInverse" allowFontScaling={false}>
              {coveredStops.length > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : `+${coveredStops.length}`}
            </Text>
          </View>
        )}
      </View>
      {labelSide && (
        <View style={[styles.label, isSelected && styles.selectedLabel]}>
          <Text
            variant="caption"
            weight="semibold"
            color={isSelected ? 'onPrimary' : 'text'}
            numberOfLines={1}
            allowFontScaling={false}
          >
            {label}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  marker: { alignItems: 'center' },
  reversed: { flexDirection: 'column-reverse' },
  ring: {
    width: PIN_HEAD_SIZE,
    height: PIN_HEAD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedRing: { borderWidth: 3, borderColor: colors.primary, backgroundColor: colors.onImage },
  symbol: { borderWidth: 2.5, borderColor: colors.onImage, boxShadow: shadows.marker },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.inverseSurface,
  },
  label: {
    maxWidth: PIN_LABEL_SIZE.width,
    height: PIN_LABEL_SIZE.height,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.small,
    backgroundColor: colors.surface,
  },
  selectedLabel: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
