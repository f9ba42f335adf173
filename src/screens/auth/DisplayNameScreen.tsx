import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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
  const form = useForm({
    formClass: DisplayNameForm,
    initialValues: { displayName: '' },
    onSubmit: ({ displayName }) => updateProfile({ displayName }),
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
      {!!form.requestError && <Banner tone="danger" message={form.requestError} />}
      <Button label={t('displayName.submit')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      <Button label={t('displayName.otherEmail')} variant="text" size="small" onPress={signOut} />
    </AuthLayout>
  );
}
