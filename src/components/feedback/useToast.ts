import { noop } from 'es-toolkit';
import { createContext, useContext, useLayoutEffect } from 'react';

import type { IconName } from '@/theme/icons';

export interface ToastOptions {
  message: string;
  /** A second, smaller line. */
  detail?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (options: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);
export const DismissActionToastContext = createContext(noop);

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a FeedbackProvider');
  return showToast;
}

/** Dismisses a toast that has an action when the caller mounts, so that its Undo covers none of the new controls. */
export function useDismissActionToastOnMount(): void {
  const dismissActionToast = useContext(DismissActionToastContext);
  useLayoutEffect(() => dismissActionToast(), [dismissActionToast]);
}
