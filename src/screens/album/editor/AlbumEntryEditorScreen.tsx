import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '@/navigation/types';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { TripPlanBoundary } from '@/screens/trip/TripPlanBoundary';

import { EntryEditor } from './EntryEditor';

export function AlbumEntryEditorScreen({
  route: { params },
}: RootScreenProps<'AlbumEntryEditor'>): ReactElement {
  const { t } = useTranslation('album');
  const title =
    'entry' in params ? t(`editor.editTitle.${params.entry.type}`) : t(`editor.newTitle.${params.type}`);

  return (
    <TripPlanBoundary tripId={params.tripId} header={<SyncStatusHeader title={title} leading="close" />}>
      {({ snapshot }) => <EntryEditor title={title} trip={snapshot.trip} subject={params} />}
    </TripPlanBoundary>
  );
}
