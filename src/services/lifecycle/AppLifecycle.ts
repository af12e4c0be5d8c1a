export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` whenever `isForeground` may have changed. */
  subscribe(listener: () => void): void;
}
