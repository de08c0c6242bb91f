import { screen } from "@testing-library/react-native";
import {
  findInspectionCard,
  openInspection,
  renderStaffApp,
} from "../../testing/inspection/renderSignedInApp";
import { pressButton, selectOption } from "../../testing/userActions";

const ACCOUNT_BUTTON = "Account: Anna Sokolova, AS";

async function requestSignOutWithUnsyncedWork() {
  const { http } = await renderStaffApp();
  await openInspection();
  http.isOffline = true;
  await selectOption("OK: Walls are even");
  await pressButton("Back");
  await pressButton(ACCOUNT_BUTTON);
  await pressButton("Sign out");
}

it("shows the user's name and role", async () => {
  await renderStaffApp();

  await pressButton(ACCOUNT_BUTTON);

  expect(screen.getByText("Anna Sokolova")).toBeOnTheScreen();
  expect(screen.getByText("Inspector")).toBeOnTheScreen();
});

it("switches the language", async () => {
  await renderStaffApp();
  await pressButton(ACCOUNT_BUTTON);

  await selectOption("Русский");

  expect(
    await screen.findByRole("button", { name: "Выйти" }),
  ).toBeOnTheScreen();
});

it("signs out without a question when everything is synced", async () => {
  await renderStaffApp();
  await pressButton(ACCOUNT_BUTTON);

  await pressButton("Sign out");

  expect(await screen.findByText("Staff sign-in")).toBeOnTheScreen();
});

it("warns about unsynced work before signing out", async () => {
  await requestSignOutWithUnsyncedWork();

  expect(
    await screen.findByText(/1 change has not reached the server/),
  ).toBeOnTheScreen();
});

it("stays signed in when the warning is declined", async () => {
  await requestSignOutWithUnsyncedWork();

  await pressButton("Stay signed in");

  expect(await findInspectionCard("Apartment 214")).toBeOnTheScreen();
});

it("signs out when the warning is accepted", async () => {
  await requestSignOutWithUnsyncedWork();

  await pressButton("Sign out anyway");

  expect(await screen.findByText("Staff sign-in")).toBeOnTheScreen();
});
