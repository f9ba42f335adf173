import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ItemIcon } from '@/components/core/ItemIcon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { getEndTimeZone } from '@/domain/time/itemTimes';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { createThemedStyles } from '@/theme/createThemedStyles';

import type { Continuation } from '../continuations';
import { RailRow } from './Rail';

interface ContinuationRowProps {
  continuation: Continuation;
  onPress?: () => void;
}

/** The slim row that a stay or overnight transport has on a day after its first. */
export function ContinuationRow({
  continuation: { item, label, endAt },
  onPress,
}: ContinuationRowProps): ReactElement {
  const { formatZonedTime } = useTimeFormatter();
  const styles = useStyles();
  const Container = onPress ? Touchable : View;

  return (
    <RailRow isSlim icon={<ItemIcon item={item} size={22} shape="circle" />}>
      <Container hitSlop={4} onPress={onPress} style={styles.row}>
        <Text variant="label">{label}</Text>
        <Text variant="footnote" color="textMuted" numberOfLines={1} style={styles.title}>
          {item.title}
        </Text>
        {endAt !== null && (
          <Text variant="label" color="textMuted" isTabular>
            {formatZonedTime(endAt, getEndTimeZone(item))}
          </Text>
        )}
      </Container>
    </RailRow>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 36,
    paddingHorizontal: 13,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  title: { flex: 1 },
}));
