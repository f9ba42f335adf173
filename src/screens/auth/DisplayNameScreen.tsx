import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessage';
import { Button } from '@/components/core/Button';
import { TextField } from '@/components/core/TextField';
import { Banner } from '@/components/feedback/Banner';
import { useForm } from '@/components/fields/useForm';
import { useAuth } from '@/state/auth';

import { DisplayNameForm } from './authForms';
import { AuthLayout } from './AuthLayout';

export function DisplayNameScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { updateProfile, signOut } = useAuth();
  const { mutateAsync: saveProfile, error } = useMutation({ mutationFn: updateProfile });
  const form = useForm({
    formClass: DisplayNameForm,
    initialValues: { displayName: '' },
    onSubmit: ({ displayName }) => saveProfile({ displayName }).catch(noop),
  });

  return (
    <AuthLayout title={t('displayName.title')} message={t('displayName.message')}>
      <TextField
        label={t('displayName.label')}
        icon="account-outline"
        autoComplete="given-name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
        {...form.bindText('displayName')}
      />
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button label={t('displayName.submit')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      <Button label={t('displayName.otherEmail')} variant="text" size="small" onPress={signOut} />
    </AuthLayout>
  );
}
