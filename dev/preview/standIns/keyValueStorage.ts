import type { KeyValueStorage } from "@novosel/mobile/device/keyValueStorage";
import { createStore, del, get, keys, set } from "idb-keyval";

const store = createStore("novosel-key-values", "values");

/** IndexedDB, because AsyncStorage uses localStorage in a browser, which holds only 5 MB. */
export const browserKeyValueStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
  getAllKeys: () => keys<string>(store),
};
