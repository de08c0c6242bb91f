import type { Unit } from "@novosel/domain";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { getUnitListResource, isCatalogId } from "../../api/catalog";
import { type ResourceState, useResource } from "../useResource";

/** Loads a complex's available units, and again whenever the screen regains focus. */
export function useUnitList(complexId: string): ResourceState<Unit[]> {
  const state = useResource(
    isCatalogId(complexId) ? getUnitListResource(complexId) : null,
  );
  const { refresh } = state;
  useFocusEffect(useCallback(() => void refresh(), [refresh]));
  return state;
}
