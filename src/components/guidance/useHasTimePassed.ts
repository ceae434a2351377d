import {useEffect, useState} from 'react';

/** Whether the clock has reached `timestampMs`. The caller re-renders when it does. */
export function useHasTimePassed(timestampMs: number): boolean {
  const [passedAtMs, setPassedAtMs] = useState(() => Date.now());
  useEffect(() => {
    const timeout = setTimeout(
      () => setPassedAtMs(timestampMs),
      timestampMs - Date.now(),
    );
    return () => clearTimeout(timeout);
  }, [timestampMs]);
  return passedAtMs >= timestampMs;
}
