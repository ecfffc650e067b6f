import { useState } from 'react';

/** Returns a function that passes an asynchronous error to the nearest error boundary. */
export function useErrorBoundary(): (error: Error) => void {
  const [error, setError] = useState<Error | null>(null);
  if (error) throw error;
  return setError;
}
