import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import type { RecordListResult } from '@/state/recordLists';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface MissingListBannerProps {
  list: RecordListResult<unknown>;
  messages: { offline: string; error: string };
}

/** Reports that a screen is incomplete because `list`, one of its sources, could not be loaded. */
export function MissingListBanner({ list, messages }: MissingListBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (list.status === 'ready' || list.status === 'loading') return null;

  return (
    <Banner
      tone="warning"
      icon={list.status === 'offline' ? 'cloud-off-outline' : undefined}
      message={messages[list.status]}
      action={{ label: t('retry'), onPress: list.refresh }}
      style={styles.banner}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
}));
