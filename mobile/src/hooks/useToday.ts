import { toLocalDate, type LocalDate } from '@plotling/core/dates/localDate';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useServices } from './useRuntime';

const DATE_CHECK_INTERVAL_MS = 30_000;

function subscribeToTime(onChange: () => void): () => void {
  const timer = setInterval(onChange, DATE_CHECK_INTERVAL_MS);
  const unsubscribe = focusManager.subscribe(onChange);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Returns the phone's calendar date, and re-renders when it changes. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTime, () => toLocalDate(clock.getNow()));
}
