import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { estimateLabelWidth } from '@/domain/map/labelWidth';
import {
  LABEL_DIRECTIONS,
  PIN_HEAD_SIZE,
  PIN_LABEL_GAP,
  PIN_LABEL_SIZE,
  type PinLayout,
} from '@/domain/map/markerLayout';
import type { MarkerFrame } from '@/services/map';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';

import { PinSymbol } from './PinSymbol';

/** A label can be wider than `estimateLabelWidth` returns, and the frame must not truncate it. */
const LABEL_WIDTH_TOLERANCE = 1.25;

export function getPinFrame({
  label,
  labelSide,
}: Pick<PinLayout, 'label' | 'labelSide'>): MarkerFrame | undefined {
  if (!labelSide) return undefined;
  const direction = LABEL_DIRECTIONS[labelSide];
  const labelWidth = clamp(
    Math.ceil(estimateLabelWidth(label) * LABEL_WIDTH_TOLERANCE),
    PIN_HEAD_SIZE,
    PIN_LABEL_SIZE.width,
  );
  const isBeside = direction.y === 0;
  const width = isBeside ? PIN_HEAD_SIZE + PIN_LABEL_GAP + labelWidth : labelWidth;
  const height = isBeside ? PIN_HEAD_SIZE : PIN_HEAD_SIZE + PIN_LABEL_GAP + PIN_LABEL_SIZE.height;
  const anchor = {
    x: (width - direction.x * (width - PIN_HEAD_SIZE)) / 2,
    y: (height - direction.y * (height - PIN_HEAD_SIZE)) / 2,
  };
  return { width, height, anchor };
}

export interface MapPinProps extends PinLayout {
  isSelected: boolean;
  icon?: IconName;
}

/** Android draws a marker into a bitmap of its bounds, so no part of it may overflow. */
export function MapPin({
  stop,
  coveredStops,
  label,
  labelSide,
  isSelected,
  icon,
}: MapPinProps): ReactElement {
  const styles = useStyles();
  const frame = getPinFrame({ label, labelSide });
  return (
    <View
      collapsable={false}
      style={[styles.marker, { width: frame?.width, height: frame?.height }, labelSide && styles[labelSide]]}
    >
      <View>
        <View style={[styles.ring, isSelected && styles.selectedRing]}>
          <PinSymbol stop={stop} icon={icon} style={[styles.symbol, !isSelected && styles.raised]} />
        </View>
        {coveredStops.length > 0 && (
          <View style={styles.clusterBadge}>
            <Icon name="plus-thick" size={10} color="onInverse" />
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
  marker: { alignItems: 'center', gap: PIN_LABEL_GAP },
  below: { flexDirection: 'column' },
  above: { flexDirection: 'column-reverse' },
  right: { flexDirection: 'row' },
  left: { flexDirection: 'row-reverse' },
  belowRight: { flexDirection: 'column', alignItems: 'flex-start' },
  belowLeft: { flexDirection: 'column', alignItems: 'flex-end' },
  aboveRight: { flexDirection: 'column-reverse', alignItems: 'flex-start' },
  aboveLeft: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  ring: {
    width: PIN_HEAD_SIZE,
    height: PIN_HEAD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedRing: { borderWidth: 3, borderColor: colors.primary, backgroundColor: colors.onImage },
  symbol: { borderWidth: 2.5, borderColor: colors.onImage },
  raised: { boxShadow: shadows.marker },
  clusterBadge: {
    position: 'absolute',
    top: 1,
    right: 1,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.inverseSurface,
  },
  label: {
    flexShrink: 1,
    maxWidth: '100%',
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
