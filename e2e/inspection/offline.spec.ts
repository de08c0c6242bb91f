import { reassignInspection } from "@novosel/api/admin/inspections/inspectionOperations";
import { DEMO_IDS } from "@novosel/dev-fixtures/demoIds";
import { TEST_LOGINS } from "@novosel/dev-fixtures/testLogins";
import { getItemState, markDefectFromOtherDevice } from "./serverState.ts";
import { expect, GLASS_ITEM, test, UNIT_NUMBERS } from "./test.ts";

const inspectionId = DEMO_IDS.inspections.notStarted;

test.beforeEach(async ({ app, inspector }) => {
  await app.signIn("inspector");
  await inspector.openInspection(UNIT_NUMBERS.notStarted);
  await app.setAirplaneMode(true);
});

test("keeps offline edits over a relaunch and syncs them on reconnect", async ({
  app,
  database,
  inspector,
}) => {
  await inspector.markItemOffline("ok", GLASS_ITEM);

  await app.launch();
  await inspector.openInspection(UNIT_NUMBERS.notStarted);
  await expect(inspector.getStateButton("ok", GLASS_ITEM)).toBeChecked();
  await expect(inspector.getButton("1 to upload")).toBeVisible();
  await app.setAirplaneMode(false);

  await expect(inspector.getButton("1 to upload")).toBeHidden();
  expect(await getItemState(database, inspectionId, "window-glass")).toBe("ok");
});

test("keeps unsynced work when the session expires and sends it after sign-in", async ({
  app,
  api,
  database,
  inspector,
}) => {
  await inspector.markItemOffline("ok", GLASS_ITEM);

  api.setFaults({ refusalStatus: 401 });
  await app.setAirplaneMode(false);
  await expect(
    inspector.getText("1 unsynced change is safe on this phone"),
  ).toBeVisible();
  api.setFaults({ refusalStatus: null });
  await inspector.submitSignIn("inspector");

  await expect
    .poll(() => getItemState(database, inspectionId, "window-glass"))
    .toBe("ok");
});

test("neither shows nor sends one user's unsynced work while a second user is signed in", async ({
  app,
  database,
  inspector,
}) => {
  await inspector.markItemOffline("ok", GLASS_ITEM);
  await inspector.goBack();
  await inspector.openAccountSheet("inspector");
  await inspector.getButton("Sign out").click();
  await inspector.getButton("Sign out anyway").click();
  await expect(inspector.getText("Staff sign-in")).toBeVisible();
  await app.setAirplaneMode(false);

  await app.signIn("colleague");

  await expect(inspector.getCard("222")).toContainText("Ready offline");
  await expect(inspector.getCard(UNIT_NUMBERS.notStarted)).toBeHidden();
  await inspector.getSyncQueueButton().click();
  await expect(inspector.getText("Everything is synced")).toBeVisible();
  expect(await getItemState(database, inspectionId, "window-glass")).toBe(
    "unchecked",
  );

  await inspector.goBack();
  await inspector.openAccountSheet("colleague");
  await inspector.getButton("Sign out").click();
  await inspector.getText("Staff sign-in").click();
  await inspector.submitSignIn("inspector");
  await expect
    .poll(() => getItemState(database, inspectionId, "window-glass"))
    .toBe("ok");
});

test("shows a remark that was rejected after reassignment in the sync queue, with its text", async ({
  app,
  database,
  editor,
  inspector,
}) => {
  await inspector.markItemOffline("defect", GLASS_ITEM);
  await editor.startRemark(GLASS_ITEM);
  await editor.describe("Chip in the lower left corner");
  await editor.save();

  await reassignInspection(database, inspectionId, TEST_LOGINS.colleague.email);
  await app.setAirplaneMode(false);
  await inspector.getButton("2 not sent").click();

  await expect(inspector.getText("Needs attention")).toBeVisible();
  await expect(
    inspector.getText("This unit was reassigned to another inspector."),
  ).toHaveCount(2);
  await expect(
    inspector.getText("Chip in the lower left corner"),
  ).toBeVisible();
});

test("tells the inspector on the item's row when an OK loses to a defect", async ({
  app,
  database,
  inspector,
}) => {
  await inspector.markItemOffline("ok", GLASS_ITEM);

  await markDefectFromOtherDevice(
    database,
    inspectionId,
    "window-glass",
    DEMO_IDS.staff.head,
  );
  await app.setAirplaneMode(false);

  await expect(inspector.getStateButton("defect", GLASS_ITEM)).toBeChecked();
  await expect(inspector.getItemRow("window-glass")).toContainText(
    "marked as a defect on another device",
  );
});
