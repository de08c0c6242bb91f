import * as SecureStore from "expo-secure-store";
import { nativeTokenStorage } from "./nativeTokenStorage";

// Only the native module is replaced, so the library still validates keys and values.
jest.mock("expo-secure-store/build/ExpoSecureStore", () => {
  const values = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key: string) => values.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value: string, key: string) => {
      values.set(key, value);
    }),
    deleteValueWithKeyAsync: async (key: string) => values.delete(key),
  };
});

it("reads the value that it wrote", async () => {
  await nativeTokenStorage.write("tokens");

  expect(await nativeTokenStorage.read()).toBe("tokens");
});

it("reads null after clear", async () => {
  await nativeTokenStorage.write("tokens");

  await nativeTokenStorage.clear();

  expect(await nativeTokenStorage.read()).toBeNull();
});

it("stores the value for this device only, readable after the first unlock", async () => {
  const nativeModule = jest.requireMock(
    "expo-secure-store/build/ExpoSecureStore",
  );

  await nativeTokenStorage.write("tokens");

  expect(nativeModule.setValueWithKeyAsync).toHaveBeenLastCalledWith(
    "tokens",
    expect.any(String),
    { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  );
});
