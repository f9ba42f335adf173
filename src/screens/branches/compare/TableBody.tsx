import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { TableRow, type TableColumns } from './TableRow';

/** The last row ends in this much padding, which needs no hint. */
const END_TOLERANCE = spacing.sm;

const FADE_HEIGHT = 52;

interface TableBodyProps extends TableColumns {
  /** The last row. It is equally tall in every column, also in one whose option has no notes. */
  notesRow: ReactNode;
  children: ReactNode;
}

/** The scrolling rows. Each column fades out at an edge that cuts rows off, with a chevron at the lower one. */
export function TableBody({ notesRow, children, ...columns }: TableBodyProps): ReactElement {
  const { colors } = useTheme();
  const metricsRef = useRef({ contentHeight: 0, viewportHeight: Infinity, notesHeight: 0, offsetY: 0 });
  const [hasRowsAbove, setHasRowsAbove] = useState(false);
  const [hasRowsBelow, setHasRowsBelow] = useState(false);
  const [hasOnlyNotesBelow, setHasOnlyNotesBelow] = useState(false);
  const transparentSurface = `${colors.surface}00`;

  function updateMetrics(changedMetrics: Partial<typeof metricsRef.current>): void {
    metricsRef.current = { ...metricsRef.current, ...changedMetrics };
    const { contentHeight, viewportHeight, notesHeight, offsetY } = metricsRef.current;
    setHasRowsAbove(offsetY > 0);
    const hiddenHeight = contentHeight - viewportHeight - offsetY;
    setHasRowsBelow(hiddenHeight > END_TOLERANCE);
    setHasOnlyNotesBelow(hiddenHeight <= notesHeight - FADE_HEIGHT);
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
        <View onLayout={({ nativeEvent }) => updateMetrics({ notesHeight: nativeEvent.layout.height })}>
          {notesRow}
        </View>
      </ScrollView>
      {hasRowsAbove && (
        <View aria-hidden style={styles.topEdge}>
          <TableRow
            {...columns}
            variant="unpadded"
            renderCell={() => (
              <LinearGradient colors={[colors.surface, transparentSurface]} style={styles.topFade} />
            )}
          />
        </View>
      )}
      {hasRowsBelow && (
        <View aria-hidden testID="scroll-hint" style={styles.bottomEdge}>
          <TableRow
            {...columns}
            variant="unpadded"
            renderCell={({ option }) =>
              (option.notes !== '' || !hasOnlyNotesBelow) && (
                <LinearGradient
                  colors={[transparentSurface, colors.surface]}
                  locations={[0, 0.65]}
                  style={styles.bottomFade}
                >
                  <Icon name="chevron-down" color="textMuted" />
                </LinearGradient>
              )
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1 },
  topEdge: { position: 'absolute', top: 0, pointerEvents: 'none' },
  topFade: { height: spacing.lg },
  bottomEdge: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
  bottomFade: { height: FADE_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
});
