import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  /** Adds an Undo button, and keeps the toast visible for 8 seconds. */
  onUndo?: () => void;
}

/** Null hides the current toast. */
type ShowToast = (toast: Toast | null) => void;

export const ShowToastContext = createContext<ShowToast | null>(null);
export const CurrentToastContext = createContext<Toast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ToastProvider');
}
