import { useCallback, useEffect, useState } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Returns `lockTaps()`, and `isLocked`, which stays true for the length of a double tap after it. */
export function useTapLock() {
  const [isLocked, setIsLocked] = useState(false);
  useEffect(() => {
    if (!isLocked) {
      return undefined;
    }
    const timer = setTimeout(() => setIsLocked(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLocked]);
  return { isLocked, lockTaps: useCallback(() => setIsLocked(true), []) };
}
