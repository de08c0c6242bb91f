import type { Unit } from "@novosel/domain";
import {
  type NavigatorScreenParams,
  useNavigation,
} from "@react-navigation/native";
import type { CatalogStackParams } from "../../navigation/catalogRoutes";

/** Opens catalog screens from any tab, or from a screen above the tabs. */
export function useCatalogNavigation() {
  const navigation = useNavigation();

  function openCatalogTab(params?: NavigatorScreenParams<CatalogStackParams>) {
    navigation.navigate("Tabs", { screen: "Catalog", params }, { pop: true });
  }

  return {
    openUnit: ({ id, complexId }: Unit) =>
      navigation.navigate("UnitDetail", { unitId: id, complexId }),
    openComplexes: () => openCatalogTab({ screen: "Complexes", pop: true }),
    openComplex: (complexId: string) =>
      openCatalogTab({
        screen: "ComplexDetail",
        params: { complexId },
        pop: true,
        initial: false,
      }),
    /** Shows the catalog as the buyer left it. */
    resumeBrowsing: () => openCatalogTab(),
  };
}
