import { writeFile } from "node:fs/promises";
import path from "node:path";
import { getBusinessMonth } from "@novosel/api/common/businessMonth";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import {
  createDeployment,
  readDocumentedCommands,
  readRepositoryFile,
} from "./testing/deployment.ts";
import {
  completeInspection,
  createGuestClient,
  signIn,
} from "./testing/staffClient.ts";

const PASSWORD = "a password from standard input";
const SETUP_TIMEOUT_MS = 400_000;

let deployment;

beforeAll(async () => {
  deployment = await createDeployment();
  await deployment.runCommand("npm run build");
  for (const command of await readDocumentedCommands(
    "docs/back-office.md",
    "First load",
  )) {
    await deployment.runCommand(
      command,
      command.includes("set-password") ? PASSWORD : "",
    );
  }
  await deployment.startServer();
}, SETUP_TIMEOUT_MS);

afterAll(() => deployment?.remove());

describe("a buyer", () => {
  async function getUnitList() {
    const guest = createGuestClient(deployment.url);
    const { data: complexes } = await guest.get("/complexes");
    const { id } = complexes.find(({ name }) => name === "Липовая роща");
    return (await guest.get(`/complexes/${id}/units`)).data;
  }

  it("sees the available units of the price list", async () => {
    const units = await getUnitList();

    expect(units.map(({ unitNumber }) => unitNumber).sort()).toEqual([
      "12",
      "45",
      "П-17",
    ]);
  });

  it("downloads a unit's plan", async () => {
    const { planUrl } = (await getUnitList()).find(({ rooms }) => rooms === 2);

    const response = await createGuestClient(deployment.url).get(planUrl);

    expect(response.headers["content-type"]).toBe("image/webp");
  });
});

describe("after the inspector completes the assigned inspection", () => {
  let inspector;
  let inspection;

  beforeAll(async () => {
    inspector = await signIn(deployment.url, "volkov@example.com", PASSWORD);
    const { data: assigned } = await inspector.http.get("/me/inspections");
    inspection = await completeInspection(inspector, assigned[0]);
  });

  /** Imports the example rate for month, with the compiled command. */
  async function importExampleRate(month) {
    const example = await readRepositoryFile("docs/examples/rates.csv");
    const filePath = path.join(deployment.directory, "rates.csv");
    await writeFile(filePath, example.replace("2027-01", month));
    await deployment.runCommand(
      `node apps/api/dist/cli.js import-rates "${filePath}"`,
    );
  }

  it("the inspection is in the inspector's history", async () => {
    const { data: history } = await inspector.http.get(
      "/me/inspections?status=completed",
    );

    expect(history).toMatchObject([
      { status: "completed", remarkCount: 1, unit: { unitNumber: "48" } },
    ]);
  });

  it("the head downloads the remark's photo", async () => {
    const head = await signIn(deployment.url, "lebedeva@example.com", PASSWORD);

    const response = await head.http.get(
      `/photos/${inspection.remarks[0].photos[0].remoteKey}`,
    );

    expect(response.headers["content-type"]).toBe("image/jpeg");
  });

  it("the head sees the reward for one inspection and one remark", async () => {
    const month = getBusinessMonth(
      new Date(inspection.completedAt),
      "Europe/Moscow",
    );
    await importExampleRate(month);
    const head = await signIn(deployment.url, "lebedeva@example.com", PASSWORD);

    const { data: rewards } = await head.http.get("/team/rewards", {
      params: { month },
    });

    expect(
      rewards.find(({ staff }) => staff.id === inspector.staffId).reward,
    ).toBe(1100);
  });
});
