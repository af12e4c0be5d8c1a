import { useLayoutEffect, useState } from 'react';

const INPUT_DELAY_MS = 500;

/**
 * Returns false briefly after mount and after each change of `alertCount`, so a
 * tap aimed at the previous layout does not hit a button that moved under it.
 */
export function useIsInteractive(alertCount: number): boolean {
  const [isInteractive, setIsInteractive] = useState(false);

  useLayoutEffect(() => {
    setIsInteractive(false);
    const timeout = setTimeout(() => setIsInteractive(true), INPUT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [alertCount]);

  return isInteractive;
}
