import { range } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Card } from '@/components/core/Card';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { Columns } from '@/components/layout/Columns';
import { radii, sizes, spacing } from '@/theme/metrics';

const COLUMN_COUNT = 2;
const FACT_ROW_COUNT = 4;

export function CompareSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Columns>
        {range(COLUMN_COUNT).map((columnIndex) => (
          <Card key={columnIndex} style={{ gap: spacing.xl }}>
            <SkeletonBlock width="70%" height={24} />
            {range(FACT_ROW_COUNT).map((rowIndex) => (
              <SkeletonBlock key={rowIndex} height={32} />
            ))}
            <SkeletonBlock height={sizes.touchTarget} radius={radii.control} />
          </Card>
        ))}
      </Columns>
    </Skeleton>
  );
}
