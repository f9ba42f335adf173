import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { TableRow, type TableColumns } from './TableRow';

const HINT_HEIGHT = 52;
/** The last row ends in this much padding, which needs no hint. */
const END_TOLERANCE = spacing.sm;

/** The scrolling rows. While more rows lie below, each column fades out above a chevron. */
export function TableBody({ children, ...columns }: TableColumns & { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const metricsRef = useRef({ contentHeight: 0, viewportHeight: Infinity, offsetY: 0 });
  const [hasRowsBelow, setHasRowsBelow] = useState(false);

  function updateMetrics(changedMetrics: Partial<typeof metricsRef.current>): void {
    metricsRef.current = { ...metricsRef.current, ...changedMetrics };
    const { contentHeight, viewportHeight, offsetY } = metricsRef.current;
    setHasRowsBelow(contentHeight - viewportHeight - offsetY > END_TOLERANCE);
  }

  return (
    <View style={styles.body}>
      <ScrollView
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
        onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
        onScroll={({ nativeEvent }) => updateMetrics({ offsetY: nativeEvent.contentOffset.y })}
      >
        {children}
      </ScrollView>
      {hasRowsBelow && (
        <View aria-hidden testID="scroll-hint" style={styles.hints}>
          <TableRow
            {...columns}
            variant="unpadded"
            renderCell={() => (
              <LinearGradient
                colors={[`${colors.surface}00`, colors.surface]}
                locations={[0, 0.65]}
                style={styles.hint}
              >
                <Icon name="chevron-down" color="textMuted" />
              </LinearGradient>
            )}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1 },
  hints: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
  hint: { height: HINT_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
});
