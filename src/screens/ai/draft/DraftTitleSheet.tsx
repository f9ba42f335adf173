import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { TextField } from '@/components/core/TextField';
import { Sheet } from '@/components/feedback/Sheet';
import { useForm } from '@/components/fields/useForm';
import { IsText } from '@/components/fields/validators';
import { limits } from '@/domain/limits';
import { i18n } from '@/i18n/i18n';

class TitleForm {
  @IsText(limits.tripTitleLength, () => i18n.t('trips:editor.titleRequired'))
  title = '';
}

interface DraftTitleSheetProps {
  title: string;
  onChange: (title: string) => void;
  onClose: () => void;
}

export function DraftTitleSheet({ title, onChange, onClose }: DraftTitleSheetProps): ReactElement {
  const { t } = useTranslation(['ai', 'trips', 'common']);
  const form = useForm({
    formClass: TitleForm,
    initialValues: { title },
    onSubmit(values) {
      onChange(values.title);
      onClose();
    },
  });

  return (
    <Sheet
      isVisible
      title={t('draft.editTitle')}
      footer={<Button label={t('common:done')} onPress={form.submitForm} />}
      // Dismissing the sheet keeps what was typed, if it is a valid title.
      onClose={form.isValid ? form.submitForm : onClose}
    >
      <TextField
        label={t('trips:editor.title')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
        {...form.bindText('title')}
      />
    </Sheet>
  );
}
