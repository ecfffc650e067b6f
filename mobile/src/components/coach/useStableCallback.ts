import { useCallback, useEffect, useRef } from 'react';

/** Returns a function with a constant identity that calls the latest `callback`. */
export function useStableCallback<Value>(callback: (value: Value) => void): (value: Value) => void {
  const callbackRef = useRef(callback);
  useEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((value) => callbackRef.current(value), []);
}
