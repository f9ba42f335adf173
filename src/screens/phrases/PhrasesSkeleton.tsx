import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/core/Card';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, sizes } from '@/theme/metrics';

const CARD_COUNT = 5;

export function PhrasesSkeleton({ hasSearchField = true }: { hasSearchField?: boolean }): ReactElement {
  const styles = useStyles();
  const buttonSize = useIsNarrowScreen() ? 36 : sizes.touchTarget;
  return (
    <Skeleton style={styles.skeleton}>
      {hasSearchField && (
        <SkeletonBlock height={sizes.control} radius={radii.control} style={styles.searchField} />
      )}
      {range(CARD_COUNT).map((index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.lines}>
            <SkeletonBlock width="40%" height={10} />
            <SkeletonBlock width={index % 2 === 0 ? '80%' : '65%'} height={20} />
            <SkeletonBlock width="50%" height={10} />
          </View>
          <SkeletonBlock width={buttonSize} height={buttonSize} radius={radii.pill} />
        </Card>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  skeleton: { gap: spacing.sm, paddingTop: spacing.xs },
  searchField: { marginVertical: spacing.xs },
  card: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.md },
}));
