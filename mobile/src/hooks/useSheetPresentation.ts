import { createContext, useCallback, useEffect, useId, useLayoutEffect, type Dispatch } from 'react';
import { useRequiredContext } from './useRequiredContext';

interface SheetStack {
  /** In the order of opening. */
  openIds: string[];
  /** The sheet that holds the native modal, also while it animates out. */
  presentedId: string | null;
}

interface SheetAction {
  type: 'opened' | 'closed' | 'presented' | 'hidden';
  sheetId: string;
}

export const EMPTY_SHEET_STACK: SheetStack = { openIds: [], presentedId: null };
export const SheetStackContext = createContext<[SheetStack, Dispatch<SheetAction>] | null>(null);

export function reduceSheetStack(stack: SheetStack, { type, sheetId }: SheetAction): SheetStack {
  switch (type) {
    case 'opened':
      return { openIds: [...stack.openIds, sheetId], presentedId: stack.presentedId };
    case 'closed':
      return { openIds: stack.openIds.filter((id) => id !== sheetId), presentedId: stack.presentedId };
    case 'presented':
      return {
        ...stack,
        presentedId: stack.presentedId ?? (stack.openIds.at(-1) === sheetId ? sheetId : null),
      };
    case 'hidden':
      return stack.presentedId === sheetId ? { ...stack, presentedId: null } : stack;
  }
}

interface SheetPresentation {
  isPresented: boolean;
  /** False while a presented sheet animates out. */
  isVisible: boolean;
  endPresentation: () => void;
}

/** iOS presents one modal at a time, so a sheet waits until the previous one has left the screen. */
export function useSheetPresentation(isOpen: boolean): SheetPresentation {
  const sheetId = useId();
  const [{ openIds, presentedId }, dispatch] = useRequiredContext(SheetStackContext, 'SheetStackProvider');
  const isTopmost = openIds.at(-1) === sheetId;
  const endPresentation = useCallback(() => dispatch({ type: 'hidden', sheetId }), [dispatch, sheetId]);

  // A layout effect precedes every `presented` of the same commit, so a covered sheet is never presented.
  useLayoutEffect(() => {
    if (!isOpen) return;
    dispatch({ type: 'opened', sheetId });
    return () => dispatch({ type: 'closed', sheetId });
  }, [isOpen, dispatch, sheetId]);

  useEffect(() => {
    if (isTopmost && presentedId === null) dispatch({ type: 'presented', sheetId });
  }, [isTopmost, presentedId, dispatch, sheetId]);

  useEffect(() => endPresentation, [endPresentation]);

  return { isPresented: presentedId === sheetId, isVisible: isTopmost, endPresentation };
}
