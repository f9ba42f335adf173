import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import type { CollectionTab } from '@/domain/collection/types';
import type { TripTabProps } from '@/navigation/types';
import { PhrasesEmptyState } from '@/screens/phrases/PhrasesEmptyState';

const ILLUSTRATIONS = {
  todos: 'checklist',
  links: 'links',
  places: 'map',
  notes: 'notes',
  images: 'album',
} as const;

interface EmptyTabProps {
  tab: CollectionTab;
  onAddTodo: () => void;
  onAddPhrase: () => void;
}

export function EmptyTab({ tab, onAddTodo, onAddPhrase }: EmptyTabProps): ReactElement {
  const { t } = useTranslation('collection');
  const navigation = useNavigation<TripTabProps<'Collection'>['navigation']>();
  if (tab === 'phrases') return <PhrasesEmptyState onAdd={onAddPhrase} />;

  const sourceRoute = tab === 'images' ? 'Album' : 'Timeline';
  return (
    <EmptyState
      illustration={ILLUSTRATIONS[tab]}
      title={t(`empty.${tab}.title`)}
      message={t(`empty.${tab}.message`)}
    >
      {tab === 'todos' ? (
        <Button icon="plus" label={t('todos.add')} onPress={onAddTodo} />
      ) : (
        <Button
          variant="tinted"
          label={t(`empty.open${sourceRoute}`)}
          onPress={() => navigation.navigate(sourceRoute)}
        />
      )}
    </EmptyState>
  );
}
