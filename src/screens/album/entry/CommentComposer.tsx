import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AlbumEntry, Comment } from '@/api/types';
import { IconButton } from '@/components/core/IconButton';
import { TextField } from '@/components/core/TextField';
import type { Form } from '@/components/fields/useForm';
import { Footer } from '@/components/layout/Footer';
import { limits } from '@/domain/limits';
import { useComments } from '@/state/recordLists';

import type { CommentForm } from './useCommentForm';

/** Leaves the header visible above the keyboard on a small phone. */
const MAX_INPUT_HEIGHT = 107;

interface CommentComposerProps {
  entry: AlbumEntry;
  form: Form<CommentForm>;
  onSend: () => void;
}

function findLimitCode(
  tripComments: Comment[],
  entryId: string,
): 'too_many_comments' | 'too_many_entry_comments' | undefined {
  if (tripComments.length >= limits.commentsPerTrip) return 'too_many_comments';
  const entryComments = tripComments.filter((comment) => comment.entryId === entryId);
  return entryComments.length >= limits.commentsPerEntry ? 'too_many_entry_comments' : undefined;
}

export function CommentComposer({ entry, form, onSend }: CommentComposerProps): ReactElement {
  const { t } = useTranslation(['album', 'errors']);
  const { records: comments = [] } = useComments(entry.tripId);
  const limitCode = findLimitCode(comments, entry.id);
  const canSend = form.values.text.trim() !== '' && form.isValid && !limitCode;

  return (
    <Footer note={limitCode && t(`errors:${limitCode}`)}>
      <TextField
        {...form.bindText('text')}
        // The error shows while typing, because it is the reason that Send is disabled.
        error={form.errors.text}
        label={t('comments.label')}
        isLabelHidden
        placeholder={t('comments.placeholder')}
        multiline
        maxInputHeight={MAX_INPUT_HEIGHT}
        trailing={
          <IconButton
            icon="arrow-up"
            label={t('comments.send')}
            variant="primary"
            size="small"
            isDisabled={!canSend}
            onPress={onSend}
            style={styles.sendButton}
          />
        }
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  sendButton: { alignSelf: 'flex-end', marginBottom: 7, marginRight: -7 },
});
