import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';

export const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};
