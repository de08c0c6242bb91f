import { fireEventAsync, screen } from "@testing-library/react-native";
import {
  findInspectionCard,
  openInspection,
} from "../../testing/inspection/renderSignedInApp";
import {
  createHeadTestBed,
  renderHeadApp,
} from "../../testing/team/renderHeadApp";
import { pressButton } from "../../testing/userActions";
import { buildStaff } from "../../testing/workspace/builders";

const buildPath = (filter: string) =>
  `/team/inspections?${filter}&limit=30&offset=0`;

async function openTeamInspections() {
  const testBed = createHeadTestBed();
  testBed.http.setBody(
    buildPath("status=open"),
    testBed.api.listSummaries(buildStaff(), false),
  );
  await renderHeadApp(testBed);
  await pressButton(/^Team inspections/);
  await findInspectionCard("Apartment 214");
  return testBed;
}

it("lists the team's open inspections with their inspectors", async () => {
  await openTeamInspections();

  expect(await findInspectionCard("Apartment 214")).toHaveAccessibleName(
    /Anna Sokolova/,
  );
});

it("opens a team member's inspection for editing", async () => {
  await openTeamInspections();

  await openInspection("Apartment 214");

  expect(
    screen.getByRole("radio", { name: "OK: Walls are even" }),
  ).toBeEnabled();
});

it("switches to the completed inspections", async () => {
  const { http } = await openTeamInspections();
  http.setBody(buildPath("status=completed"), []);

  await fireEventAsync.press(screen.getByRole("tab", { name: "Completed" }));

  expect(await screen.findByText("No completed inspections")).toBeOnTheScreen();
});

it("filters by employee", async () => {
  const { http } = await openTeamInspections();
  http.setBody(buildPath("staffId=head-1&status=open"), []);

  await pressButton("Employee · All employees");
  await fireEventAsync.press(
    await screen.findByRole("radio", { name: "Mikhail Gromov" }),
  );

  expect(await screen.findByText("No open inspections")).toBeOnTheScreen();
});

it("starts with the employee whose detail screen opened it", async () => {
  const { http, api } = await renderHeadApp();
  http.setBody(
    buildPath("staffId=staff-1&status=open"),
    api.listSummaries(buildStaff(), false),
  );
  await pressButton(/^Anna Sokolova/);

  await pressButton(/^Open inspections/);

  expect(await findInspectionCard("Apartment 214")).toBeOnTheScreen();
  expect(
    await screen.findByRole("button", { name: "Employee · Anna Sokolova" }),
  ).toBeOnTheScreen();
});
