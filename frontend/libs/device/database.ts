import { SQLiteStorage } from 'expo-sqlite/kv-store';
import type { ClearableStore } from './types';

const sqlite = new SQLiteStorage('dodam');

/** Holds what belongs to the signed-in person: cached answers, drafts, offline copies. */
export const database: ClearableStore = {
  getItem: (key) => sqlite.getItemAsync(key),
  setItem: (key, value) => sqlite.setItemAsync(key, value),
  removeItem: async (key) => void (await sqlite.removeItemAsync(key)),
  clear: async () => void (await sqlite.clearAsync()),
};
