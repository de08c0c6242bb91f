import { getBusinessMonth } from "@novosel/api/common/businessMonth";
import type { Session } from "@novosel/domain";
import { expect, test } from "./test.ts";

const getCurrentMonth = () => getBusinessMonth(new Date(), "Europe/Moscow");

test("shows 4,200 for 3 inspections with 12 remarks and exports that row", async ({
  app,
  team,
}) => {
  await app.signIn("head");
  await expect(team.getButton("Daria Belova")).toContainText("4,200 ₽");

  const { content } = await team.readSharedFile(team.getExportButton());

  const [header, ...rows] = content.split("\r\n");
  expect(header).toBe("\ufeffstaff,role,completed,remarks,reward,month");
  expect(rows).toContain(
    `Daria Belova,inspector,3,12,4200,${getCurrentMonth()}`,
  );
});

test("hides the dashboard from an inspector, whom the API also refuses", async ({
  page,
  app,
  api,
  request,
}) => {
  const signInResponse = page.waitForResponse(
    (response) =>
      response.url().endsWith("/auth/login") &&
      response.request().method() === "POST",
  );
  await app.signIn("inspector");
  const { accessToken }: Session = await (await signInResponse).json();

  const statuses = await Promise.all(
    ["rewards", "staff", "contacts", "inspections"].map(async (route) => {
      const headers = { Authorization: `Bearer ${accessToken}` };
      return (
        await request.get(`${api.url}/team/${route}`, { headers })
      ).status();
    }),
  );

  await expect(page.getByRole("tab", { name: "Inspections" })).toBeVisible();
  await expect(page.getByRole("tab", { name: "Team" })).toHaveCount(0);
  expect(statuses).toEqual([403, 403, 403, 403]);
});

test("lists the inspections behind an employee's reward", async ({
  page,
  app,
  team,
}) => {
  await app.signIn("head");

  await team.getButton("Daria Belova").click();

  await expect(page.getByText("3 × 1,000 + 12 × 100 = 4,200")).toBeVisible();
  await expect(
    page
      .getByTestId("inspection-list")
      .getByRole("button", { name: "Completed" }),
  ).toHaveCount(3);
});

test("shows the last figures with a banner after an offline launch", async ({
  catalog,
  page,
  app,
  team,
}) => {
  await app.signIn("head");
  await catalog.waitUntilCached("/team/rewards");
  await catalog.waitUntilCached("/team/contacts");

  await app.setAirplaneMode(true);
  await app.launch();

  await expect(page.getByText("Offline, data as of")).toBeVisible();
  await expect(team.getButton("Daria Belova")).toContainText("4,200 ₽");
  await expect(page.getByText("Payments office")).toBeVisible();
});

test("exports offline figures only after a warning, under a dated name", async ({
  page,
  app,
  team,
}) => {
  await app.signIn("head");
  await expect(team.getButton("Daria Belova")).toBeVisible();
  await app.setAirplaneMode(true);

  await team.getExportButton().click();
  await expect(
    page.getByText("These figures may be out of date"),
  ).toBeVisible();
  const file = await team.readSharedFile(team.getButton("Export anyway"));

  expect(file.name).toContain(`Rewards ${getCurrentMonth()} as of`);
  expect(file.content).toContain("Daria Belova,inspector,3,12,4200");
});
