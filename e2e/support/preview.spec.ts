import { TEST_LOGINS } from "@novosel/dev-fixtures/testLogins";
import { expect, test } from "./test.ts";

test("shows the app alone on a wide touch screen", async ({ page, app }) => {
  await page.setViewportSize({ width: 820, height: 1180 });

  await app.launch();

  await expect(page.getByText("Brickworks Quarter")).toBeVisible();
  await expect(page.getByText(TEST_LOGINS.inspector.email)).toBeHidden();
});

test.describe("in a desktop window", () => {
  test.use({
    viewport: { width: 1280, height: 960 },
    hasTouch: false,
    isMobile: false,
  });

  test("shows the test logins outside the app's frame", async ({
    page,
    app,
  }) => {
    await app.launch();

    const frame = page.frameLocator("iframe");
    await expect(frame.getByText("Brickworks Quarter")).toBeVisible();
    await expect(frame.getByText(TEST_LOGINS.inspector.email)).toBeHidden();
    await expect(page.getByText(TEST_LOGINS.inspector.email)).toBeVisible();
  });

  test("keeps airplane mode across a relaunch", async ({ page, app }) => {
    await app.launch();
    const frame = page.frameLocator("iframe");
    await frame.getByText("Brickworks Quarter").waitFor();

    await page.getByLabel("Airplane mode").check();
    await expect(page.getByLabel("API unreachable")).toBeChecked();
    await page.getByRole("button", { name: "Relaunch" }).click();

    await expect(frame.getByText(/Offline, data as of/)).toBeVisible();
  });
});
