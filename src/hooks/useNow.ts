import { useCallback, useSyncExternalStore } from 'react';
import { SECOND_MS } from '../domain/wallTime';

function getLastTickAt(anchorAt: number, intervalMs: number): number {
  const tickCount = Math.floor((Date.now() - anchorAt) / intervalMs);
  return anchorAt + tickCount * intervalMs;
}

/**
 * Returns the current time, and renders again whenever the clock is a whole
 * multiple of `intervalMs` from `anchorAt`. A null `anchorAt` turns that off.
 */
export function useNow(
  anchorAt: number | null,
  intervalMs = SECOND_MS,
): number {
  const subscribe = useCallback(
    (onTick: () => void) => {
      let timeout: ReturnType<typeof setTimeout> | undefined;

      function scheduleTick() {
        if (anchorAt === null) {
          return;
        }
        const nextTickAt = getLastTickAt(anchorAt, intervalMs) + intervalMs;
        timeout = setTimeout(() => {
          scheduleTick();
          onTick();
        }, nextTickAt - Date.now());
      }

      scheduleTick();
      return () => clearTimeout(timeout);
    },
    [anchorAt, intervalMs],
  );

  useSyncExternalStore(subscribe, () =>
    anchorAt === null ? null : getLastTickAt(anchorAt, intervalMs),
  );
  return Date.now();
}
