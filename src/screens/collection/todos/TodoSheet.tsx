import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Todo } from '@/api/types';
import { Button } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';
import { TextField } from '@/components/core/TextField';
import { Sheet } from '@/components/feedback/Sheet';
import { useForm } from '@/components/fields/useForm';
import { useGuardedClose } from '@/components/fields/useUnsavedChangesGuard';
import { IsText } from '@/components/fields/validators';
import { buildCreateChange, buildDeleteChange, buildUpdateChanges } from '@/domain/changes/buildChanges';
import type { RecordChange } from '@/domain/changes/types';
import { listItemSources } from '@/domain/collection/sources';
import { limits } from '@/domain/limits';
import type { Timeline } from '@/domain/timeline/types';
import { i18n } from '@/i18n/i18n';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';
import { useServices } from '@/services/ServicesContext';

import { LinkedItemField } from './LinkedItemField';

class TodoForm {
  @IsText(limits.shortTextLength, () => i18n.t('collection:todoSheet.textRequired'))
  text = '';

  itemId: string | null = null;
}

interface TodoSheetProps {
  timeline: Timeline;
  /** The to-do as it was when the sheet opened. Undefined for a new one. */
  todo?: Todo;
  onClose: () => void;
}

export function TodoSheet({ timeline, todo, onClose }: TodoSheetProps): ReactElement {
  const { t } = useTranslation(['collection', 'common']);
  const { createId } = useServices();
  const { trip } = timeline.snapshot;
  const applyEdit = useUndoableEdit(trip.id);
  const sources = useMemo(() => listItemSources(timeline), [timeline]);
  const form = useForm({
    formClass: TodoForm,
    initialValues: { text: todo?.text ?? '', itemId: todo?.itemId ?? null },
    onSubmit: saveTodo,
  });
  const requestClose = useGuardedClose(form.dirty, onClose);

  function applyAndClose(changes: RecordChange[], message: string): void {
    if (applyEdit(changes, message)) onClose();
  }

  function saveTodo({ text, itemId }: TodoForm): void {
    // Another member can delete the item while the sheet is open.
    const fields = { text, itemId: sources.some(({ id }) => id === itemId) ? itemId : null };
    const changes = todo
      ? buildUpdateChanges('todos', todo, fields)
      : [buildCreateChange('todos', createId(), { ...fields, done: false })];
    applyAndClose(changes, t(todo ? 'todoSheet.saved' : 'todoSheet.added'));
  }

  const deleteButton = todo && (
    <IconButton
      icon="trash-can-outline"
      label={t('todoSheet.delete')}
      variant="sunken"
      size="small"
      color="danger"
      onPress={() => applyAndClose([buildDeleteChange('todos', todo)], t('todoSheet.deleted'))}
    />
  );

  return (
    <Sheet
      isVisible
      title={t(todo ? 'todoSheet.editTitle' : 'todoSheet.newTitle')}
      headerAccessory={deleteButton}
      footer={<Button label={t(todo ? 'common:save' : 'common:add')} onPress={form.submitForm} />}
      onClose={requestClose}
    >
      <TextField
        multiline
        label={t('todoSheet.text')}
        placeholder={t('todoSheet.textPlaceholder')}
        autoFocus={!todo}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={form.submitForm}
        {...form.bindText('text')}
      />
      {sources.length > 0 && <LinkedItemField trip={trip} sources={sources} {...form.bindValue('itemId')} />}
    </Sheet>
  );
}
