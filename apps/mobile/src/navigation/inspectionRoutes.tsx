import { SignInScreen } from "../screens/account/SignInScreen";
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

export const inspectionRoutes = null;
