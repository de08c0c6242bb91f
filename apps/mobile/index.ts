import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { z } from "zod";
import { App } from "./src/App";
import { nativeDevice } from "./src/device/nativeDevice";

const { apiBaseUrl } = z
  .object({ apiBaseUrl: z.string() })
  .parse(Constants.expoConfig?.extra);

registerRootComponent(() =>
  createElement(App, { apiBaseUrl, device: nativeDevice }),
);
