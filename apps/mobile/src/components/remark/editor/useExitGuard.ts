import {
  CommonActions,
  type NavigationAction,
  useNavigation,
  usePreventRemove,
  useRoute,
} from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useSheetState } from "../../ui";

interface ExitGuardOptions {
  hasChanges: boolean;
  /** The user left the editor, and has no changes to keep. */
  onExit: () => void;
  /** The editor was removed without asking, for example because the session expired. */
  onInterruption: () => void;
}

/** Asks before the close button, Android's back button or the iOS swipe leaves an edited remark. */
export function useExitGuard({
  hasChanges,
  onExit,
  onInterruption,
}: ExitGuardOptions) {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const sheet = useSheetState();
  const preventedAction = useRef<NavigationAction | null>(null);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const isGuarded = hasChanges && exitAction === null;

  usePreventRemove(isGuarded, ({ data }) => {
    preventedAction.current = data.action;
    Keyboard.dismiss();
    sheet.open();
  });

  // Dispatched after the render that lifts the guard.
  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction);
  }, [exitAction, navigation]);

  const handleUnmount = useEffectEvent(() => {
    // Fast Refresh runs this cleanup while the screen stays open.
    const isStillOpen = navigation
      .getState()
      ?.routes.some(({ key }) => key === routeKey);
    if (isGuarded) onInterruption();
    else if (!isStillOpen) onExit();
  });
  useEffect(() => () => handleUnmount(), []);

  return {
    sheet,
    confirmExit: () =>
      sheet.closeThenRun(() => setExitAction(preventedAction.current)),
    exitWithoutAsking: () => setExitAction(CommonActions.goBack()),
  };
}
