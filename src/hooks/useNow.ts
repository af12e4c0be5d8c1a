import { useEffect, useReducer } from 'react';
import { SECOND_MS } from '../domain/wallTime';

/**
 * Returns the current time, and renders again whenever the clock is a whole
 * multiple of `intervalMs` from `anchorAt`. A null `anchorAt` turns that off.
 */
export function useNow(
  anchorAt: number | null,
  intervalMs = SECOND_MS,
): number {
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  const now = Date.now();

  useEffect(() => {
    if (anchorAt === null) {
      return;
    }
    const tickCount = Math.floor((now - anchorAt) / intervalMs);
    const nextTickAt = anchorAt + (tickCount + 1) * intervalMs;
    const timeout = setTimeout(requestRender, nextTickAt - Date.now());
    return () => clearTimeout(timeout);
  });

  return now;
}
