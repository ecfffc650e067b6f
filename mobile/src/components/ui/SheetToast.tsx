import { use, useState, type ReactElement } from 'react';
import { CurrentToastContext } from '../../hooks/useToast';
import { ToastCard } from './ToastCard';

/** Shows a toast that was raised after the sheet opened, because the native modal covers the screen's. */
export function SheetToast(): ReactElement | null {
  const toast = use(CurrentToastContext);
  const [toastAtMount] = useState(toast);
  return toast && toast !== toastAtMount ? <ToastCard {...toast} /> : null;
}
