import type { LinkingOptions } from "@react-navigation/native";
import type { RootStackParams } from "./rootStack";

const LINK_PREFIX = "novosel://";

export function buildUnitLink(unitId: string): string {
  return `${LINK_PREFIX}units/${unitId}`;
}

export function buildComplexLink(complexId: string): string {
  return `${LINK_PREFIX}complexes/${complexId}`;
}

/**
 * Only these two paths open a screen; any other link is ignored. Each initialRouteName puts a
 * screen beneath the linked one, so that Back works after a cold start.
 */
export const catalogLinking: LinkingOptions<RootStackParams> = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Catalog: {
            initialRouteName: "Complexes",
            screens: { ComplexDetail: "complexes/:complexId" },
          },
        },
      },
      UnitDetail: "units/:unitId",
    },
  },
};
