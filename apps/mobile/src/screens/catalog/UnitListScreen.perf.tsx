import { recordRenders } from "../../testing/renderLog";
import { measureRenders } from "reassure";
import { App } from "../../App";
import {
  buildUnits,
  openUnitList,
  toggleCompared,
} from "../../testing/catalog/catalogActions";
import { createCatalogTestBed } from "../../testing/catalog/catalogTestBed";
import { setUpPhone, TEST_API_BASE_URL } from "../../testing/renderApp";

it.each([500, 5000])(
  "a compare tick among %i units renders only its checkbox and the tab's counter",
  async (unitCount) => {
    setUpPhone();
    const units = buildUnits(...Array(unitCount).fill({}));
    const { device } = createCatalogTestBed(units);

    async function scenario() {
      await openUnitList();

      const renders = await recordRenders(() => toggleCompared(2));

      expect(renders).toEqual([
        expect.stringMatching(/^Compare Apartment 2,/),
        "Compare 1",
      ]);
    }

    await measureRenders(
      <App apiBaseUrl={TEST_API_BASE_URL} device={device} />,
      { scenario, runs: 1, warmupRuns: 0 },
    );
  },
);
