import {useEffect, useState} from 'react';

/** Whether `isWaiting` has been true for `timeoutMs` without a break. */
export function useHasTimedOut(isWaiting: boolean, timeoutMs: number): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    if (!isWaiting) {
      return;
    }
    const timeout = setTimeout(() => setHasTimedOut(true), timeoutMs);
    return () => {
      clearTimeout(timeout);
      setHasTimedOut(false);
    };
  }, [isWaiting, timeoutMs]);
  return isWaiting && hasTimedOut;
}
