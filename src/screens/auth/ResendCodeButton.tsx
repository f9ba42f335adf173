import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { useServices } from '@/services/ServicesContext';
import { useAuth } from '@/state/auth';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  onStart: () => void;
  onSettled: (error: Error | null) => void;
}

export function ResendCodeButton({ email, onStart, onSettled }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const { getNowMs } = useServices();
  const { requestCode } = useAuth();
  const [sentAtMs, setSentAtMs] = useState(getNowMs);
  const [nowMs, setNowMs] = useState(sentAtMs);
  const resendMutation = useMutation({
    mutationFn: () => requestCode(email),
    onMutate: onStart,
    onSuccess: () => setSentAtMs(getNowMs()),
    onSettled: (_data, error) => onSettled(error),
  });

  const remainingSeconds = RESEND_DELAY_SECONDS - Math.floor(Math.max(0, nowMs - sentAtMs) / 1000);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    // Reads the clock instead of counting ticks, which stop while the user is in the mail app.
    const intervalId = setInterval(() => setNowMs(getNowMs()), 1000);
    return () => clearInterval(intervalId);
  }, [isWaiting, getNowMs]);

  return (
    <Button
      label={
        isWaiting
          ? t('code.resendIn', { seconds: String(remainingSeconds).padStart(2, '0') })
          : t('code.resend')
      }
      variant="text"
      size="small"
      isDisabled={isWaiting}
      isLoading={resendMutation.isPending}
      onPress={resendMutation.mutate}
    />
  );
}
