import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Item } from '@/api/types';
import { Icon } from '@/components/core/Icon';
import { RadioRow } from '@/components/core/RadioRow';
import { Text } from '@/components/core/Text';
import type { AlternativeTarget } from '@/domain/ai/alternativeTargets';
import { getTimeSpan } from '@/domain/timeline/timeSpans';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { createThemedStyles } from '@/theme/createThemedStyles';

export const WHOLE_DAY_ID = 'wholeDay';

interface TargetListProps {
  targets: AlternativeTarget[];
  /** The day's stays and booked items. */
  fixedItems: Item[];
  /** A target's ID, or `WHOLE_DAY_ID`. */
  value: string;
  onChange: (targetId: string) => void;
}

function joinTitles(items: Item[]): string {
  return items.map(({ title }) => title).join(', ');
}

export function TargetList({ targets, fixedItems, value, onChange }: TargetListProps): ReactElement {
  const { t } = useTranslation('ai');
  const { formatTime } = useTimeFormatter();
  const styles = useStyles();

  function getTargetTitle({ node, items }: AlternativeTarget): string {
    if (node) return node.branch.label;
    const timeSpan = getTimeSpan(items);
    return timeSpan
      ? t('alternatives.fromTime', { time: formatTime(timeSpan.startAt, timeSpan.timeZone) })
      : t('alternatives.planCount', { count: items.length });
  }

  const rows = targets.map((target) => ({
    id: target.id,
    title: getTargetTitle(target),
    subtitle: joinTitles(target.items),
  }));
  if (targets.length > 1) {
    const subtitle = t(targets.length === 2 ? 'alternatives.bothTargets' : 'alternatives.allTargets');
    rows.push({ id: WHOLE_DAY_ID, title: t('alternatives.wholeDay'), subtitle });
  }

  return (
    <View>
      <View role="radiogroup" aria-label={t('alternatives.insteadOf')}>
        {rows.map(({ id, ...texts }) => (
          <RadioRow
            key={id}
            {...texts}
            isPadded={false}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </View>
      {fixedItems.length > 0 && (
        <View style={styles.note}>
          <View style={styles.noteIcon}>
            <Icon name="lock-outline" size={18} color="textMuted" />
          </View>
          <Text variant="footnote" color="textMuted" numberOfLines={3} style={styles.noteText}>
            {t('alternatives.fixedItems', { count: fixedItems.length, titles: joinTitles(fixedItems) })}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  note: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.xs },
  // As wide as a radio button, so that the note lines up with the rows' text.
  noteIcon: { width: 24, alignItems: 'center' },
  noteText: { flex: 1 },
}));
