import { buildRemarkPhotoKey } from "@novosel/api/infra/media/storageKeys";
import { type Database, remarkPhotos, remarks } from "@novosel/database";
import { insertRemark, insertRemarkPhoto } from "@novosel/database/testing";
import type { FakeApi } from "@novosel/dev-api/startFakeApi";
import { DEMO_IDS } from "@novosel/dev-fixtures/demoIds";
import {
  MAX_PHOTOS_PER_REMARK,
  MAX_REMARK_LENGTH,
  SEVERITIES,
} from "@novosel/domain";
import { eq } from "drizzle-orm";
import assert from "node:assert";
import { randomUUID } from "node:crypto";
import path from "node:path";
import type { TeamDriver } from "./teamDriver.ts";
import { expect, test } from "./test.ts";

const REMARK_COUNT = 60;
const LONG_TEXT =
  "Трещина в штукатурке <5 мм> над розеткой, «от угла» до пола & дальше. "
    .repeat(20)
    .slice(0, MAX_REMARK_LENGTH);

test.skip(
  ({ viewport }) => (viewport?.width ?? 0) > 600,
  "The report does not depend on the screen size",
);

async function printReport(team: TeamDriver, name: string) {
  const reportPage = await team.openReport();
  const outputDirectory = path.join(
    import.meta.dirname,
    "../../screenshots",
    test.info().project.name,
  );
  await reportPage.pdf({
    path: path.join(outputDirectory, `${name}.pdf`),
    preferCSSPageSize: true,
  });
}

/** Adds remarks that reuse the demo photos. The first has the longest text and the most photos. */
async function fillWithRemarks(database: Database, { mediaStorage }: FakeApi) {
  const inspection = {
    id: DEMO_IDS.inspections.completed,
    inspectorId: DEMO_IDS.staff.inspector,
  };
  const isInInspection = eq(remarks.inspectionId, inspection.id);
  const samples = await database
    .select({
      itemId: remarks.itemId,
      text: remarks.text,
      remoteKey: remarkPhotos.remoteKey,
    })
    .from(remarks)
    .innerJoin(remarkPhotos, eq(remarkPhotos.remarkId, remarks.id))
    .where(isInInspection);
  const addedCount =
    REMARK_COUNT - (await database.$count(remarks, isInInspection));

  for (let index = 0; index < addedCount; index++) {
    const sample = samples[index % samples.length];
    assert(sample?.remoteKey, "Expected a demo remark with a received photo");
    const remark = await insertRemark(database, inspection, {
      itemId: sample.itemId,
      text: index === 0 ? LONG_TEXT : sample.text,
      severity: SEVERITIES[index % SEVERITIES.length],
      planX: (index % 7) / 6,
      planY: Math.floor(index / 7) / 7,
    });
    const photo = await mediaStorage.read(
      buildRemarkPhotoKey(sample.remoteKey),
    );
    assert(photo, `Expected a file for remoteKey "${sample.remoteKey}"`);
    const photoCount = index === 0 ? MAX_PHOTOS_PER_REMARK : index % 4;
    for (let photoIndex = 0; photoIndex < photoCount; photoIndex++) {
      const remoteKey = randomUUID();
      await mediaStorage.write(buildRemarkPhotoKey(remoteKey), photo);
      await insertRemarkPhoto(database, remark, { remoteKey });
    }
  }
}

test("report without remarks", async ({ app, editor, team }) => {
  await app.signIn("inspector");
  await editor.openInspection("37");
  await printReport(team, "report-0-remarks");
});

test("draft report made offline", async ({ app, editor, team, t }) => {
  await app.signIn("inspector");
  await expect(team.getButton("214")).toHaveAccessibleName(
    new RegExp(t("inspection.card.ready")),
  );
  await editor.openInspection("214");
  await app.setAirplaneMode(true);
  await printReport(team, "report-draft-offline");
});

test("report with 60 remarks", async ({
  page,
  app,
  api,
  database,
  editor,
  team,
  t,
}) => {
  await fillWithRemarks(database, api);
  await app.signIn("inspector");
  await page.getByRole("tab", { name: t("inspection.home.history") }).click();
  await editor.openInspection("208");
  await printReport(team, "report-60-remarks");
});
