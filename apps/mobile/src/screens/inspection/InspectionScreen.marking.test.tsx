import { act, screen, waitFor } from "@testing-library/react-native";
import { ItemStateControl } from "../../components/inspection/checklist/ItemStateControl";
import { buildStartedInspection } from "../../testing/inspection/checklistFixtures";
import { openChecklist } from "../../testing/inspection/renderSignedInApp";
import { pressButton, selectOption } from "../../testing/userActions";
import { buildRemark } from "../../testing/workspace/builders";
import { createDeferred } from "../../testing/workspace/setUpWorkspace";

// The real component, wrapped to count the renders of each row.
jest.mock("../../components/inspection/checklist/ItemStateControl", () => ({
  ItemStateControl: jest.fn(
    jest.requireActual("../../components/inspection/checklist/ItemStateControl")
      .ItemStateControl,
  ),
}));

const WALLS_OK = /^OK: Walls are even/;
const WALLS_DEFECT = /^Defect: Walls are even/;
const CEILING_OK = /^OK: Ceiling is dry/;
const MARK_REST = "Mark the rest OK: Walls and ceilings";

function buildInspectionWithRemarks() {
  const remarks = [
    buildRemark(),
    buildRemark({ id: "remark-2", sequenceNumber: 2, text: "Damp stain" }),
  ];
  return buildStartedInspection({ walls: "defect" }, { remarks });
}

function getOption(name: RegExp) {
  return screen.getByRole("radio", { name });
}

it("marks an item OK and counts it", async () => {
  await openChecklist();

  await selectOption(WALLS_OK);

  expect(getOption(WALLS_OK)).toBeChecked();
  expect(screen.getByText("1 of 3 checked")).toBeOnTheScreen();
});

it("shows a tap before the phone has stored it", async () => {
  const { device } = await openChecklist();
  const write = createDeferred();
  jest.spyOn(device.storage, "setItem").mockReturnValueOnce(write.promise);

  await selectOption(WALLS_OK);

  expect(getOption(WALLS_OK)).toBeChecked();
  expect(screen.getByText("0 of 3 checked")).toBeOnTheScreen();
  await act(async () => write.resolve());
});

it("re-renders no other item's row when an item is marked and synced", async () => {
  const { api } = await openChecklist();
  jest.mocked(ItemStateControl).mockClear();

  await selectOption(WALLS_OK);
  await waitFor(() =>
    expect(api.getInspection("inspection-1").itemResults).toHaveLength(1),
  );
  await screen.findByRole("radio", { name: "OK: Walls are even" });

  const renderedItemIds = jest
    .mocked(ItemStateControl)
    .mock.calls.map(([{ item }]) => item.id);
  expect(new Set(renderedItemIds)).toEqual(new Set(["walls"]));
});

it("opens the remark editor from an item marked as a defect", async () => {
  await openChecklist();
  await selectOption(WALLS_DEFECT);

  await pressButton("Add remark: Walls are even");

  expect(await screen.findByText("New remark")).toBeOnTheScreen();
});

it("shows an offline mark as waiting on its row and in the badge", async () => {
  const { http } = await openChecklist();
  http.isOffline = true;

  await selectOption(WALLS_OK);

  expect(getOption(WALLS_OK)).toHaveAccessibleName(/Waiting to sync/);
  expect(screen.getByRole("button", { name: "1 to upload" })).toBeOnTheScreen();
});

it("reports a mark that the phone cannot store and leaves the item unchecked", async () => {
  const { device } = await openChecklist();
  device.storage.maxTotalBytes = 0;

  await selectOption(WALLS_OK);

  expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
  expect(getOption(WALLS_OK)).not.toBeChecked();
});

it("explains on the row that an OK lost to a defect", async () => {
  const { api } = await openChecklist();
  api.updateInspection("inspection-1", {
    itemResults: [{ itemId: "walls", state: "defect" }],
  });
  api.operationResult = { status: "superseded", code: "defect_conflict" };

  await selectOption(WALLS_OK);

  await waitFor(() =>
    expect(screen.getByTestId("checklist-item-walls")).toHaveTextContent(
      /marked as a defect on another device/,
    ),
  );
  expect(getOption(WALLS_DEFECT)).toBeChecked();
});

it("marks only the section's unchecked items with Mark the rest OK", async () => {
  await openChecklist(buildStartedInspection({ walls: "defect" }));

  await pressButton(MARK_REST);

  expect(getOption(CEILING_OK)).toBeChecked();
  expect(getOption(WALLS_DEFECT)).toBeChecked();
  expect(getOption(/^OK: Windows close tightly/)).not.toBeChecked();
});

it("undoes Mark the rest OK, except for an item that changed since", async () => {
  await openChecklist();
  await pressButton(MARK_REST);
  await selectOption(WALLS_DEFECT);

  await pressButton("Undo");

  expect(getOption(CEILING_OK)).not.toBeChecked();
  expect(getOption(WALLS_DEFECT)).toBeChecked();
});

it("collapses an item's remarks under their count", async () => {
  await openChecklist(buildInspectionWithRemarks());
  expect(screen.getByText("Damp stain")).toBeOnTheScreen();

  await pressButton("2 remarks: Walls are even");

  expect(screen.queryByText("Damp stain")).toBeNull();
});

it("keeps the defect when OK on an item with remarks is not confirmed", async () => {
  await openChecklist(buildInspectionWithRemarks());
  await selectOption(WALLS_OK);

  await pressButton("Cancel");

  expect(getOption(WALLS_DEFECT)).toBeChecked();
});

it("keeps the remarks when OK on their item is confirmed", async () => {
  await openChecklist(buildInspectionWithRemarks());
  await selectOption(WALLS_OK);

  await pressButton("Mark OK");

  expect(getOption(WALLS_OK)).toBeChecked();
  expect(screen.getByText("Damp stain")).toBeOnTheScreen();
});
