import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from "@react-native-community/netinfo";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { type Services, useServices } from "../services";
import { startCatalog } from "../store/catalog/startCatalog";
import type { AppDispatch } from "../store/createStore";
import { useAppStore } from "../store/hooks";
import { resourceApi } from "../store/resourceApi";
import { restoreLanguageSetting } from "../store/settingsSlice";
import { connectWorkspaceToStore } from "../store/workspace/slices";

/** Starts the background services. Returns true once the state on the phone has been restored. */
export function useAppLifecycle(): boolean {
  const services = useServices();
  const store = useAppStore();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const unsubscribers = [
      connectWorkspaceToStore(services.staff, store.dispatch),
      subscribeToNetwork(services, store.dispatch),
      subscribeToForeground(services, store.dispatch),
    ];
    void Promise.all([
      services.staff.start(),
      startCatalog(store, services),
      store.dispatch(restoreLanguageSetting()),
    ]).then(() => setIsRestored(true));

    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      void services.staff.stop();
      store.dispatch(resourceApi.util.resetApiState());
    };
  }, [services, store]);

  return isRestored;
}

function subscribeToNetwork(
  { staff }: Services,
  dispatch: AppDispatch,
): () => void {
  // The default reachability probe calls a third party. Request outcomes show reachability instead.
  configureNetInfo({ reachabilityShouldRun: () => false });

  let wasDisconnected = false;
  return addNetworkListener(({ isConnected }) => {
    if (isConnected === false) {
      wasDisconnected = true;
      staff.notifyDisconnect();
    } else if (isConnected === true && wasDisconnected) {
      wasDisconnected = false;
      staff.notifyReconnect();
      dispatch(resourceApi.internalActions.onOnline());
    }
  });
}

function subscribeToForeground(
  { staff }: Services,
  dispatch: AppDispatch,
): () => void {
  const subscription = AppState.addEventListener("change", (status) => {
    if (status !== "active") return;
    staff.notifyForeground();
    dispatch(resourceApi.internalActions.onFocus());
  });
  return () => subscription.remove();
}
