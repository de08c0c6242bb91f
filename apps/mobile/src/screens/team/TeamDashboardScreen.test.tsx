import { fireEventAsync, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import {
  renderSignedInApp,
  renderStaffApp,
} from "../../testing/inspection/renderSignedInApp";
import { relaunchApp } from "../../testing/renderApp";
import { buildStaffReward, HEAD } from "../../testing/team/builders";
import {
  createHeadTestBed,
  renderHeadApp,
} from "../../testing/team/renderHeadApp";
import { pressButton } from "../../testing/userActions";

const findRow = () => screen.findByRole("button", { name: /^Anna Sokolova/ });

it("shows the server's current month with its total, rate and rows", async () => {
  const headRow = buildStaffReward({
    staff: HEAD,
    completedCount: 2,
    remarkCount: 5,
  });

  await renderHeadApp(createHeadTestBed([buildStaffReward(), headRow]));

  expect(screen.getByText("March 2031")).toBeOnTheScreen();
  expect(screen.getByText("6,700 ₽")).toBeOnTheScreen();
  expect(
    screen.getByText("Rate: 1,000 ₽ per inspection + 100 ₽ per remark"),
  ).toBeOnTheScreen();
  expect(await findRow()).toHaveAccessibleName(
    "Anna Sokolova · Inspector · 12 remarks · 4,200 ₽ · 3 completed",
  );
});

it("does not go past the current month", async () => {
  await renderHeadApp();

  expect(screen.getByRole("button", { name: "Next month" })).toBeDisabled();
});

it("loads the previous month's figures", async () => {
  const { http } = await renderHeadApp();
  http.setBody("/team/rewards?month=2031-02", [
    buildStaffReward({ month: "2031-02", completedCount: 8 }),
  ]);

  await pressButton("Previous month");

  expect(
    await screen.findByRole("button", { name: /9,200 ₽/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText("February 2031")).toBeOnTheScreen();
});

it("shows no figures under a month that could not load", async () => {
  const { http } = await renderHeadApp();
  http.isOffline = true;

  await pressButton("Previous month");

  expect(
    await screen.findByText(/This month is not saved on the phone/),
  ).toBeOnTheScreen();
  expect(screen.queryByText("4,200 ₽")).not.toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Export report" })).toBeDisabled();
});

it("shows a month without a rate as not set, never as 0", async () => {
  await renderHeadApp(createHeadTestBed([buildStaffReward({ rate: null })]));

  expect(screen.getByText("Rate not set")).toBeOnTheScreen();
  expect(screen.queryByText(/₽/)).not.toBeOnTheScreen();
});

it("says when the month has no completed inspection", async () => {
  await renderHeadApp(
    createHeadTestBed([
      buildStaffReward({ completedCount: 0, remarkCount: 0 }),
    ]),
  );

  expect(
    screen.getByText("No inspections were completed in this month."),
  ).toBeOnTheScreen();
});

it("shows the stored figures with a banner after an offline launch", async () => {
  const { http, device } = await renderHeadApp();
  http.isOffline = true;

  await relaunchApp(device);

  expect(await screen.findByText(/^Offline, data as of/)).toBeOnTheScreen();
  expect(await findRow()).toHaveAccessibleName(/4,200 ₽/);
});

it("loads on Retry after a server error", async () => {
  const { http, device } = createHeadTestBed();
  http.setError("/team/rewards", 500, "internal_error");
  await renderSignedInApp(device, HEAD);
  await screen.findByText("Could not load");
  http.setBody("/team/rewards", [buildStaffReward()]);

  await pressButton("Retry");

  expect(await findRow()).toBeOnTheScreen();
});

it("refreshes the figures when the head returns to the tab", async () => {
  const { http } = await renderHeadApp();
  await fireEventAsync.press(screen.getByRole("tab", { name: "Inspections" }));
  http.setBody("/team/rewards", [buildStaffReward({ completedCount: 4 })]);

  await fireEventAsync.press(screen.getByRole("tab", { name: "Team" }));

  expect(
    await screen.findByRole("button", { name: /5,200 ₽/ }),
  ).toBeOnTheScreen();
});

it("is not in an inspector's navigation", async () => {
  await renderStaffApp();

  await screen.findByRole("button", { name: /^Apartment 214,.*Ready offline/ });
  expect(screen.queryByRole("tab", { name: "Team" })).not.toBeOnTheScreen();
});

describe("management contacts", () => {
  it.each([
    ["Call Payments office", "tel:+74950001002"],
    ["Email Payments office", "mailto:pay%2Bteam@example.test"],
  ])("%s opens %s", async (buttonName, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await renderHeadApp();

    await pressButton(buttonName);

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });

  it("shows the address when no mail app opens", async () => {
    jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("No handler"));
    await renderHeadApp();

    await pressButton("Email Payments office");

    expect(
      await screen.findByText(
        "No mail app opened. The address is pay+team@example.test.",
      ),
    ).toBeOnTheScreen();
  });
});
