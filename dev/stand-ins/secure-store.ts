import type { SecureStore } from '@/services/secure-store';

export function createSecureStoreStandIn(): SecureStore {
  return {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  };
}
