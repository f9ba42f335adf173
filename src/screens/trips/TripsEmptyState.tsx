import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/core/Button';
import { CoverScene } from '@/components/covers/CoverScene';
import { Logo } from '@/components/covers/Logo';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { DraftWithAiButton, NewTripButton } from './CreateTripButtons';

export function TripsEmptyState(): ReactElement {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  return (
    <EmptyState illustration={<Postcards />} title={t('empty.title')} message={t('empty.message')}>
      <NewTripButton />
      <DraftWithAiButton />
      <Button
        label={t('empty.join')}
        variant="text"
        size="medium"
        onPress={() => navigation.navigate('JoinTrip')}
      />
    </EmptyState>
  );
}

function Postcards(): ReactElement {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View aria-hidden style={[styles.postcards, isNarrowScreen && styles.narrow]}>
      <View style={[styles.postcard, styles.left]}>
        <View style={styles.picture}>
          <CoverScene sceneName="alpine" paletteName="mint" />
        </View>
      </View>
      <View style={[styles.postcard, styles.right]}>
        <View style={styles.picture}>
          <CoverScene sceneName="skyline" paletteName="sunset" />
        </View>
      </View>
      <View style={styles.postcard}>
        <View style={styles.picture}>
          <CoverScene sceneName="hills" paletteName="ocean" />
        </View>
      </View>
      <View style={styles.logo}>
        <Logo size={34} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  postcards: { width: 272, height: 204, alignItems: 'center', justifyContent: 'flex-end' },
  narrow: { transform: [{ scale: 0.86 }] },
  postcard: {
    position: 'absolute',
    top: 0,
    width: 140,
    height: 176,
    padding: 4,
    borderRadius: radii.cover,
    backgroundColor: colors.onImage,
    boxShadow: shadows.raised,
  },
  picture: { flex: 1, borderRadius: radii.card, overflow: 'hidden' },
  left: { transform: [{ translateX: -78 }, { translateY: 26 }, { rotate: '-10deg' }, { scale: 0.92 }] },
  right: { transform: [{ translateX: 78 }, { translateY: 26 }, { rotate: '10deg' }, { scale: 0.92 }] },
  logo: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
