import { recordRenders } from "../../testing/renderLog";
import { screen } from "@testing-library/react-native";
import { measureRenders } from "reassure";
import { App } from "../../App";
import { buildStartedInspection } from "../../testing/inspection/checklistFixtures";
import {
  createStaffTestBed,
  openInspection,
  storeSession,
} from "../../testing/inspection/renderSignedInApp";
import { setUpPhone, TEST_API_BASE_URL } from "../../testing/renderApp";
import { selectOption } from "../../testing/userActions";
import { buildLargeTemplate } from "../../testing/workspace/builders";

it.each([60, 600])(
  "an OK tap among %i items renders only its row and the counters",
  async (itemCount) => {
    setUpPhone();
    const { device, staff } = createStaffTestBed({
      templates: [buildLargeTemplate(itemCount)],
      inspections: [buildStartedInspection({})],
    });
    await storeSession(device, staff);

    async function scenario() {
      await openInspection();
      await screen.findByRole("radio", { name: "OK: Item 2" });

      const renders = await recordRenders(async () => {
        await selectOption("OK: Item 2");
        await screen.findByRole("radio", { name: "OK: Item 2", checked: true });
      });

      expect(new Set(renders)).toEqual(
        new Set([
          "OK: Item 2",
          "Defect: Item 2",
          `All, 1 of ${itemCount} checked`,
          "Mark the rest OK: All",
          "Sync queue",
        ]),
      );
    }

    await measureRenders(
      <App apiBaseUrl={TEST_API_BASE_URL} device={device} />,
      { scenario, runs: 1, warmupRuns: 0 },
    );
  },
);
