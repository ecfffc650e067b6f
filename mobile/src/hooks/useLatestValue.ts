import { useState } from 'react';

/** Returns the latest `value` that was not null, so that a sheet keeps its content while it closes. */
export function useLatestValue<Value>(value: Value | null): Value | null {
  const [latestValue, setLatestValue] = useState(value);
  if (value !== null && value !== latestValue) setLatestValue(value);
  return value ?? latestValue;
}
