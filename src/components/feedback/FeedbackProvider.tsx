import { without } from 'es-toolkit';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { Overlay } from './Overlay';
import { OverlayHost } from './OverlayHost';
import { Toast } from './Toast';
import { ConfirmContext, type Confirm, type ConfirmOptions } from './useConfirm';
import { DismissActionToastContext, ToastContext, type ToastOptions } from './useToast';
import { ToastClearanceContext, type AddToastClearance } from './useToastClearance';

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

/** Hosts sheets, dialogs and toasts. Mount it below every provider that their content reads. */
export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [clearances, setClearances] = useState<{ height: number }[]>([]);
  const [confirmRequests, setConfirmRequests] = useState<ConfirmRequest[]>([]);
  const [confirmRequest] = confirmRequests;
  const maxClearance = Math.max(0, ...clearances.map(({ height }) => height));

  const dismissToast = useCallback(() => setToast(null), []);
  const dismissActionToast = useCallback(() => setToast((current) => (current?.action ? null : current)), []);
  const addClearance = useCallback<AddToastClearance>((height) => {
    const clearance = { height };
    setClearances((current) => [...current, clearance]);
    return () => setClearances((current) => without(current, clearance));
  }, []);
  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => setConfirmRequests((requests) => [...requests, { options, resolve }])),
    [],
  );

  function answerConfirmRequest(isConfirmed: boolean): void {
    setConfirmRequests((requests) => requests.filter((request) => request !== confirmRequest));
    confirmRequest?.resolve(isConfirmed);
  }

  return (
    <ToastContext value={setToast}>
      <DismissActionToastContext value={dismissActionToast}>
        <ToastClearanceContext value={addClearance}>
          <ConfirmContext value={confirm}>
            <OverlayHost>
              {children}
              {confirmRequest && (
                <Overlay onBack={() => answerConfirmRequest(false)}>
                  <ConfirmDialog {...confirmRequest.options} onAnswer={answerConfirmRequest} />
                </Overlay>
              )}
            </OverlayHost>
            {toast && <Toast toast={toast} clearance={maxClearance} onDismiss={dismissToast} />}
          </ConfirmContext>
        </ToastClearanceContext>
      </DismissActionToastContext>
    </ToastContext>
  );
}
