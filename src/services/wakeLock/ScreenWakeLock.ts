/** While acquired, the screen does not lock by itself. */
export interface ScreenWakeLock {
  acquire(): void;
  release(): void;
}
