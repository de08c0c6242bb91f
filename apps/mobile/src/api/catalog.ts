import {
  type Complex,
  complexSchema,
  type Unit,
  unitSchema,
} from "@novosel/domain";
import type { AxiosInstance } from "axios";
import { z } from "zod";
import type { Resource } from "../offline/cache/resource";

const unitListSchema = z.array(unitSchema);

export const COMPLEXES_RESOURCE: Resource<Complex[]> = {
  path: "/complexes",
  schema: z.array(complexSchema),
};

export function getUnitListResource(complexId: string): Resource<Unit[]> {
  return {
    path: `/complexes/${complexId}/units?status=available`,
    schema: unitListSchema,
  };
}

export function getUnitResource(unitId: string): Resource<Unit> {
  return { path: `/units/${unitId}`, schema: unitSchema };
}

/** An id from a link can be any text, and must not become part of a request path unchecked. */
export function isCatalogId(id: string): boolean {
  return z.guid().safeParse(id).success;
}

/** Tells the API's answer that a unit is reserved, sold or unknown from every other failure. */
export function isUnitUnavailableError(error: unknown): boolean {
  return (
    typeof error === "object" &&
    error !== null &&
    "code" in error &&
    error.code === "unit_not_available"
  );
}

/** Resolves with null when the unit is no longer available. */
export async function fetchAvailableUnit(
  client: AxiosInstance,
  unitId: string,
): Promise<Unit | null> {
  const { path, schema } = getUnitResource(unitId);
  try {
    return schema.parse((await client.get<unknown>(path)).data);
  } catch (error) {
    if (isUnitUnavailableError(error)) return null;
    throw error;
  }
}
