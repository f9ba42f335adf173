import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessage';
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
  const { mutateAsync: sendCode, error } = useMutation({ mutationFn: requestCode });
  const form = useForm({
    formClass: EmailForm,
    initialValues: { email: initialEmail },
    onSubmit: ({ email }, { setFieldError }) =>
      sendCode(email).then(
        () => onCodeSent(email),
        (requestError) => {
          if (hasErrorCode(requestError, 'validation_failed')) setFieldError('email', t('email.invalid'));
        },
      ),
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
      {error && !hasErrorCode(error, 'validation_failed') && (
        <Banner tone="danger" message={getErrorMessage(error)} />
      )}
      <Button label={t('email.submit')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </AuthLayout>
  );
}
