import { fireEventAsync, screen } from "@testing-library/react-native";
import {
  buildCompletedInspection,
  buildStartedInspection,
  identifyUnit,
} from "../../testing/inspection/checklistFixtures";
import {
  createStaffTestBed,
  findInspectionCard,
  openInspection,
  renderSignedInApp,
  renderStaffApp,
} from "../../testing/inspection/renderSignedInApp";
import { relaunchApp } from "../../testing/renderApp";
import { pressButton, selectOption } from "../../testing/userActions";
import { buildInspectionDetail } from "../../testing/workspace/builders";
import { buildErrorResponse } from "../../testing/workspace/fakeStaffApi";

async function openHistory() {
  await fireEventAsync.press(
    await screen.findByRole("tab", { name: /^History/ }),
  );
}

async function renderHomeWithFailingDownload() {
  const { api, device, staff } = createStaffTestBed();
  api.interceptors.set("GET /inspections/inspection-1", () =>
    buildErrorResponse(500, "internal_error"),
  );
  await renderSignedInApp(device, staff);
  await screen.findByText("Download");
  return { api };
}

function getHistoryPath(offset: number) {
  return `/me/inspections?status=completed&limit=30&offset=${offset}`;
}

/** Apartments 1 to 30 fill the first page, and apartment 31 is on the second. */
async function openHistoryOfTwoPages() {
  const inspections = Array.from({ length: 31 }, (_, index) =>
    buildCompletedInspection(identifyUnit(index + 1)),
  );
  const { api, http, staff } = await renderStaffApp({ inspections });
  const summaries = api.listSummaries(staff, true);
  http.setBody(getHistoryPath(0), summaries.slice(0, 30));
  http.setBody(getHistoryPath(30), summaries.slice(30));
  await openHistory();
  await findInspectionCard("Apartment 1");
  return http;
}

function scrollToEnd() {
  return fireEventAsync.scroll(screen.getByTestId("inspection-list"), {
    nativeEvent: {
      contentOffset: { x: 0, y: 4000 },
      contentSize: { width: 390, height: 4844 },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
}

it("shows the statistics, with the average rounded to one decimal", async () => {
  const { http, device, staff } = createStaffTestBed();
  http.setBody("/me/stats", {
    completedThisMonthCount: 7,
    completedCount: 41,
    openCount: 1,
    averageRemarkCount: 3.4285,
  });

  await renderSignedInApp(device, staff);

  expect(await screen.findByText("3.4")).toBeOnTheScreen();
  expect(screen.getByText("7")).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name: "History 41" })).toBeOnTheScreen();
});

it("shows a unit's progress and that it is ready offline", async () => {
  await renderStaffApp({
    inspections: [buildStartedInspection({ walls: "ok" })],
  });

  expect(await screen.findByText("Ready offline")).toBeOnTheScreen();
  expect(await findInspectionCard("Apartment 214")).toHaveTextContent(
    /In progress.*1 of 3 checked/,
  );
});

it("lists units in progress before those not started", async () => {
  await renderStaffApp({
    inspections: [
      buildInspectionDetail(identifyUnit(37)),
      buildStartedInspection({ walls: "ok" }),
    ],
  });

  const [firstTitle] = await screen.findAllByText(/^Apartment/);

  expect(firstTitle).toHaveTextContent("Apartment 214");
});

it.each([
  {
    filter: "In progress 1",
    shownTitle: "Apartment 214",
    hiddenTitle: "Apartment 37",
  },
  {
    filter: "Not started 1",
    shownTitle: "Apartment 37",
    hiddenTitle: "Apartment 214",
  },
])(
  "lists only $shownTitle under the filter $filter",
  async ({ filter, shownTitle, hiddenTitle }) => {
    await renderStaffApp({
      inspections: [
        buildStartedInspection({ walls: "ok" }),
        buildInspectionDetail(identifyUnit(37)),
      ],
    });

    await selectOption(filter);

    expect(screen.getByText(shownTitle)).toBeOnTheScreen();
    expect(screen.queryByText(hiddenTitle)).toBeNull();
  },
);

it("downloads an inspection that is not ready offline on request", async () => {
  const { api } = await renderHomeWithFailingDownload();
  api.interceptors.clear();

  await pressButton("Download Apartment 214");

  expect(await screen.findByText("Ready offline")).toBeOnTheScreen();
});

it("reports a requested download that fails", async () => {
  await renderHomeWithFailingDownload();

  await pressButton("Download Apartment 214");

  expect(await screen.findByText(/^Could not download/)).toBeOnTheScreen();
});

it("says when nothing is assigned", async () => {
  await renderStaffApp({ inspections: [] });

  expect(await screen.findByText("Nothing assigned")).toBeOnTheScreen();
});

it("shows the stored units under the offline banner after an offline launch", async () => {
  const { http, device } = await renderStaffApp();
  await screen.findByText("Ready offline");
  http.isOffline = true;

  await relaunchApp(device);

  expect(await screen.findByText(/^Offline, data as of/)).toBeOnTheScreen();
  expect(screen.getByText("Apartment 214")).toBeOnTheScreen();
});

it("loads the units on Retry after a server error", async () => {
  const { api, device, staff } = createStaffTestBed();
  api.interceptors.set("GET /me/inspections", () =>
    buildErrorResponse(500, "internal_error"),
  );
  await renderSignedInApp(device, staff);
  await screen.findByText("Could not load");
  api.interceptors.clear();

  await pressButton("Retry");

  expect(await findInspectionCard("Apartment 214")).toBeOnTheScreen();
});

it("shows a unit's new progress on return from its checklist", async () => {
  await renderStaffApp();
  await openInspection();
  await selectOption("OK: Walls are even");

  await pressButton("Back");

  expect(await findInspectionCard("Apartment 214")).toHaveTextContent(
    /1 of 3 checked/,
  );
});

it("counts unsent changes on the sync queue button", async () => {
  const { http } = await renderStaffApp();
  await openInspection();
  http.isOffline = true;
  await selectOption("OK: Walls are even");

  await pressButton("Back");

  expect(
    await screen.findByRole("button", {
      name: "Sync queue: 1 change not sent",
    }),
  ).toBeOnTheScreen();
});

it("loads the next page of the history at the end of the list", async () => {
  await openHistoryOfTwoPages();

  await scrollToEnd();

  expect(await findInspectionCard("Apartment 31")).toBeOnTheScreen();
});

it("says when the next page of the history fails to load", async () => {
  const http = await openHistoryOfTwoPages();
  http.isOffline = true;

  await scrollToEnd();

  expect(
    await screen.findByText("Could not load more inspections."),
  ).toBeOnTheScreen();
});
