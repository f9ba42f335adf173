import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KindIcon } from '@/components/core/KindIcon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { getEndTimeZone } from '@/domain/time/itemTimes';
import type { StayContinuation } from '@/domain/timeline/types';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { RailRow } from './Rail';

interface StayRowProps {
  stay: StayContinuation;
  onPress?: () => void;
}

/** The slim row that a stay has on each day after its first. */
export function StayRow({ stay: { item, nightNumber, nightCount }, onPress }: StayRowProps): ReactElement {
  const { t } = useTranslation('timeline');
  const { formatZonedTime } = useTimeFormatter();
  const styles = useStyles();
  const Container = onPress ? Touchable : View;

  return (
    <RailRow isSlim icon={<KindIcon kind="stay" size={22} shape="circle" />}>
      <Container hitSlop={4} onPress={onPress} style={styles.row}>
        <Text variant="label">
          {nightNumber === null ? t('stay.checkOut') : t('stay.night', { nightNumber, nightCount })}
        </Text>
        <Text variant="footnote" color="textMuted" numberOfLines={1} style={styles.title}>
          {item.title}
        </Text>
        {nightNumber === null && item.endAt !== null && (
          <Text variant="label" color="textMuted" isTabular>
            {formatZonedTime(item.endAt, getEndTimeZone(item))}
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
