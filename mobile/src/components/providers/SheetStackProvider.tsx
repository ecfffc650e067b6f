import { useReducer, type PropsWithChildren, type ReactElement } from 'react';
import { EMPTY_SHEET_STACK, reduceSheetStack, SheetStackContext } from '../../hooks/useSheetPresentation';

export function SheetStackProvider({ children }: PropsWithChildren): ReactElement {
  const stackWithDispatch = useReducer(reduceSheetStack, EMPTY_SHEET_STACK);
  return <SheetStackContext value={stackWithDispatch}>{children}</SheetStackContext>;
}
