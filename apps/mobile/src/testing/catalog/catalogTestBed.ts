import type { Complex, Unit } from "@novosel/domain";
import { buildComplex } from "@novosel/domain/testing";
import {
  COMPLEXES_RESOURCE,
  getUnitListResource,
  getUnitResource,
} from "../../api/catalog";
import { createHttpStub } from "../doubles/httpStub";
import { createTestDevice, renderApp } from "../renderApp";

/** A device, and an API that offers units in the complex of buildComplex. */
export function createCatalogTestBed(
  units: Unit[],
  complexes: Complex[] = [buildComplex()],
) {
  const http = createHttpStub();
  const unitListPath = getUnitListResource(buildComplex().id).path;
  let offeredUnits: Unit[] = [];

  /** Replaces the available units. Those that it drops are reported as unavailable. */
  function offerUnits(newUnits: Unit[]) {
    for (const { id } of offeredUnits)
      http.setError(getUnitResource(id).path, 404, "unit_not_available");
    for (const unit of newUnits)
      http.setBody(getUnitResource(unit.id).path, unit);
    http.setBody(unitListPath, newUnits);
    offeredUnits = newUnits;
  }

  http.setBody(COMPLEXES_RESOURCE.path, complexes);
  offerUnits(units);
  return {
    http,
    device: createTestDevice(http.adapter),
    unitListPath,
    offerUnits,
  };
}

export async function renderCatalog(units: Unit[], complexes?: Complex[]) {
  const testBed = createCatalogTestBed(units, complexes);
  await renderApp(testBed.device);
  return testBed;
}
