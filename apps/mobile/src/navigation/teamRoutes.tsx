import { EmployeeDetailScreen } from "../screens/team/EmployeeDetailScreen";
import { TeamInspectionsScreen } from "../screens/team/TeamInspectionsScreen";
import { RootStack } from "./rootStack";

export type TeamRouteParams = {
  EmployeeDetail: { staffId: string; month: string };
  TeamInspections: { staffId: string } | undefined;
};

export const teamRoutes = (
  <>
    <RootStack.Screen name="EmployeeDetail" component={EmployeeDetailScreen} />
    <RootStack.Screen
      name="TeamInspections"
      component={TeamInspectionsScreen}
    />
  </>
);
