import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import type { TimelineDay } from '@/domain/timeline/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { getDayTitle } from '../dayLabels';
import { RailRow } from './Rail';

/** The end of a day's rail. */
export function AddRow({ day, onPress }: { day: TimelineDay; onPress: () => void }): ReactElement {
  const { t } = useTranslation('timeline');
  const styles = useStyles();
  const label = t('add.title', { day: getDayTitle(day) });
  const isEmpty = day.nodes.length === 0;

  return (
    <Touchable aria-label={label} onPress={onPress}>
      <RailRow isSlim icon={<Icon name="plus-circle-outline" size={24} color="primary" />}>
        <View style={[styles.content, isEmpty && styles.emptyContent]}>
          {isEmpty && (
            <Text variant="footnote" color="textMuted">
              {t('day.empty')}
            </Text>
          )}
          <Text variant="label" color="primary">
            {label}
          </Text>
        </View>
      </RailRow>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: 36,
  },
  emptyContent: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 13,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
