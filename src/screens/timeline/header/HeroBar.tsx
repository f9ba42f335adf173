import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';
import type { Timeline } from '@/domain/timeline/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { TripTotal } from './TripTotal';

interface HeroBarProps {
  timeline: Timeline;
  hasTitle: boolean;
  onMenuPress: () => void;
}

export function HeroBar({ timeline, hasTitle, onMenuPress }: HeroBarProps): ReactElement {
  const { t } = useTranslation(['timeline', 'common']);
  const navigation = useNavigation();
  const styles = useStyles();
  const { trip } = timeline.snapshot;

  return (
    <View style={styles.bar}>
      <IconButton
        variant="onImage"
        icon="chevron-left"
        label={t('common:back')}
        onPress={navigation.goBack}
      />
      <View style={styles.titles}>
        {hasTitle && (
          <>
            <Text role="heading" variant="heading" color="onImage" numberOfLines={1} allowFontScaling={false}>
              {trip.title}
            </Text>
            <TripTotal timeline={timeline} variant="label" numberOfLines={1} allowFontScaling={false} />
          </>
        )}
      </View>
      {!hasTitle && (
        <IconButton
          variant="onImage"
          icon="account-multiple-outline"
          label={t('hero.members')}
          onPress={() => navigation.navigate('Members', { tripId: trip.id })}
        />
      )}
      <IconButton variant="onImage" icon="dots-horizontal" label={t('tripMenu.open')} onPress={onMenuPress} />
    </View>
  );
}

export interface SelectionBarProps {
  count: number;
  onEnd: () => void;
}

export function SelectionBar({ count, onEnd }: SelectionBarProps): ReactElement {
  const { t } = useTranslation('timeline');
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label={t('selection.cancel')} onPress={onEnd} />
      <View style={styles.selectionCount}>
        <Text role="heading" variant="heading" allowFontScaling={false}>
          {t('selection.count', { count })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, paddingLeft: spacing.xs },
  selectionCount: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
