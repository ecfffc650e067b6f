import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  /** Adds an Undo button, and keeps the toast visible for 8 seconds. */
  onUndo?: () => void;
}

export const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
