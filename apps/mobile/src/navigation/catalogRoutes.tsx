import type { RoomGroup, UnitType } from "@novosel/domain";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { UnitDetailScreen } from "../screens/catalog/UnitDetailScreen";
import { RootStack } from "./rootStack";

/** The stack inside the Catalogue tab. */
export type CatalogStackParams = {
  Complexes: undefined;
  ComplexDetail: { complexId: string };
  UnitList: { complexId: string; unitType: UnitType; roomGroup?: RoomGroup };
};

export type CatalogScreenProps<Name extends keyof CatalogStackParams> =
  NativeStackScreenProps<CatalogStackParams, Name>;

/** Above the tabs, since all three catalog tabs lead to it. A link supplies no complexId. */
export type CatalogRouteParams = {
  UnitDetail: { unitId: string; complexId?: string };
};

export const catalogRoutes = (
  <RootStack.Screen
    name="UnitDetail"
    component={UnitDetailScreen}
    getId={({ params }) => params.unitId}
  />
);
