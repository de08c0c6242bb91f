import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { findInspectionCard } from "../../testing/inspection/renderSignedInApp";
import { buildStaffReward } from "../../testing/team/builders";
import {
  createHeadTestBed,
  renderHeadApp,
} from "../../testing/team/renderHeadApp";
import { pressButton } from "../../testing/userActions";
import { buildStaff } from "../../testing/workspace/builders";

const INSPECTIONS_PATH =
  "/team/inspections?staffId=staff-1&month=2031-03&limit=30&offset=0";

async function openEmployee(row = buildStaffReward()) {
  const testBed = createHeadTestBed([row]);
  const { api, http } = testBed;
  api.updateInspection("inspection-1", {
    status: "completed",
    completedAt: "2031-03-05T10:00:00Z",
  });
  http.setBody(INSPECTIONS_PATH, api.listSummaries(row.staff, true));
  await renderHeadApp(testBed);
  await pressButton(/^Anna Sokolova/);
  await findInspectionCard("Apartment 214");
  return testBed;
}

it("shows the reward as a calculation above the month's inspections", async () => {
  await openEmployee();

  expect(screen.getByText("3 × 1,000 + 12 × 100 = 4,200")).toBeOnTheScreen();
});

it("shows no calculation for a month without a rate", async () => {
  await openEmployee(buildStaffReward({ rate: null }));

  expect(screen.getByText("Rate not set")).toBeOnTheScreen();
  expect(screen.queryByText(/×/)).not.toBeOnTheScreen();
});

it("marks a deactivated employee", async () => {
  await openEmployee(
    buildStaffReward({ staff: buildStaff({ active: false }) }),
  );

  expect(screen.getByText("Deactivated")).toBeOnTheScreen();
});

it.each([
  ["Call, +7 495 000-10-03", "tel:+74950001003"],
  ["Email, inspector@example.test", "mailto:inspector@example.test"],
])("%s opens %s", async (buttonName, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await openEmployee();

  await pressButton(buttonName);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

it("opens offline with the dashboard's stored figures", async () => {
  const { http } = await renderHeadApp();
  http.isOffline = true;

  await pressButton(/^Anna Sokolova/);

  expect(await screen.findByText(/^Offline, data as of/)).toBeOnTheScreen();
  expect(screen.getByText("3 × 1,000 + 12 × 100 = 4,200")).toBeOnTheScreen();
});

it("says when the employee has left the team since the dashboard loaded", async () => {
  const { http } = await renderHeadApp();
  http.setBody("/team/rewards", [
    buildStaffReward({
      staff: buildStaff({ id: "staff-2", name: "Pavel Orlov" }),
    }),
  ]);

  await pressButton(/^Anna Sokolova/);

  expect(await screen.findByText("Not on the team")).toBeOnTheScreen();
});
