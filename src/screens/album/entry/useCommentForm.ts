import type { AlbumEntry } from '@/api/types';
import { useForm, type Form } from '@/components/fields/useForm';
import { IsText } from '@/components/fields/validators';
import { buildCreateChange } from '@/domain/changes/buildChanges';
import { limits } from '@/domain/limits';
import { useServices } from '@/services/ServicesContext';
import { useEditTrip } from '@/state/edits';

export class CommentForm {
  @IsText(limits.shortTextLength)
  text = '';
}

export function useCommentForm(entry: AlbumEntry): Form<CommentForm> {
  const { createId } = useServices();
  const editTrip = useEditTrip(entry.tripId);
  return useForm({
    formClass: CommentForm,
    initialValues: { text: '' },
    onSubmit({ text }, { resetForm }) {
      editTrip([buildCreateChange('comments', createId(), { entryId: entry.id, text })]);
      resetForm();
    },
  });
}
