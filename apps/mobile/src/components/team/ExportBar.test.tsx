import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildStaffReward } from "../../testing/team/builders";
import {
  createHeadTestBed,
  renderHeadApp,
} from "../../testing/team/renderHeadApp";
import { pressButton } from "../../testing/userActions";

async function waitForSharedFile({ sharing }) {
  await waitFor(() => expect(sharing.files).toHaveLength(1));
  return sharing.files[0];
}

it("exports the server's latest figures, not the ones on the screen", async () => {
  const { http, device } = await renderHeadApp();
  http.setBody("/team/rewards?month=2031-03", [
    buildStaffReward({ completedCount: 4 }),
  ]);

  await pressButton("Export report");

  expect(await waitForSharedFile(device)).toEqual({
    name: "Rewards 2031-03.csv",
    content: expect.stringContaining(
      "Anna Sokolova,inspector,4,12,5200,2031-03",
    ),
  });
});

it("exports the month on the screen after the server's month has changed", async () => {
  const { http, device } = await renderHeadApp();
  http.setBody("/team/rewards", [
    buildStaffReward({ month: "2031-04", completedCount: 1 }),
  ]);

  await pressButton("Export report");

  expect((await waitForSharedFile(device)).content).toContain(
    "3,12,4200,2031-03",
  );
});

it("separates cells with semicolons on a phone with a decimal comma", async () => {
  const { device } = await renderHeadApp(createHeadTestBed(), {
    languageCode: "ru",
  });

  await pressButton("Выгрузить отчёт");

  expect((await waitForSharedFile(device)).content).toContain(
    "staff;role;completed;remarks;reward;month",
  );
});

it("shows Nothing to export for a month without completed inspections", async () => {
  const { device } = await renderHeadApp(
    createHeadTestBed([
      buildStaffReward({ completedCount: 0, remarkCount: 0 }),
    ]),
  );

  await pressButton("Export report");

  expect(await screen.findByText("Nothing to export")).toBeOnTheScreen();
  expect(device.sharing.files).toEqual([]);
});

it("exports stored figures under a dated name once the warning is confirmed", async () => {
  const { http, device } = await renderHeadApp();
  http.isOffline = true;

  await pressButton("Export report");
  await pressButton("Export anyway");

  expect(await waitForSharedFile(device)).toEqual({
    name: expect.stringMatching(/^Rewards 2031-03 as of \d+ \w+ \d{4}\.csv$/),
    content: expect.stringContaining("3,12,4200,2031-03"),
  });
});

it("exports nothing when the warning is cancelled", async () => {
  const { http, device } = await renderHeadApp();
  http.isOffline = true;

  await pressButton("Export report");
  await pressButton("Cancel");

  expect(device.sharing.files).toEqual([]);
});

it("opens one share sheet on a double tap", async () => {
  const { device } = await renderHeadApp();
  const shareCsv = jest.spyOn(device.sharing, "shareCsv");
  const button = screen.getByRole("button", { name: "Export report" });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await waitForSharedFile(device);
  expect(shareCsv).toHaveBeenCalledTimes(1);
});

it("says when the file could not be shared", async () => {
  const { device } = await renderHeadApp();
  device.sharing.waitForDismissal = () =>
    Promise.reject(new Error("No space left on device"));

  await pressButton("Export report");

  expect(
    await screen.findByText(/^Could not export the report/),
  ).toBeOnTheScreen();
});
