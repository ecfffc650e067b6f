import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { SheetStackContext } from '../../hooks/useSheetPresentation';
import { CurrentToastContext, ShowToastContext, type Toast } from '../../hooks/useToast';
import { ScreenToast } from '../layout/ScreenToast';

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [{ openIds }] = useRequiredContext(SheetStackContext, 'SheetStackProvider');

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
      {toast && openIds.length === 0 && <ScreenToast toast={toast} />}
    </ShowToastContext>
  );
}
