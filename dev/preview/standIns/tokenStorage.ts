import type { TokenStorage } from "@novosel/mobile/device/tokenStorage";

const KEY = "preview.tokens";

export const browserTokenStorage: TokenStorage = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
};
