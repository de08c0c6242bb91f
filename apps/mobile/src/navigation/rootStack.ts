import type { NavigatorScreenParams } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { CatalogRouteParams, CatalogStackParams } from "./catalogRoutes";
import type { InspectionRouteParams } from "./inspectionRoutes";
import type { RemarkRouteParams } from "./remarkRoutes";
import type { TeamRouteParams } from "./teamRoutes";

export type MainTabParams = {
  Inspections: undefined;
  Team: undefined;
  Catalog: NavigatorScreenParams<CatalogStackParams> | undefined;
  Saved: undefined;
  Compare: undefined;
};

/** Routes carry ids, never objects. */
export type RootStackParams = {
  Tabs: NavigatorScreenParams<MainTabParams> | undefined;
} & CatalogRouteParams &
  InspectionRouteParams &
  RemarkRouteParams &
  TeamRouteParams;

export type RootScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

export const RootStack = createNativeStackNavigator<RootStackParams>();

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
