import { useState, type ReactNode } from 'react';

import { usePreference } from '@/state/preferences';

import { AiNoticeSheet } from './AiNoticeSheet';

interface AiNotice {
  /** Calls `action` at once or, on first use, when the user continues past the notice. */
  runAfterNotice: (action: () => void) => void;
  noticeSheet: ReactNode;
}

export function useAiNotice(): AiNotice {
  const [hasSeenNotice, setHasSeenNotice] = usePreference('hasSeenAiNotice');
  const [pending, setPending] = useState<{ action: () => void } | null>(null);

  function continueAction(): void {
    void setHasSeenNotice(true);
    setPending(null);
    pending?.action();
  }

  return {
    runAfterNotice: (action) => (hasSeenNotice ? action() : setPending({ action })),
    noticeSheet: pending && <AiNoticeSheet onContinue={continueAction} onClose={() => setPending(null)} />,
  };
}
