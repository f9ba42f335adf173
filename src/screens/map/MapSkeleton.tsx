import { range } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ChipRow } from '@/components/core/ChipRow';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { radii } from '@/theme/metrics';

export function MapSkeleton(): ReactElement {
  return (
    <Skeleton>
      <ChipRow>
        {range(3).map((index) => (
          <SkeletonBlock key={index} width={76} height={36} radius={radii.pill} />
        ))}
      </ChipRow>
      <SkeletonBlock height={380} radius={radii.cover} />
      <SkeletonBlock height={128} radius={radii.card} />
    </Skeleton>
  );
}
