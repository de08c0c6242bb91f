import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { Readable } from "node:stream";
import type { Database } from "@novosel/database";
import {
  createTestDatabase,
  type TestDatabase,
} from "@novosel/database/testing";
import { afterAll, beforeAll, beforeEach } from "vitest";
import { createTemporaryDirectory } from "../../infra/media/testing/temporaryDirectory.ts";
import { runProgram } from "../program.ts";

/** Children precede their parents. Deleting is several times faster than truncating. */
const TABLES = [
  "remark_photos",
  "remarks",
  "inspections",
  "checklist_templates",
  "units",
  "complexes",
  "refresh_tokens",
  "staff_members",
  "management_contacts",
  "reward_rates",
  "teams",
];

class TestAdmin {
  database!: Database;
  databaseUrl!: string;
  directory!: string;

  get mediaDirectory() {
    return path.join(this.directory, "media");
  }

  async run(args: string[], { input = "", environment = {} } = {}) {
    const result = { exitCode: 0, output: "", errorOutput: "" };
    result.exitCode = await runProgram(args, {
      environment: {
        DATABASE_URL: this.databaseUrl,
        MEDIA_DIRECTORY: this.mediaDirectory,
        ...environment,
      },
      terminal: {
        input: Readable.from([input]),
        writeOutput: (text) => (result.output += text),
        writeError: (text) => (result.errorOutput += text),
      },
    });
    return result;
  }

  /** name is relative to the directory of the imported files. */
  async writeFile(name: string, content: string | Buffer) {
    const filePath = path.join(this.directory, "input", name);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
    return filePath;
  }

  /** Runs an import command and returns its JSON report with the exit code. */
  async importFile(
    command: string,
    name: string,
    content: string | Buffer,
    ...options: string[]
  ) {
    const filePath = await this.writeFile(name, content);
    const { exitCode, output } = await this.run([
      command,
      filePath,
      "--json",
      ...options,
    ]);
    return { exitCode, ...JSON.parse(output) };
  }

  importCsv(command: string, lines: string[], ...options: string[]) {
    return this.importFile(command, "table.csv", lines.join("\n"), ...options);
  }
}

/** Gives each test of the file an empty database and directory, and runs commands in process. */
export function setUpTestAdmin(): TestAdmin {
  const admin = new TestAdmin();
  let testDatabase: TestDatabase;

  beforeAll(async () => {
    testDatabase = await createTestDatabase({ poolSize: 2 });
    admin.database = testDatabase.database;
    admin.databaseUrl = testDatabase.url;
  });
  beforeEach(async () => {
    admin.directory = await createTemporaryDirectory();
    await admin.database.execute(
      TABLES.map((table) => `delete from ${table};`).join(""),
    );
  });
  afterAll(() => testDatabase?.drop());
  return admin;
}
