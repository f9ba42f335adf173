import { clamp, range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { createThemedStyles } from '@/theme/createThemedStyles';

const MAX_DOT_COUNT = 5;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
  onPageChange: (pageIndex: number) => void;
}

/** Shows which option is in view. A press or a screen reader's adjust action replaces a swipe. */
export function PageIndicator({ pageIndex, pageCount, onPageChange }: PageIndicatorProps): ReactElement {
  const { t } = useTranslation('timeline');
  const styles = useStyles();
  const pageLabel = t('branch.page', { pageNumber: pageIndex + 1, pageCount });

  return (
    <Touchable
      accessibilityRole="adjustable"
      aria-label={t('branch.visibleOption')}
      aria-valuemin={1}
      aria-valuemax={pageCount}
      aria-valuenow={pageIndex + 1}
      aria-valuetext={pageLabel}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onPageChange(clamp(pageIndex + (nativeEvent.actionName === 'increment' ? 1 : -1), 0, pageCount - 1))
      }
      onPress={() => onPageChange((pageIndex + 1) % pageCount)}
      hitSlop={2}
      style={styles.indicator}
    >
      {pageCount > MAX_DOT_COUNT ? (
        <Text variant="label" color="textMuted" isTabular>
          {pageLabel}
        </Text>
      ) : (
        range(pageCount).map((index) => (
          <View key={index} style={[styles.dot, index === pageIndex && styles.activeDot]} />
        ))
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minWidth: sizes.touchTarget,
    minHeight: 40,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.primary, opacity: 0.3 },
  activeDot: { width: 18, opacity: 1 },
}));
