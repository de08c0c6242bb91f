import NetInfo from "@react-native-community/netinfo";
import { act, render, screen } from "@testing-library/react-native";
import type { AxiosAdapter } from "axios";
import { getLocales, useLocales } from "expo-localization";
import { Dimensions, Linking } from "react-native";
import { App } from "../App";
import { NativePager } from "../device/NativePager";
import { createFakePhotoSource } from "./doubles/fakePhotoSource";
import { createFakeSharing } from "./doubles/fakeSharing";
import { createMemoryFileStorage } from "./doubles/memoryFileStorage";
import { createMemoryKeyValueStorage } from "./doubles/memoryKeyValueStorage";
import { createMemoryTokenStorage } from "./doubles/memoryTokenStorage";

export const TEST_API_BASE_URL = "https://api.novosel.test";

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

export function createTestDevice(httpAdapter: AxiosAdapter) {
  return {
    httpAdapter,
    storage: createMemoryKeyValueStorage(),
    tokenStorage: createMemoryTokenStorage(),
    fileStorage: createMemoryFileStorage(),
    photoSource: createFakePhotoSource(),
    sharing: createFakeSharing(),
    Pager: NativePager,
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;

export function setUpPhone(languageCode = "en") {
  const locales = [
    { languageCode, decimalSeparator: languageCode === "ru" ? "," : "." },
  ];
  jest
    .mocked(useLocales)
    .mockReturnValue(locales as ReturnType<typeof useLocales>);
  jest
    .mocked(getLocales)
    .mockReturnValue(locales as ReturnType<typeof getLocales>);
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
}

/** Starts the whole app and waits for its first screen. */
export async function renderApp(
  device: TestDevice,
  { languageCode = "en" } = {},
) {
  setUpPhone(languageCode);
  render(<App apiBaseUrl={TEST_API_BASE_URL} device={device} />);
  await screen.findAllByRole(/button|tab/);
}

/** Ends the app and starts it again on what the device has stored. */
export async function relaunchApp(device: TestDevice) {
  await screen.unmountAsync();
  await renderApp(device);
}

export async function reportNetworkState(isConnected: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  await act(async () =>
    listener({ isConnected } as Parameters<typeof listener>[0]),
  );
}

export async function receiveLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  await act(async () => listener({ url }));
}
