import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/core/Text';
import { PIN_LABEL_SIZE, type PinLayout } from '@/domain/map/markerLayout';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { sizes } from '@/theme/metrics';

import { PinSymbol } from './PinSymbol';

export const PIN_ANCHOR_Y = sizes.touchTarget / 2;
const MAX_SHOWN_COUNT = 99;

export function getPinHeight({ hasLabel }: PinLayout): number {
  return sizes.touchTarget + (hasLabel ? PIN_LABEL_SIZE.height : 0);
}

/** Android draws a marker into a bitmap of its bounds, so no part of it may overflow. */
export function MapPin({
  stop,
  coveredStops,
  hasLabel,
  isSelected,
}: PinLayout & { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  const isCluster = coveredStops.length > 0;
  return (
    <View collapsable={false} style={styles.marker}>
      <View style={[styles.head, isCluster && styles.clusterHead]}>
        <View style={[styles.halo, isSelected && styles.selectedHalo]}>
          <PinSymbol stop={stop} style={styles.symbol} />
        </View>
        {isCluster && (
          <View style={styles.count}>
            <Text variant="caption" weight="semibold" color="onInverse" allowFontScaling={false}>
              +{Math.min(coveredStops.length, MAX_SHOWN_COUNT)}
            </Text>
          </View>
        )}
      </View>
      {hasLabel && (
        <View style={[styles.label, isSelected && styles.selectedLabel]}>
          <Text
            variant="caption"
            weight="semibold"
            color={isSelected ? 'onPrimary' : 'text'}
            numberOfLines={1}
            allowFontScaling={false}
          >
            {stop.item.title}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  marker: { alignItems: 'center' },
  head: { alignItems: 'center' },
  clusterHead: { paddingHorizontal: spacing.md },
  halo: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedHalo: { borderWidth: 3, borderColor: colors.primary, backgroundColor: colors.onImage },
  symbol: { borderWidth: 2.5, borderColor: colors.onImage, boxShadow: shadows.marker },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inverseSurface,
  },
  label: {
    maxWidth: PIN_LABEL_SIZE.width,
    height: PIN_LABEL_SIZE.height,
    justifyContent: 'center',
    paddingHorizontal: 7,
    borderRadius: radii.small,
    backgroundColor: colors.surface,
  },
  selectedLabel: { backgroundColor: colors.primary },
}));
