import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import {
  ALL_ITEMS_OK,
  buildCompletedInspection,
  buildStartedInspection,
} from "../../testing/inspection/checklistFixtures";
import {
  createStaffTestBed,
  findInspectionCard,
  openChecklist,
  openInspection,
  renderSignedInApp,
  renderStaffApp,
} from "../../testing/inspection/renderSignedInApp";
import { relaunchApp } from "../../testing/renderApp";
import { spyOnListScrolling } from "../../testing/spyOnListScrolling";
import { pressButton, selectOption } from "../../testing/userActions";
import {
  buildInspectionDetail,
  buildInspectionUnit,
  buildStaff,
} from "../../testing/workspace/builders";
import { buildErrorResponse } from "../../testing/workspace/fakeStaffApi";

function getItemRow(itemId: string) {
  return screen.getByTestId(`checklist-item-${itemId}`);
}

it("opens with finished sections collapsed", async () => {
  await openChecklist(buildStartedInspection({ walls: "ok", ceiling: "ok" }));

  expect(
    screen.getByRole("button", { name: /^Walls and ceilings/ }),
  ).toBeCollapsed();
  expect(screen.queryByText("Walls are even")).toBeNull();
  expect(screen.getByText("Windows close tightly")).toBeOnTheScreen();
});

it("opens a finished section expanded when it holds a rejected change", async () => {
  const { api, device } = await openChecklist(
    buildStartedInspection({ walls: "ok" }),
  );
  api.operationResult = { status: "rejected", code: "invalid_operation" };
  await selectOption("OK: Ceiling is dry");
  await screen.findByText("1 not sent");

  await relaunchApp(device);
  await openInspection();

  expect(getItemRow("ceiling")).toHaveTextContent(
    /could not accept this change/,
  );
});

it("highlights each cause of a blocked completion, and no other item", async () => {
  await openChecklist(
    buildStartedInspection({ walls: "defect", ceiling: "ok" }),
  );

  await pressButton("Complete");

  expect(
    screen.getByText(
      "Cannot complete yet: 1 item is not checked, 1 defect has no remark",
    ),
  ).toBeOnTheScreen();
  expect(getItemRow("walls")).toHaveTextContent(/Needs a remark/);
  expect(getItemRow("windows")).toHaveTextContent(/Not checked/);
  expect(getItemRow("ceiling")).not.toHaveTextContent(
    /Not checked|Needs a remark/,
  );
});

it("expands a collapsed section that holds the cause", async () => {
  await openChecklist(buildStartedInspection({ walls: "ok", ceiling: "ok" }));
  await pressButton(/^Windows and doors/);

  await pressButton("Complete");

  expect(getItemRow("windows")).toHaveTextContent(/Not checked/);
});

it("scrolls to the cause's row after a section above it was expanded", async () => {
  await openChecklist(buildStartedInspection({ walls: "ok", ceiling: "ok" }));
  await pressButton(/2 of 2 checked/);
  const getScrolledRow = spyOnListScrolling();

  await pressButton("Complete");

  expect(getScrolledRow()).toMatchObject({ itemId: "windows" });
});

it("removes the highlight once its cause is resolved", async () => {
  await openChecklist(
    buildStartedInspection({ ...ALL_ITEMS_OK, windows: "unchecked" }),
  );
  await pressButton("Complete");

  await selectOption("OK: Windows close tightly");

  expect(screen.queryByText(/Not checked|Cannot complete yet/)).toBeNull();
});

it("opens the plan", async () => {
  await openChecklist();

  await pressButton("Plan");

  expect(await screen.findByText("Floor plan")).toBeOnTheScreen();
});

it("has no Plan button for a unit without a plan", async () => {
  await openChecklist(
    buildInspectionDetail({ unit: buildInspectionUnit({ planUrl: null }) }),
  );

  expect(screen.queryByRole("button", { name: "Plan" })).toBeNull();
});

it("shares the report of an open inspection", async () => {
  const { device } = await openChecklist();

  await pressButton("Share report");

  await waitFor(() => expect(device.sharing.files).toHaveLength(1));
});

it("shows a completed inspection read-only, with its responsible person", async () => {
  await renderStaffApp({ inspections: [buildCompletedInspection()] });
  await fireEventAsync.press(
    await screen.findByRole("tab", { name: /^History/ }),
  );

  await openInspection();

  expect(
    screen.getByText("Completed 11 Jan 2027 Responsible: Mikhail Gromov"),
  ).toBeOnTheScreen();
  expect(getItemRow("walls")).toHaveTextContent(/OK/);
  expect(screen.queryByRole("radio")).toBeNull();
  expect(screen.queryByRole("button", { name: "Complete" })).toBeNull();
});

it("becomes read-only when the unit is reassigned", async () => {
  const { api } = await openChecklist();
  api.updateInspection("inspection-1", { inspectorId: "staff-2" });

  await selectOption("OK: Walls are even");

  expect(
    await screen.findByText(/no longer assigned to you/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).toBeNull();
});

it("shows the age of a team member's inspection that cannot be refreshed", async () => {
  const head = buildStaff({ id: "head-1", role: "head" });
  const { api, http, device } = createStaffTestBed({ staffMembers: [head] });
  // The head's own list is the shortest way to the inspection.
  http.setBody("/me/inspections", api.listSummaries(buildStaff(), false));
  await renderSignedInApp(device, head);
  await fireEventAsync.press(
    await screen.findByRole("tab", { name: "Inspections" }),
  );
  await screen.findByText("Ready offline");
  http.isOffline = true;

  await openInspection();

  expect(await screen.findByText(/^Offline, data as of/)).toBeOnTheScreen();
  expect(screen.getByText("Inspector: Anna Sokolova")).toBeOnTheScreen();
});

it("loads an inspection that is not on the phone on Retry", async () => {
  const { api, http, device, staff } = createStaffTestBed();
  api.interceptors.set("GET /inspections/inspection-1", () =>
    buildErrorResponse(500, "internal_error"),
  );
  await renderSignedInApp(device, staff);
  await screen.findByText("Download");
  http.isOffline = true;
  await fireEventAsync.press(await findInspectionCard("Apartment 214"));
  await screen.findByText(/not on the phone yet/);
  http.isOffline = false;
  api.interceptors.clear();

  await pressButton("Retry");

  expect(await screen.findByText("Walls are even")).toBeOnTheScreen();
});
