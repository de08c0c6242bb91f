import { TEST_LOGINS } from "@novosel/dev-fixtures/testLogins";
import { expect, GLASS_ITEM, test, UNIT_NUMBERS } from "./test.ts";

const MAX_FAILED_SIGN_IN_COUNT = 10;

test("sign-in", async ({ app, api, request, inspector, t, captureScreen }) => {
  const submitButton = inspector.getButton(t("account.signIn.submit"));
  await app.launch();
  await inspector.getText(t("catalog.staffSignIn")).click();
  await expect(submitButton).toBeVisible();
  await captureScreen("sign-in");

  await submitButton.click();
  await expect(
    inspector.getText(t("account.signIn.emailRequired")),
  ).toBeVisible();
  await captureScreen("sign-in-empty-fields");

  await inspector.submitSignIn("inspector", "wrong-password");
  await expect(
    inspector.getText(t("errors.invalid_credentials")),
  ).toBeVisible();
  await captureScreen("sign-in-wrong-password");

  const data = {
    email: TEST_LOGINS.inspector.email,
    password: "wrong-password",
  };
  for (let attempt = 0; attempt < MAX_FAILED_SIGN_IN_COUNT; attempt++)
    await request.post(`${api.url}/auth/login`, { data });
  await submitButton.click();
  await expect(inspector.getText(t("errors.too_many_requests"))).toBeVisible();
  await captureScreen("sign-in-too-many-attempts");

  await app.setAirplaneMode(true);
  await submitButton.click();
  await expect(inspector.getText(t("account.signIn.offline"))).toBeVisible();
  await captureScreen("sign-in-offline");

  await app.setAirplaneMode(false);
  api.setFaults({ latencyMs: 60_000 });
  await submitButton.click();
  await expect(submitButton).toBeDisabled();
  await captureScreen("sign-in-submitting");
});

test("account sheet and expired session", async ({
  app,
  api,
  inspector,
  t,
  captureScreen,
}) => {
  await app.signIn("inspector");
  await inspector.openInspection(UNIT_NUMBERS.notStarted);
  await app.setAirplaneMode(true);
  await inspector.markItemOffline("ok", GLASS_ITEM);
  await inspector.goBack();

  await inspector.openAccountSheet("inspector");
  await expect(inspector.getButton(t("account.signOut"))).toBeVisible();
  await captureScreen("account");

  await inspector.getButton(t("account.signOut")).click();
  await expect(
    inspector.getButton(t("account.signOutWarning.confirm")),
  ).toBeVisible();
  await captureScreen("account-sign-out-with-unsynced-work");

  await inspector.getButton(t("account.signOutWarning.cancel")).click();
  api.setFaults({ refusalStatus: 401 });
  await app.setAirplaneMode(false);
  await expect(
    inspector.getText(t("account.signIn.keptWork", { count: 1 })),
  ).toBeVisible();
  await captureScreen("sign-in-session-expired");
});
