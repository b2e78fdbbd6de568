import type { ClearableStore } from './types';

/** The part of `localStorage` under a prefix. Unlike SQLite for the web, it works in several tabs. */
export const browserStore = (prefix: string): ClearableStore => ({
  getItem: async (key) => localStorage.getItem(prefix + key),
  setItem: async (key, value) => localStorage.setItem(prefix + key, value),
  removeItem: async (key) => localStorage.removeItem(prefix + key),
  async clear() {
    for (const key of Object.keys(localStorage)) if (key.startsWith(prefix)) localStorage.removeItem(key);
  },
});
