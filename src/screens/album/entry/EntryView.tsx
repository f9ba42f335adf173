import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { AlbumEntry, TripSnapshot } from '@/api/types';
import { useUnsavedChangesGuard } from '@/components/fields/useUnsavedChangesGuard';
import { FormScreen } from '@/components/layout/FormScreen';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';

import { formatEntryDay } from '../albumLabels';
import { AlbumViewer } from '../AlbumViewer';
import { EntryMenuButton } from '../EntryMenuButton';
import { CommentComposer } from './CommentComposer';
import { CommentList } from './CommentList';
import { EntryCard } from './EntryCard';
import { useCommentForm } from './useCommentForm';

interface EntryViewProps {
  snapshot: TripSnapshot;
  entry: AlbumEntry;
}

export function EntryView({ snapshot, entry }: EntryViewProps): ReactElement {
  const { t } = useTranslation('album');
  const navigation = useNavigation();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isScrollPendingRef = useRef(false);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const commentForm = useCommentForm(entry);
  const disableGuard = useUnsavedChangesGuard(commentForm.dirty);

  function sendComment(): void {
    isScrollPendingRef.current = true;
    void commentForm.submitForm();
  }

  /** Runs on layout, because the sent comment has no height before then. */
  function scrollToSentComment(): void {
    if (isScrollPendingRef.current) scrollViewRef.current?.scrollToEnd();
    isScrollPendingRef.current = false;
  }

  function closeIfDeleted(deletedEntryId: string): void {
    if (deletedEntryId !== entry.id) return;
    disableGuard();
    navigation.goBack();
  }

  return (
    <FormScreen
      scrollViewRef={scrollViewRef}
      header={
        <SyncStatusHeader
          title={t(`types.${entry.type}`)}
          subtitle={formatEntryDay(entry.day, snapshot.trip)}
          actions={
            <EntryMenuButton trip={snapshot.trip} entry={entry} onDeleted={() => closeIfDeleted(entry.id)} />
          }
        />
      }
      footer={<CommentComposer entry={entry} form={commentForm} onSend={sendComment} />}
    >
      <EntryCard snapshot={snapshot} entry={entry} onPhotoPress={() => setIsViewerOpen(true)} />
      <View onLayout={scrollToSentComment}>
        <CommentList snapshot={snapshot} entryId={entry.id} />
      </View>
      {isViewerOpen && (
        <AlbumViewer
          snapshot={snapshot}
          initialEntryId={entry.id}
          onDeleted={closeIfDeleted}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </FormScreen>
  );
}
