import type { ReactElement } from 'react';

import { Field } from '@/components/core/Field';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { useTheme } from '@/theme/useTheme';

export function FormSkeleton({ fieldCount = 6 }: { fieldCount?: number }): ReactElement {
  const { radii, sizes } = useTheme();
  return (
    <Skeleton>
      {Array.from({ length: fieldCount }, (_, index) => (
        <Field key={index}>
          <SkeletonBlock width={88} />
          <SkeletonBlock height={sizes.control} radius={radii.control} />
        </Field>
      ))}
    </Skeleton>
  );
}
