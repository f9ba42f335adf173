import { createContext, useContext } from 'react';

import type { IconName } from '@/theme/icons';

export interface ToastOptions {
  message: string;
  /** A second, smaller line. */
  detail?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export type ShowToast = (options: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a FeedbackProvider');
  return showToast;
}
