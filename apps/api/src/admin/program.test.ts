import { createTestDatabase } from "@novosel/database/testing";
import { expect, it, onTestFinished } from "vitest";
import { buildPriceList } from "./testing/inventory.ts";
import { setUpTestAdmin } from "./testing/testAdmin.ts";

const admin = setUpTestAdmin();

it("prints help without any settings", async () => {
  const result = await admin.run(["--help"], {
    environment: { DATABASE_URL: undefined },
  });

  expect(result).toMatchObject({
    exitCode: 0,
    output: expect.stringContaining("import-units"),
  });
});

it("names a missing setting", async () => {
  const result = await admin.run(["migrate"], {
    environment: { DATABASE_URL: undefined },
  });

  expect(result).toMatchObject({
    exitCode: 1,
    errorOutput: expect.stringContaining("Missing DATABASE_URL"),
  });
});

it("names an unreachable database without its password", async () => {
  const url = new URL(admin.databaseUrl);
  url.pathname += "_missing";
  url.password = "top-secret";

  const { errorOutput } = await admin.run(["migrate"], {
    environment: { DATABASE_URL: url.href },
  });

  expect(errorOutput).toMatch(/^Error: Cannot migrate .*_missing.*\n$/);
  expect(errorOutput).not.toContain("top-secret");
});

it("asks for a migration when the schema is missing", async () => {
  const { url, drop } = await createTestDatabase({ isMigrated: false });
  onTestFinished(drop);

  const { errorOutput } = await admin.run(["list-units"], {
    environment: { DATABASE_URL: url },
  });

  expect(errorOutput).toContain("npm run admin -- migrate");
});

it("refuses an unknown encoding", async () => {
  const result = await admin.run([
    "import-units",
    "units.csv",
    "--encoding",
    "ansi",
  ]);

  expect(result).toMatchObject({
    exitCode: 1,
    errorOutput: expect.stringContaining("windows-1251"),
  });
});

it("prints each problem with its line, column and value", async () => {
  const filePath = await admin.writeFile(
    "units.csv",
    buildPriceList({ status: "ask" }).join("\n"),
  );

  const { errorOutput } = await admin.run(["import-units", filePath]);

  expect(errorOutput).toContain('Invalid line 2, column "status", value "ask"');
});
