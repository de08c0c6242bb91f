import { ItemPickerScreen } from "../screens/remark/ItemPickerScreen";
import { PlanViewScreen } from "../screens/remark/PlanViewScreen";
import { RemarkEditorScreen } from "../screens/remark/RemarkEditorScreen";
import { RootStack } from "./rootStack";

export type RemarkRouteParams = {
  /** Opened through useRemarkNavigation, which starts the draft. */
  RemarkEditor: { inspectionId: string; remarkId: string };
  /** With remarkId, that remark's pin is highlighted, and taps move it while the remark has a draft. */
  PlanView: { inspectionId: string; remarkId?: string };
  ItemPicker: { inspectionId: string; planX: number; planY: number };
};

export const remarkRoutes = (
  <>
    <RootStack.Screen name="RemarkEditor" component={RemarkEditorScreen} />
    {/* The swipe to go back would compete with panning the plan. */}
    <RootStack.Screen
      name="PlanView"
      component={PlanViewScreen}
      options={{ gestureEnabled: false, animation: "fade" }}
    />
    <RootStack.Screen name="ItemPicker" component={ItemPickerScreen} />
  </>
);
