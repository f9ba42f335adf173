import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/core/Badge';
import { getUnchosenStatus } from '@/domain/collection/sources';
import type { Source } from '@/domain/collection/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

/** Marks a source in an option that is not chosen, and renders nothing for any other. */
export function UnchosenBadge({ source }: { source: Source }): ReactElement | null {
  const { t } = useTranslation('collection');
  const styles = useStyles();
  const status = getUnchosenStatus(source);
  if (!status) return null;

  return (
    <Badge
      icon="source-branch"
      label={t(`source.${status}`)}
      tone={status === 'undecided' ? 'warning' : 'neutral'}
      style={styles.badge}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
}));
