import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useCurrentStaff, useSession } from "../store/workspace";
import { colors } from "../theme";
import { catalogLinking } from "./catalogLinking";
import { catalogRoutes } from "./catalogRoutes";
import { guestRoutes, inspectionRoutes } from "./inspectionRoutes";
import { MainTabs } from "./MainTabs";
import { remarkRoutes } from "./remarkRoutes";
import { RootStack, type RootStackParams } from "./rootStack";
import { teamRoutes } from "./teamRoutes";

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.navy,
    background: colors.surface,
  },
};

/** A route that the current role may not see is not registered, so no link or action reaches it. */
export function RootNavigator() {
  const staff = useCurrentStaff();
  const isSessionExpired = useSession().status === "expired";
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && isSessionExpired) navigationRef.navigate("SignIn");
  }, [isReady, isSessionExpired, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      linking={catalogLinking}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      {/* navigationKey discards every open screen when the user changes. */}
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        <RootStack.Group navigationKey={staff?.id ?? "guest"}>
          <RootStack.Screen name="Tabs" component={MainTabs} />
          {catalogRoutes}
          {staff === null && guestRoutes}
          {staff !== null && inspectionRoutes}
          {staff !== null && remarkRoutes}
          {staff?.role === "head" && teamRoutes}
        </RootStack.Group>
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
