import {
  fireEvent,
  fireEventAsync,
  screen,
} from "@testing-library/react-native";
import {
  createStaffTestBed,
  findInspectionCard,
  openInspection,
  renderStaffApp,
} from "../../testing/inspection/renderSignedInApp";
import { renderApp } from "../../testing/renderApp";
import { pressButton, selectOption } from "../../testing/userActions";
import { buildStaff } from "../../testing/workspace/builders";
import { createDeferred } from "../../testing/workspace/setUpWorkspace";
import { STAFF_PASSWORD } from "../../testing/workspace/fakeStaffApi";

async function openSignIn(staff = buildStaff()) {
  const testBed = createStaffTestBed({ staffMembers: [staff] });
  await renderApp(testBed.device);
  await pressButton("Staff sign-in");
  return testBed;
}

async function submitCredentials(password = STAFF_PASSWORD) {
  fireEvent.changeText(screen.getByLabelText("Work email"), buildStaff().email);
  fireEvent.changeText(screen.getByLabelText("Password"), password);
  await pressButton("Sign in");
}

it("takes an inspector to the assigned units", async () => {
  await openSignIn();

  await submitCredentials();

  expect(await findInspectionCard("Apartment 214")).toBeOnTheScreen();
});

it("takes a head to the team", async () => {
  await openSignIn(buildStaff({ role: "head" }));

  await submitCredentials();

  expect(await screen.findByRole("tab", { name: "Team" })).toBeSelected();
});

it("names each empty field and sends nothing", async () => {
  const { api } = await openSignIn();

  await pressButton("Sign in");

  expect(screen.getByText("Enter your work email.")).toBeOnTheScreen();
  expect(screen.getByText("Enter your password.")).toBeOnTheScreen();
  expect(api.listRequests("POST /auth/login")).toEqual([]);
});

it("reports a wrong password and keeps the email", async () => {
  await openSignIn();

  await submitCredentials("wrong");

  expect(await screen.findByText("Wrong email or password.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Work email")).toHaveDisplayValue(
    buildStaff().email,
  );
});

it("says that signing in needs a connection", async () => {
  const { http } = await openSignIn();
  http.isOffline = true;

  await submitCredentials();

  expect(
    await screen.findByText(/Signing in needs the internet/),
  ).toBeOnTheScreen();
});

it("asks the user to wait after too many attempts", async () => {
  const { http } = await openSignIn();
  http.setError("/auth/login", 429, "too_many_requests");

  await submitCredentials();

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
});

it("sends one request when the keyboard submits again during a sign-in", async () => {
  const { api } = await openSignIn();
  api.interceptors.set("POST /auth/login", () => createDeferred().promise);
  await submitCredentials();

  await fireEventAsync(screen.getByLabelText("Password"), "submitEditing");

  expect(screen.getByRole("button", { name: "Sign in" })).toBeBusy();
  expect(api.listRequests("POST /auth/login")).toHaveLength(1);
});

it("reveals the password on request", async () => {
  await openSignIn();

  await pressButton("Show password");

  expect(screen.getByLabelText("Password")).toHaveProp(
    "secureTextEntry",
    false,
  );
});

it("opens with the email and the count of kept changes when the session expires", async () => {
  const { api, staff } = await renderStaffApp();
  await openInspection();
  api.expireAccessTokens();
  api.isRefreshRefused = true;

  await selectOption("OK: Walls are even");

  expect(
    await screen.findByText(/session has expired.*1 unsynced change is safe/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Work email")).toHaveDisplayValue(staff.email);
});
