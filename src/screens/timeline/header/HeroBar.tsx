import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import type { Timeline } from '@/domain/timeline/types';
import { spacing } from '@/theme/metrics';

import { TripTotal } from './TripTotal';

interface HeroBarProps {
  timeline: Timeline;
  hasTitle: boolean;
  onMenuPress: () => void;
}

export function HeroBar({ timeline, hasTitle, onMenuPress }: HeroBarProps): ReactElement {
  const { t } = useTranslation(['timeline', 'common']);
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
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
            <TripTotal
              timeline={timeline}
              variant={isNarrowScreen ? 'caption' : 'label'}
              weight="semibold"
              numberOfLines={1}
              allowFontScaling={false}
            />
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

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, paddingLeft: spacing.xs },
});
