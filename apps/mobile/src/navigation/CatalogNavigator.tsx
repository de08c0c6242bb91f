import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { ComplexDetailScreen } from "../screens/catalog/ComplexDetailScreen";
import { ComplexesScreen } from "../screens/catalog/ComplexesScreen";
import { UnitListScreen } from "../screens/catalog/UnitListScreen";
import type { CatalogStackParams } from "./catalogRoutes";

const Stack = createNativeStackNavigator<CatalogStackParams>();

export function CatalogNavigator() {
  return (
    <Stack.Navigator
      initialRouteName="Complexes"
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Complexes" component={ComplexesScreen} />
      <Stack.Screen name="ComplexDetail" component={ComplexDetailScreen} />
      <Stack.Screen name="UnitList" component={UnitListScreen} />
    </Stack.Navigator>
  );
}
