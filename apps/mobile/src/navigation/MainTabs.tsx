import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { RemarkDraftRestorer } from "../components/remark/RemarkDraftRestorer";
import { CompareScreen } from "../screens/catalog/CompareScreen";
import { SavedScreen } from "../screens/catalog/SavedScreen";
import { InspectorHomeScreen } from "../screens/inspection/InspectorHomeScreen";
import { TeamDashboardScreen } from "../screens/team/TeamDashboardScreen";
import { useCurrentStaff } from "../store/workspace";
import { CatalogNavigator } from "./CatalogNavigator";
import type { MainTabParams } from "./rootStack";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<MainTabParams>();

const INITIAL_TAB_BY_ROLE = {
  guest: "Catalog",
  inspector: "Inspections",
  head: "Team",
} as const;

export function MainTabs() {
  const role = useCurrentStaff()?.role ?? "guest";
  return (
    <>
      <Tabs.Navigator
        initialRouteName={INITIAL_TAB_BY_ROLE[role]}
        backBehavior="initialRoute"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {role !== "guest" && (
          <Tabs.Screen name="Inspections" component={InspectorHomeScreen} />
        )}
        {role === "head" && (
          <Tabs.Screen name="Team" component={TeamDashboardScreen} />
        )}
        <Tabs.Screen name="Catalog" component={CatalogNavigator} />
        <Tabs.Screen name="Saved" component={SavedScreen} />
        <Tabs.Screen name="Compare" component={CompareScreen} />
      </Tabs.Navigator>
      <RemarkDraftRestorer />
    </>
  );
}
