import { SignInScreen } from "../screens/account/SignInScreen";
import { CompleteInspectionScreen } from "../screens/inspection/CompleteInspectionScreen";
import { InspectionScreen } from "../screens/inspection/InspectionScreen";
import { SyncQueueScreen } from "../screens/inspection/SyncQueueScreen";
import { RootStack } from "./rootStack";

export type InspectionRouteParams = {
  SignIn: undefined;
  Inspection: { inspectionId: string };
  CompleteInspection: { inspectionId: string };
  SyncQueue: undefined;
};

export const guestRoutes = (
  <RootStack.Screen
    name="SignIn"
    component={SignInScreen}
    options={{ animation: "slide_from_bottom" }}
  />
);

export const inspectionRoutes = (
  <>
    <RootStack.Screen name="Inspection" component={InspectionScreen} />
    <RootStack.Screen
      name="CompleteInspection"
      component={CompleteInspectionScreen}
    />
    <RootStack.Screen name="SyncQueue" component={SyncQueueScreen} />
  </>
);
