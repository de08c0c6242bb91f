import { randomUUID } from "node:crypto";
import { refreshTokens } from "@novosel/database";
import { insertInspection, insertStaffMember } from "@novosel/database/testing";
import { verify } from "argon2";
import { beforeEach, describe, expect, it } from "vitest";
import { setUpTestAdmin } from "../testing/testAdmin.ts";
import { getStaffMember } from "./staffAccounts.ts";

const EMAIL = "igor@example.com";

const admin = setUpTestAdmin();
let staffId;

beforeEach(async () => {
  staffId = (await insertStaffMember(admin.database, { email: EMAIL })).id;
});

function insertRefreshToken(ownerId) {
  return admin.database.insert(refreshTokens).values({
    tokenHash: randomUUID(),
    sessionId: randomUUID(),
    staffId: ownerId,
    expiresAt: new Date(),
  });
}

it.each(["set-password", "deactivate-staff"])(
  "%s revokes only that staff member's refresh tokens",
  async (command) => {
    const colleague = await insertStaffMember(admin.database);
    await insertRefreshToken(staffId);
    await insertRefreshToken(colleague.id);

    await admin.run([command, EMAIL], { input: "long enough" });

    expect(await admin.database.select().from(refreshTokens)).toMatchObject([
      { staffId: colleague.id },
    ]);
  },
);

describe("set-password", () => {
  it("stores the hash of standard input without its line end", async () => {
    await admin.run(["set-password", "Igor@Example.com"], {
      input: " pass phrase \r\n",
    });

    const { passwordHash } = await getStaffMember(admin.database, EMAIL);
    expect(await verify(passwordHash, " pass phrase ")).toBe(true);
  });

  it.each([
    [EMAIL, "short", "8 to"],
    [EMAIL, "first line\nsecond line", "one line"],
    ["nobody@example.com", "long enough", "No staff member"],
  ])("refuses %s with %j", async (email, input, message) => {
    const result = await admin.run(["set-password", email], { input });

    expect(result).toMatchObject({
      exitCode: 1,
      errorOutput: expect.stringContaining(message),
    });
  });
});

describe("deactivate-staff", () => {
  it("deactivates the staff member", async () => {
    await admin.run(["deactivate-staff", EMAIL]);

    expect((await getStaffMember(admin.database, EMAIL)).active).toBe(false);
  });

  it("warns about open inspections", async () => {
    await insertInspection(admin.database, { inspectorId: staffId });

    const { errorOutput } = await admin.run(["deactivate-staff", EMAIL]);

    expect(errorOutput).toContain("reassign-inspection");
  });

  it("is undone by activate-staff", async () => {
    await admin.run(["deactivate-staff", EMAIL]);

    await admin.run(["activate-staff", EMAIL]);

    expect((await getStaffMember(admin.database, EMAIL)).active).toBe(true);
  });
});
