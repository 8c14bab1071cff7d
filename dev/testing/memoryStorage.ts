import type { SecureStorage } from '@/lib/api/session';

export type MemoryStorage = SecureStorage & { values: Map<string, string> };

export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}
