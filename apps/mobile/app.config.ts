import type { ExpoConfig } from "expo/config";
import englishTexts from "./locales/en.json";

const APPLICATION_ID = "ru.novosel.app";
const BRAND_COLOR = "#1e3a8a";

/** Only a development build may use HTTP. The Expo CLI sets NODE_ENV; unset counts as a release. */
function readApiBaseUrl(): string {
  const value = process.env.API_BASE_URL ?? "";
  const protocols =
    process.env.NODE_ENV === "development" ? ["https:", "http:"] : ["https:"];
  const url = URL.parse(value);
  if (url === null || !protocols.includes(url.protocol)) {
    throw new Error(
      `Invalid API_BASE_URL "${value}": expected a URL that starts with ${protocols.map((protocol) => `${protocol}//`).join(" or ")}`,
    );
  }
  return url.origin + url.pathname.replace(/\/+$/, "");
}

export default function createConfig(): ExpoConfig {
  return {
    name: "Novosel",
    slug: "novosel",
    scheme: "novosel",
    version: "1.0.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "light",
    icon: "./assets/icon.png",
    locales: { en: "./locales/en.json", ru: "./locales/ru.json" },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: "1",
      supportsTablet: true,
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 1,
      // A restored backup would send an old outbox again.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/adaptive-icon.png",
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    },
    plugins: [
      [
        "expo-image-picker",
        {
          cameraPermission: englishTexts.ios.NSCameraUsageDescription,
          photosPermission: englishTexts.ios.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      ["expo-localization", { supportedLocales: ["en", "ru"] }],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-splash-screen",
        {
          image: "./assets/splash-icon.png",
          imageWidth: 160,
          backgroundColor: BRAND_COLOR,
        },
      ],
      ["./plugins/withAsyncStorageSize.ts", { megabytes: 256 }],
    ],
    extra: { apiBaseUrl: readApiBaseUrl() },
  };
}
