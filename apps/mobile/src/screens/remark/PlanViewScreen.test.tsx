import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import {
  findDescription,
  openRemark,
  renderChecklist,
  typeDescription,
} from "../../testing/remark/editorActions";
import {
  doubleTapSurface,
  layOutZoomSurface,
  panSurface,
  pinchSurface,
  tapSurface,
} from "../../testing/remark/zoomActions";
import {
  createStaffTestBed,
  openInspection,
  renderSignedInApp,
} from "../../testing/inspection/renderSignedInApp";
import { findButton, pressButton } from "../../testing/userActions";
import {
  buildInspectionUnit,
  buildRemark,
} from "../../testing/workspace/builders";

// Inside its 16-point padding, the plan covers x 116 to 316 and y 16 to 416.
const VIEWPORT = { width: 432, height: 432 };
const PLAN_IMAGE = { width: 1000, height: 2000 };
const VIEWPORT_CENTER = { x: 216, y: 216 };

const CENTERED_REMARK = buildRemark({ planX: 0.5, planY: 0.5 });

async function openPlan(buttonName: string | RegExp) {
  await pressButton(buttonName);
  await layOutZoomSurface(VIEWPORT, PLAN_IMAGE);
}

function queryPin(label: string) {
  return screen.queryByTestId(`pin-${label}`, { includeHiddenElements: true });
}

async function runAccessibilityAction(actionName: string) {
  await fireEventAsync(
    screen.getByRole("img", { name: "Floor plan" }),
    "accessibilityAction",
    { nativeEvent: { actionName } },
  );
}

describe("placing a pin", () => {
  async function renderPlacement(remarks = [buildRemark()]) {
    const { listServerRemarks } = await renderChecklist(remarks);
    await openRemark(1);
    await openPlan(/^Pin on plan/);

    return async function saveAndReadPin() {
      await pressButton("Done");
      await pressButton("Save");
      await waitFor(() =>
        expect(listServerRemarks()[0]).not.toEqual(remarks[0]),
      );
      const { planX, planY } = listServerRemarks()[0]!;
      return [planX, planY];
    };
  }

  it("stores the tapped point as fractions of the image", async () => {
    const saveAndReadPin = await renderPlacement();

    await tapSurface({ x: 166, y: 316 });

    expect(await saveAndReadPin()).toEqual([0.25, 0.75]);
  });

  it("accounts for zoom and pan", async () => {
    const saveAndReadPin = await renderPlacement();
    await pinchSurface(VIEWPORT_CENTER, 4);
    await panSurface({ x: 200, y: -400 });

    await tapSurface(VIEWPORT_CENTER);

    expect(await saveAndReadPin()).toEqual([0.25, 0.75]);
  });

  it("leaves the pin where it was after a double tap", async () => {
    await renderPlacement([CENTERED_REMARK]);

    await doubleTapSurface({ x: 166, y: 316 });

    await waitFor(() =>
      expect(queryPin("1")).toHaveStyle({ left: "50%", top: "50%" }),
    );
  });

  it("ignores a tap beside the plan", async () => {
    await renderPlacement();

    await tapSurface({ x: 40, y: 216 });

    expect(queryPin("1")).toBeNull();
  });

  it("moves the pin by accessibility actions", async () => {
    const saveAndReadPin = await renderPlacement([CENTERED_REMARK]);

    await runAccessibilityAction("left");
    await runAccessibilityAction("down");

    expect(await saveAndReadPin()).toEqual([0.45, 0.55]);
  });

  it("returns to an editor that is already open instead of opening a second one", async () => {
    await renderPlacement([CENTERED_REMARK]);
    await pressButton("List of pins");

    await openRemark(1);

    expect(
      screen.getAllByLabelText("Description", { includeHiddenElements: true }),
    ).toHaveLength(1);
  });
});

describe("browsing", () => {
  it("opens the remark of a tapped pin", async () => {
    await renderChecklist([CENTERED_REMARK]);
    await openPlan("Plan");

    await tapSurface({ x: 230, y: 230 });

    expect(await findDescription()).toHaveDisplayValue(CENTERED_REMARK.text);
  });

  it("lists only the pinned remarks", async () => {
    await renderChecklist([
      CENTERED_REMARK,
      buildRemark({ id: "remark-2", sequenceNumber: 2 }),
    ]);
    await openPlan("Plan");

    await pressButton("List of pins");

    expect(await findButton(/^Remark \d:/)).toHaveAccessibleName(/^Remark 1:/);
  });

  it("starts a remark for the chosen item at a tapped point", async () => {
    const { listServerRemarks } = await renderChecklist();
    await openPlan("Plan");

    await tapSurface({ x: 166, y: 316 });
    await pressButton("New remark here");
    await pressButton("Ceiling is dry");
    await typeDescription("Damp corner");
    await pressButton("Save");

    await waitFor(() =>
      expect(listServerRemarks()).toMatchObject([
        { itemId: "ceiling", planX: 0.25, planY: 0.75 },
      ]),
    );
  });

  it("marks no point after a double tap", async () => {
    await renderChecklist();
    await openPlan("Plan");

    await doubleTapSurface({ x: 166, y: 316 });

    expect(queryPin("+")).toBeNull();
  });

  it("places no pin for another author's remark", async () => {
    await renderChecklist([{ ...CENTERED_REMARK, authorId: "staff-2" }]);
    await openRemark(1);
    await openPlan(/^Pin on plan/);

    await tapSurface({ x: 166, y: 316 });

    expect(queryPin("1")).toHaveStyle({ left: "50%", top: "50%" });
    expect(queryPin("+")).toBeNull();
  });
});

it("downloads a missing plan on Retry", async () => {
  const { api, device, staff } = createStaffTestBed();
  api.interceptors.set(`GET ${buildInspectionUnit().planUrl}`, () => ({
    status: 500,
  }));
  await renderSignedInApp(device, staff);
  await openInspection();
  await pressButton("Plan");
  await findButton("Retry");
  api.interceptors.clear();

  await pressButton("Retry");

  expect(
    await screen.findByRole("img", { name: "Floor plan" }),
  ).toBeOnTheScreen();
});
