import { act, screen, waitFor } from "@testing-library/react-native";
import {
  ALL_ITEMS_OK,
  buildStartedInspection,
} from "../../testing/inspection/checklistFixtures";
import { renderAppWithUnsentRemark } from "../../testing/inspection/renderAppWithUnsentRemark";
import {
  openInspection,
  renderStaffApp,
} from "../../testing/inspection/renderSignedInApp";
import { relaunchApp, reportNetworkState } from "../../testing/renderApp";
import { pressButton, selectOption } from "../../testing/userActions";
import { buildRemark } from "../../testing/workspace/builders";

const CONFIRM = "Confirm and complete";
const RESPONSIBLE = /^Mikhail Gromov/;

async function openCompletion() {
  await openInspection();
  await pressButton("Complete");
  await screen.findByText("Responsible person");
}

async function openCompletionOf(
  inspection = buildStartedInspection(ALL_ITEMS_OK),
) {
  const testBed = await renderStaffApp({ inspections: [inspection] });
  await openCompletion();
  return testBed;
}

async function openCompletionWithPendingPhoto() {
  const testBed = await renderAppWithUnsentRemark(
    buildStartedInspection(ALL_ITEMS_OK),
    1,
  );
  await openCompletion();
  await selectOption(RESPONSIBLE);
  return testBed;
}

async function confirmCompletion() {
  await selectOption(RESPONSIBLE);
  await pressButton(CONFIRM);
}

function getConfirmButton() {
  return screen.getByRole("button", { name: CONFIRM });
}

it("summarises the items and the remarks by severity", async () => {
  const remarks = [
    buildRemark(),
    buildRemark({ id: "remark-2", sequenceNumber: 2, severity: "critical" }),
  ];

  await openCompletionOf(
    buildStartedInspection({ ...ALL_ITEMS_OK, walls: "defect" }, { remarks }),
  );

  expect(screen.getByText("All 3 items are checked")).toBeOnTheScreen();
  expect(screen.getByText("1 critical")).toBeOnTheScreen();
  expect(screen.getByText("1 major")).toBeOnTheScreen();
});

it("cannot be confirmed without a responsible person", async () => {
  await openCompletionOf();

  expect(getConfirmButton()).toBeDisabled();
  expect(
    screen.getByText("Choose a responsible person to confirm"),
  ).toBeOnTheScreen();
});

it("takes no second confirmation while the first is being stored", async () => {
  const { device } = await openCompletionOf();
  await selectOption(RESPONSIBLE);
  const { setItem } = device.storage;
  let releaseWrites = () => {};
  const release = new Promise<void>((resolve) => (releaseWrites = resolve));
  device.storage.setItem = (key, value) =>
    release.then(() => setItem(key, value));

  await pressButton(CONFIRM);

  expect(getConfirmButton()).toBeDisabled();
  await act(async () => releaseWrites());
});

it("completes the inspection with the chosen responsible person", async () => {
  const { api } = await openCompletionOf();

  await confirmCompletion();

  expect(await screen.findByText("Inspection completed")).toBeOnTheScreen();
  expect(api.getInspection("inspection-1")).toMatchObject({
    status: "completed",
    responsibleId: "head-1",
  });
});

it("offers the report after completion", async () => {
  const { device } = await openCompletionOf();
  await confirmCompletion();
  await screen.findByText("Inspection completed");

  await pressButton("Share report");

  await waitFor(() => expect(device.sharing.files).toHaveLength(1));
});

it("moves the unit from the assigned list to the history", async () => {
  await openCompletionOf();
  await confirmCompletion();
  await screen.findByText("Inspection completed");

  await pressButton("Done");

  expect(
    await screen.findByRole("tab", { name: "History 1" }),
  ).toBeOnTheScreen();
  expect(screen.getByText("Nothing assigned")).toBeOnTheScreen();
});

it("shows an offline completion as waiting, with the checklist read-only", async () => {
  const { http } = await openCompletionOf();
  http.isOffline = true;
  await confirmCompletion();
  await screen.findByRole("heading", { name: "Waiting to sync" });

  await pressButton("Back");

  expect(
    await screen.findByText(/Completion is waiting to sync/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).toBeNull();
});

it("returns to the form with the reason when the server rejects the completion", async () => {
  const { api } = await openCompletionOf();
  api.operationResult = { status: "rejected", code: "invalid_responsible" };

  await confirmCompletion();

  expect(
    await screen.findByText(
      /not completed. The responsible person is no longer on the team/,
    ),
  ).toBeOnTheScreen();
  expect(getConfirmButton()).toBeOnTheScreen();
});

it("blocks on an item that another device has unchecked", async () => {
  const { api } = await openCompletionOf();
  await selectOption(RESPONSIBLE);
  api.updateInspection("inspection-1", {
    itemResults: [{ itemId: "walls", state: "ok" }],
  });

  await reportNetworkState(false);
  await reportNetworkState(true);

  expect(await screen.findByText("2 items are not checked")).toBeOnTheScreen();
  expect(getConfirmButton()).toBeDisabled();
});

it("is blocked while a photo is pending", async () => {
  await openCompletionWithPendingPhoto();

  expect(screen.getByText("Photos still uploading")).toBeOnTheScreen();
  expect(getConfirmButton()).toBeDisabled();
});

it("remembers the responsible person over a relaunch while photos upload", async () => {
  const { device } = await openCompletionWithPendingPhoto();

  await relaunchApp(device);
  await openCompletion();

  expect(screen.getByRole("radio", { name: RESPONSIBLE })).toBeChecked();
});

it("can be confirmed once Retry has sent the photo", async () => {
  const { http } = await openCompletionWithPendingPhoto();
  http.isOffline = false;

  await pressButton("Retry: Photo for remark 1");

  expect(await screen.findByText("All photos are uploaded")).toBeOnTheScreen();
  expect(getConfirmButton()).toBeEnabled();
});

it("can be confirmed once the photo is removed", async () => {
  await openCompletionWithPendingPhoto();

  await pressButton("Remove: Photo for remark 1");
  await pressButton("Remove");

  await waitFor(() => expect(getConfirmButton()).toBeEnabled());
});
