export interface KeyValueStorage {
  /** Resolves to null if `key` is absent, and rejects if the read fails. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
