import { useFocusEffect } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { createContext, useCallback, useContext } from 'react';

/** Returns a function that removes the clearance again. */
export type AddToastClearance = (height: number) => () => void;

export const ToastClearanceContext = createContext<AddToastClearance>(() => noop);

/** Keeps toasts above the lowest `height` dp of the window while the caller's screen is focused. */
export function useToastClearance(height: number): void {
  const addClearance = useContext(ToastClearanceContext);
  useFocusEffect(useCallback(() => addClearance(height), [addClearance, height]));
}
