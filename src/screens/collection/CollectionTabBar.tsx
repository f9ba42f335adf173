import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ScrollView } from 'react-native';

import { Chip } from '@/components/core/Chip';
import { ChipRow } from '@/components/core/ChipRow';
import { COLLECTION_TABS, type Collection, type CollectionTab } from '@/domain/collection/types';
import { spacing } from '@/theme/metrics';

import { ScrollHint } from './ScrollHint';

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
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const centerByTabRef = useRef(new Map<CollectionTab, number>());

  const scrollToCenter = useEffectEvent((centerX: number) => {
    const x = centerX - windowWidth / 2;
    // Within a gutter of either end no hint shows, so the row must rest at that end.
    if (x > spacing.gutter && x + windowWidth >= contentWidth - spacing.gutter)
      scrollViewRef.current?.scrollToEnd();
    else scrollViewRef.current?.scrollTo({ x: x > spacing.gutter ? x : 0 });
  });
  useEffect(() => {
    const centerX = centerByTabRef.current.get(selectedTab) ?? 0;
    scrollToCenter(centerX);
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
        scrollEventThrottle={16}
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
      {scrollOffset > spacing.gutter && (
        <ScrollHint side="left" onPress={() => scrollViewRef.current?.scrollTo({ x: 0 })} />
      )}
      {scrollOffset + windowWidth < contentWidth - spacing.gutter && (
        <ScrollHint side="right" onPress={() => scrollViewRef.current?.scrollToEnd()} />
      )}
    </View>
  );
}
