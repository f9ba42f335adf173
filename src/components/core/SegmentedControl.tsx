import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The name of the group for screen readers. */
  label: string;
  segments: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isHorizontal = !useHasLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isHorizontal && styles.horizontalTrack]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isHorizontal && styles.horizontalSegment, isSelected && styles.selected]}
          >
            <Text weight={isSelected ? 'semibold' : 'medium'} align="center">
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark, radii, shadows, spacing }) => ({
  track: {
    padding: 3,
    borderRadius: radii.control,
    backgroundColor: isDark ? colors.surfaceSunken : colors.border,
  },
  horizontalTrack: { flexDirection: 'row' },
  segment: {
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 9,
  },
  horizontalSegment: { flex: 1 },
  selected: { backgroundColor: isDark ? colors.borderStrong : colors.surface, boxShadow: shadows.card },
}));
