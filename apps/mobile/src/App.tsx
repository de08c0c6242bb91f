import {
  hide as hideSplashScreen,
  preventAutoHideAsync,
} from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { ToastProvider } from "./components/ui";
import type { Device } from "./device/device";
import { useAppLifecycle } from "./hooks/useAppLifecycle";
import { LanguageProvider } from "./i18n/LanguageProvider";
import { RootNavigator } from "./navigation/RootNavigator";
import { createServices, ServicesContext } from "./services";
import { createStore } from "./store/createStore";
import { useAppFonts } from "./theme/useAppFonts";

void preventAutoHideAsync();

interface AppProps {
  /** Without a trailing slash. */
  apiBaseUrl: string;
  device: Device;
}

export function App({ apiBaseUrl, device }: AppProps) {
  const [services] = useState(() => createServices(apiBaseUrl, device));
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <AppContent />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}

function AppContent() {
  const hasFonts = useAppFonts();
  const isRestored = useAppLifecycle();
  const isReady = hasFonts && isRestored;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <LanguageProvider>
      <StatusBar style="dark" />
      <ErrorBoundary>
        <ToastProvider>
          <RootNavigator />
        </ToastProvider>
      </ErrorBoundary>
    </LanguageProvider>
  );
}
