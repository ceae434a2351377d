import {useEffect, useState} from 'react';

import {isStaleFix, MAX_FIX_AGE_MS} from '@/models/fixQuality';
import type {PositionFix} from '@/models/geometry';

/** The caller re-renders at the moment when `fix` becomes stale. */
export function useIsFixStale(fix: PositionFix): boolean {
  const staleAtMs = fix.timestampMs + MAX_FIX_AGE_MS;
  const [checkedAtMs, setCheckedAtMs] = useState(() => Date.now());
  useEffect(() => {
    const timeout = setTimeout(
      () => setCheckedAtMs(staleAtMs),
      staleAtMs - Date.now(),
    );
    return () => clearTimeout(timeout);
  }, [staleAtMs]);
  return isStaleFix(fix, checkedAtMs);
}
