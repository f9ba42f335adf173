import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { TextField } from '@/components/core/TextField';
import { Sheet } from '@/components/feedback/Sheet';
import { useForm } from '@/components/fields/useForm';
import { useGuardedClose } from '@/components/fields/useUnsavedChangesGuard';
import { Satisfies } from '@/components/fields/validators';
import { limits } from '@/domain/limits';
import { parseLink } from '@/domain/links/links';
import { i18n } from '@/i18n/i18n';

function findLinkError(text: string): string | undefined {
  const { error } = parseLink(text);
  return error ? i18n.t(`items:links.errors.${error}`, { maxLength: limits.linkLength }) : undefined;
}

class LinkForm {
  @Satisfies(findLinkError)
  text = '';
}

interface LinkSheetProps {
  onAdd: (url: string) => void;
  onClose: () => void;
}

export function LinkSheet({ onAdd, onClose }: LinkSheetProps): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const form = useForm({
    formClass: LinkForm,
    initialValues: { text: '' },
    onSubmit({ text }) {
      const { url } = parseLink(text);
      if (url) onAdd(url);
      onClose();
    },
  });
  const requestClose = useGuardedClose(form.dirty, onClose);

  return (
    <Sheet
      isVisible
      title={t('links.add')}
      onClose={requestClose}
      footer={<Button label={t('common:add')} onPress={form.submitForm} />}
    >
      <TextField
        label={t('links.address')}
        icon="link-variant"
        placeholder={t('links.placeholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
        {...form.bindText('text')}
      />
    </Sheet>
  );
}
