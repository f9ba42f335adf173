import type { ReactElement } from 'react';

import { Text } from './Text';

/** "09:15 · Kyoto Station". Only the time is tabular, because that also widens a name's hyphens. */
export function TimedDetail({
  time,
  detail,
}: {
  time: string | null;
  detail: string | null;
}): ReactElement | null {
  if (!time && !detail) return null;
  return (
    <Text variant="footnote" color="textMuted" numberOfLines={3}>
      <Text variant="footnote" color="textMuted" isTabular>
        {time}
      </Text>
      {time && detail ? ` · ${detail}` : detail}
    </Text>
  );
}
