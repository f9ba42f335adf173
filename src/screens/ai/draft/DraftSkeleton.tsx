import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { RAIL_ICON_SIZE, RailRow } from '@/screens/timeline/rows/Rail';
import { radii } from '@/theme/metrics';

import { DRAFT_COVER_HEIGHT } from './DraftCover';

export function DraftSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={DRAFT_COVER_HEIGHT} radius={radii.cover} />
      <SkeletonBlock width={72} height={18} />
      <SkeletonBlock width={200} />
      <View>
        {range(5).map((index) => (
          <RailRow
            key={index}
            icon={<SkeletonBlock width={RAIL_ICON_SIZE} height={RAIL_ICON_SIZE} radius={radii.pill} />}
          >
            <SkeletonBlock height={60} radius={radii.card} />
          </RailRow>
        ))}
      </View>
    </Skeleton>
  );
}
