import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/ApiError';
import { Button } from '@/components/core/Button';
import { TextField } from '@/components/core/TextField';
import { Banner } from '@/components/feedback/Banner';
import { useForm } from '@/components/fields/useForm';
import { useAuth } from '@/state/auth';

import { EmailForm } from './authForms';
import { AuthLayout } from './AuthLayout';

interface EmailStepProps {
  initialEmail: string;
  hasSessionExpired: boolean;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, hasSessionExpired, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const { requestCode } = useAuth();
  const form = useForm({
    formClass: EmailForm,
    initialValues: { email: initialEmail },
    async onSubmit({ email }, { setFieldError }) {
      try {
        await requestCode(email);
        onCodeSent(email);
      } catch (error) {
        if (!hasErrorCode(error, 'validation_failed')) throw error;
        setFieldError('email', t('email.invalid'));
      }
    },
  });

  return (
    <AuthLayout
      title={t(hasSessionExpired ? 'expired.title' : 'email.title')}
      message={t(hasSessionExpired ? 'expired.message' : 'email.message')}
    >
      <TextField
        label={t('email.label')}
        icon="email-outline"
        placeholder={t('email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
        {...form.bindText('email')}
      />
      {!!form.requestError && <Banner tone="danger" message={form.requestError} />}
      <Button label={t('email.submit')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </AuthLayout>
  );
}
