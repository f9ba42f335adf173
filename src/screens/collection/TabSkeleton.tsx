import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/feedback/Skeleton';
import { Columns } from '@/components/layout/Columns';
import type { CollectionTab } from '@/domain/collection/types';
import { PhrasesSkeleton } from '@/screens/phrases/PhrasesSkeleton';
import { radii, spacing } from '@/theme/metrics';

const IMAGE_ROW_COUNT = 3;
const IMAGE_CARD_HEIGHT = 184;

const imageRows = range(IMAGE_ROW_COUNT).map((index) => (
  <Columns key={index}>
    <SkeletonBlock height={IMAGE_CARD_HEIGHT} radius={radii.card} />
    <SkeletonBlock height={IMAGE_CARD_HEIGHT} radius={radii.card} />
  </Columns>
));

export function TabSkeleton({ tab }: { tab: CollectionTab }): ReactElement {
  if (tab === 'phrases') return <PhrasesSkeleton hasSearchField={false} />;
  return <Skeleton style={styles.skeleton}>{tab === 'images' ? imageRows : <SkeletonRows />}</Skeleton>;
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.sm, paddingTop: spacing.xs } });
