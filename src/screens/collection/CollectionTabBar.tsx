import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';

import { Chip } from '@/components/core/Chip';
import { ChipRow } from '@/components/core/ChipRow';
import { COLLECTION_TABS, type Collection, type CollectionTab } from '@/domain/collection/types';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

/** Wider than the gutter, so that the fade hints at more tabs even if a chip ends at the gutter. */
const FADE_WIDTH = 48;

interface CollectionTabBarProps {
  collection: Collection;
  selectedTab: CollectionTab;
  /** Whether a source of `collection` has not loaded, so that a total of 0 may be wrong. */
  isIncomplete: boolean;
  onSelect: (tab: CollectionTab) => void;
}

export function CollectionTabBar({
  collection,
  selectedTab,
  isIncomplete,
  onSelect,
}: CollectionTabBarProps): ReactElement {
  const { t } = useTranslation('collection');
  const { background } = useTheme().colors;
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const centerByTabRef = useRef(new Map<CollectionTab, number>());

  useEffect(() => {
    const centerX = centerByTabRef.current.get(selectedTab) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, centerX - windowWidth / 2) });
  }, [selectedTab, windowWidth]);

  function formatLabel(tab: CollectionTab): string {
    const name = t(`tabs.${tab}`);
    const total = collection[tab].length;
    const isTotalUnknown = isIncomplete && total === 0;
    return isTotalUnknown ? name : t('tabLabel', { name, total });
  }

  return (
    <View>
      <ChipRow isScrollable role="tablist" scrollViewRef={scrollViewRef}>
        {COLLECTION_TABS.map((tab) => (
          <Chip
            key={tab}
            role="tab"
            label={formatLabel(tab)}
            isSelected={tab === selectedTab}
            onLayout={({ nativeEvent: { layout } }) =>
              centerByTabRef.current.set(tab, layout.x + layout.width / 2)
            }
            onPress={() => onSelect(tab)}
          />
        ))}
        <View style={styles.endSpacer} />
      </ChipRow>
      <LinearGradient
        colors={[`${background}00`, background]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.fade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  endSpacer: { width: FADE_WIDTH - spacing.gutter - spacing.sm },
  fade: { position: 'absolute', top: 0, right: 0, bottom: 0, width: FADE_WIDTH, pointerEvents: 'none' },
});
