import { getAirplaneMode, storeAirplaneMode } from "./settings";

const EVENT_NAME = "airplanemode";

/**
 * Makes the browser, and so NetInfo, report no connection while airplane mode is on. Unlike the
 * browser's own offline mode, this lets the page reload, which stands for a relaunch of the app.
 */
export function installAirplaneMode(): void {
  Object.defineProperty(navigator, "onLine", { get: () => !getAirplaneMode() });

  window.addEventListener(EVENT_NAME, (event) => {
    const isEnabled = (event as CustomEvent<boolean>).detail;
    storeAirplaneMode(isEnabled);
    window.dispatchEvent(new Event(isEnabled ? "offline" : "online"));
    // Chromium has navigator.connection, and NetInfo then listens only to that.
    (navigator as { connection?: EventTarget }).connection?.dispatchEvent(
      new Event("change"),
    );
  });
}

export function sendAirplaneMode(appWindow: Window, isEnabled: boolean): void {
  appWindow.dispatchEvent(new CustomEvent(EVENT_NAME, { detail: isEnabled }));
}
