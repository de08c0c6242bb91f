import "@expo/metro-runtime";
import { App } from "@novosel/mobile";
import { registerRootComponent } from "expo";
import { installAirplaneMode } from "./airplaneMode";
import "./coveredScreens.css";
import { createPreviewDevice } from "./createPreviewDevice";
import { suppressEmulatedClicks } from "./emulatedClicks";
import { getApiBaseUrl, storeQuerySettings } from "./settings";
import { PreviewShell } from "./shell/PreviewShell";

storeQuerySettings();
const apiBaseUrl = getApiBaseUrl();

const isDesktopWindow =
  window.self === window.top &&
  window.matchMedia("(min-width: 760px) and (pointer: fine)").matches;

if (isDesktopWindow) {
  registerRootComponent(() => <PreviewShell apiBaseUrl={apiBaseUrl} />);
} else {
  installAirplaneMode();
  suppressEmulatedClicks();
  const device = createPreviewDevice();
  registerRootComponent(() => <App apiBaseUrl={apiBaseUrl} device={device} />);
}
