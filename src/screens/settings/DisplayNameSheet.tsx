import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessage';
import { Button } from '@/components/core/Button';
import { TextField } from '@/components/core/TextField';
import { Banner } from '@/components/feedback/Banner';
import { Sheet } from '@/components/feedback/Sheet';
import { useForm } from '@/components/fields/useForm';
import { useGuardedClose } from '@/components/fields/useUnsavedChangesGuard';
import { DisplayNameForm } from '@/screens/auth/authForms';
import { useAuth, useCurrentUser } from '@/state/auth';
import { useIsOnline } from '@/state/connectivity';

export function DisplayNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { updateProfile } = useAuth();

  const { mutateAsync: saveProfile, error } = useMutation({ mutationFn: updateProfile });
  const form = useForm({
    formClass: DisplayNameForm,
    initialValues: { displayName: user.displayName },
    onSubmit: ({ displayName }) => saveProfile({ displayName }).then(onClose, noop),
  });
  const requestClose = useGuardedClose(form.dirty, onClose);

  return (
    <Sheet
      isVisible
      title={t('displayName.title')}
      footer={
        <Button
          icon={isOnline ? undefined : 'cloud-off-outline'}
          label={t(isOnline ? 'common:save' : 'common:offline')}
          isDisabled={!isOnline}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
      onClose={requestClose}
    >
      <TextField
        label={t('displayName.label')}
        hint={t('displayName.hint')}
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
        {...form.bindText('displayName')}
      />
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
    </Sheet>
  );
}
