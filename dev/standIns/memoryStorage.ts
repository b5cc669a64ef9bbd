import type { KeyValueStorage } from "@/services/appServices";

export type MemoryStorage = KeyValueStorage & {
  items: Map<string, string>;
  /** The key of each successful write, in order. */
  writtenKeys: string[];
  /** Makes each write reject. */
  isFull: boolean;
};

export function createMemoryStorage(): MemoryStorage {
  const storage: MemoryStorage = {
    items: new Map(),
    writtenKeys: [],
    isFull: false,
    getItem: async (key) => storage.items.get(key) ?? null,
    async setItem(key, value) {
      if (storage.isFull) throw new Error(`No space to write key "${key}"`);
      storage.items.set(key, value);
      storage.writtenKeys.push(key);
    },
    async removeItem(key) {
      storage.items.delete(key);
    },
  };
  return storage;
}
