import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessage';
import { Button } from '@/components/core/Button';
import { useBackHandler } from '@/components/feedback/useBackHandler';
import { useChangeAnnouncement } from '@/hooks/useScreenReader';
import { useAuth } from '@/state/auth';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { CODE_LENGTH } from './authForms';
import { AuthLayout } from './AuthLayout';
import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const { verifyCode } = useAuth();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isVerifying, setIsVerifying] = useState(false);
  const [isResent, setIsResent] = useState(false);
  const message = t(isResent ? 'code.resent' : 'code.message', { email });
  useChangeAnnouncement(message);
  useBackHandler(true, onChangeEmail);

  async function submitCode(enteredCode: string): Promise<void> {
    if (enteredCode.length < CODE_LENGTH) return setErrorMessage(t('code.incomplete'));
    setIsVerifying(true);
    try {
      await verifyCode(email, enteredCode);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      if (hasErrorCode(error, 'invalid_code')) setCode('');
      setIsVerifying(false);
    }
  }

  function changeCode(nextCode: string): void {
    if (nextCode === code || isVerifying) return;
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH) void submitCode(nextCode);
  }

  function showResendResult(error: Error | null): void {
    setIsResent(error === null);
    inputRef.current?.focus();
    setErrorMessage(error ? getErrorMessage(error) : undefined);
  }

  return (
    <AuthLayout title={t('code.title')} message={message}>
      <CodeInput ref={inputRef} value={code} error={errorMessage} onChange={changeCode} />
      <Button label={t('code.submit')} isLoading={isVerifying} onPress={() => submitCode(code)} />
      <View style={styles.links}>
        <Button label={t('code.changeEmail')} variant="text" size="small" onPress={onChangeEmail} />
        <ResendCodeButton email={email} onStart={() => setIsResent(false)} onSettled={showResendResult} />
      </View>
    </AuthLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.md,
    marginVertical: -spacing.xs,
  },
}));
