import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';

import { Chip } from '@/components/core/Chip';
import { ChipRow } from '@/components/core/ChipRow';
import { Icon } from '@/components/core/Icon';
import { Touchable } from '@/components/core/Touchable';
import { COLLECTION_TABS, type Collection, type CollectionTab } from '@/domain/collection/types';
import { sizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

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
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const hasHiddenTabs = scrollOffset + windowWidth < contentWidth - spacing.gutter;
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
      <ChipRow
        isScrollable
        role="tablist"
        scrollViewRef={scrollViewRef}
        onContentSizeChange={(width) => setContentWidth(width)}
        scrollEventThrottle={50}
        onScroll={(event) => setScrollOffset(event.nativeEvent.contentOffset.x)}
      >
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
      </ChipRow>
      {hasHiddenTabs && (
        <Touchable
          aria-hidden
          onPress={() => scrollViewRef.current?.scrollToEnd()}
          style={styles.scrollButton}
        >
          <LinearGradient
            colors={[`${background}00`, background, background]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={StyleSheet.absoluteFill}
          />
          <Icon name="chevron-right" size={22} color="textMuted" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A chip can end exactly at the edge, so a partly visible one is not a reliable hint.
  scrollButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xs,
  },
});
