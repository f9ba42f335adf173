import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { ListCard } from '@/components/core/ListCard';
import { ListRow } from '@/components/core/ListRow';
import { Text } from '@/components/core/Text';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { COLLECTION_TABS, type Collection, type CollectionTab } from '@/domain/collection/types';
import type { IconName } from '@/theme/icons';

const TAB_ICONS: Record<CollectionTab, IconName> = {
  todos: 'checkbox-marked-circle-outline',
  links: 'link-variant',
  places: 'map-marker-outline',
  notes: 'note-text-outline',
  images: 'image-outline',
  phrases: 'translate',
};

interface NoMatchesProps {
  matches: Collection;
  selectedTab: CollectionTab;
  onClear: () => void;
  onSelectTab: (tab: CollectionTab) => void;
}

/** Replaces the list of a tab without matches. It lists the tabs that have some, clear of the keyboard. */
export function NoMatches({ matches, selectedTab, onClear, onSelectTab }: NoMatchesProps): ReactElement {
  const { t } = useTranslation('collection');
  const matchingTabs = COLLECTION_TABS.filter((tab) => matches[tab].length > 0);
  if (matchingTabs.length === 0) {
    return (
      <EmptyState illustration="search" title={t('noMatches.title')} message={t('noMatches.message')}>
        <Button variant="tinted" label={t('noMatches.showAll')} onPress={onClear} />
      </EmptyState>
    );
  }

  return (
    <ScrollContent>
      <Text color="textMuted">{t('noMatches.otherTabs', { name: t(`tabs.${selectedTab}`) })}</Text>
      <ListCard>
        {matchingTabs.map((tab) => (
          <ListRow
            key={tab}
            icon={TAB_ICONS[tab]}
            title={t(`tabs.${tab}`)}
            value={t('noMatches.matchCount', { count: matches[tab].length })}
            hasChevron
            onPress={() => onSelectTab(tab)}
          />
        ))}
      </ListCard>
    </ScrollContent>
  );
}
