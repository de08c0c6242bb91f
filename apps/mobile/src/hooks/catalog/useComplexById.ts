import type { Complex } from "@novosel/domain";
import { useMemo } from "react";
import { COMPLEXES_RESOURCE } from "../../api/catalog";
import { useResource } from "../useResource";

export type ComplexById = ReadonlyMap<string, Complex>;

/** Empty until the complexes are loaded. */
export function useComplexById(): ComplexById {
  const { data } = useResource(COMPLEXES_RESOURCE);
  return useMemo(
    () => new Map(data?.map((complex) => [complex.id, complex])),
    [data],
  );
}
