import { shallowEqual } from 'react-redux';
import type { Write } from '../store/writes';
import { useAppSelector } from './useAppSelector';

export function usePendingWrites(): Write[] {
  return useAppSelector(
    (state) => state.account.writeQueue.pending.map(({ payload }) => payload),
    shallowEqual,
  );
}
