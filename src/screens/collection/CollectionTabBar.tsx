import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Chip } from '@/components/core/Chip';
import { ChipRow } from '@/components/core/ChipRow';
import { COLLECTION_TABS, type Collection, type CollectionTab } from '@/domain/collection/types';

/** The distance of the selected tab from the left edge, which keeps both of its neighbours in view. */
const SELECTED_TAB_INSET = 120;

interface CollectionTabBarProps {
  collection: Collection;
  selectedTab: CollectionTab;
  onSelect: (tab: CollectionTab) => void;
}

export function CollectionTabBar({ collection, selectedTab, onSelect }: CollectionTabBarProps): ReactElement {
  const { t } = useTranslation('collection');
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetByTabRef = useRef(new Map<CollectionTab, number>());

  useEffect(() => {
    const offset = offsetByTabRef.current.get(selectedTab) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, offset - SELECTED_TAB_INSET) });
  }, [selectedTab]);

  return (
    <ChipRow isScrollable role="tablist" scrollViewRef={scrollViewRef}>
      {COLLECTION_TABS.map((tab) => (
        <Chip
          key={tab}
          role="tab"
          label={t('tabLabel', { name: t(`tabs.${tab}`), total: collection[tab].length })}
          isSelected={tab === selectedTab}
          onLayout={(event) => offsetByTabRef.current.set(tab, event.nativeEvent.layout.x)}
          onPress={() => onSelect(tab)}
        />
      ))}
    </ChipRow>
  );
}
