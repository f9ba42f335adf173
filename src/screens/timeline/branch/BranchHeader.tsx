import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import type { BranchNode } from '@/domain/timeline/types';
import { UnsyncedMark } from '@/screens/sync/UnsyncedMark';
import { useIsRecordUnsynced } from '@/state/syncStatus';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface BranchHeaderProps {
  node: BranchNode;
  hasMenuIcon?: boolean;
}

export function BranchHeader({ node, hasMenuIcon = false }: BranchHeaderProps): ReactElement {
  const { t } = useTranslation('timeline');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isWaitingToSync = useIsRecordUnsynced(node.branch.tripId, node.id);

  return (
    <View style={[styles.header, hasLargeText && styles.wrappingHeader]}>
      <View style={[styles.titles, hasLargeText && styles.wideTitles]}>
        <Text variant="subheading" numberOfLines={2}>
          {node.branch.label}
        </Text>
        {isWaitingToSync && <UnsyncedMark />}
      </View>
      {node.chosenOption ? (
        <Text variant="footnote" color="textMuted">
          {t('branch.options', { count: node.options.length })}
        </Text>
      ) : (
        <Badge tone="warning" label={t('branch.undecided')} />
      )}
      {hasMenuIcon && <Icon name="dots-horizontal" color="textMuted" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 40,
    paddingHorizontal: spacing.md,
    paddingTop: 10,
    paddingBottom: spacing.xs,
  },
  wrappingHeader: { flexWrap: 'wrap' },
  titles: { flex: 1 },
  wideTitles: { minWidth: '100%' },
}));
