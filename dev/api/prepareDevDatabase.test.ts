import { complexes, teams } from "@novosel/database";
import { createTestDatabase, insertTeam } from "@novosel/database/testing";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { expect, it, onTestFinished } from "vitest";
import { MemoryMediaStorage } from "./memoryMediaStorage.ts";
import { prepareDevDatabase } from "./prepareDevDatabase.ts";

async function createDatabase(isMigrated: boolean) {
  const testDatabase = await createTestDatabase({ isMigrated });
  onTestFinished(testDatabase.drop);
  return testDatabase;
}

function prepareDatabase(databaseUrl: string) {
  return prepareDevDatabase(databaseUrl, new MemoryMediaStorage());
}

it("creates and seeds a database that does not exist", async () => {
  const { url, drop } = await createDatabase(false);
  await drop();

  expect(await prepareDatabase(url)).toEqual({ hasDemoData: true });
});

it("keeps changes to the demo data on the next start", async () => {
  const { url, database } = await createDatabase(false);
  await prepareDatabase(url);
  await database.update(complexes).set({ district: "Edited" });

  await prepareDatabase(url);

  const districts = await database
    .selectDistinct({ district: complexes.district })
    .from(complexes);
  expect(districts).toEqual([{ district: "Edited" }]);
});

it("does not seed a database that holds other data", async () => {
  const { url, database } = await createDatabase(true);
  await insertTeam(database);

  const result = await prepareDatabase(url);

  expect(result).toEqual({ hasDemoData: false });
  expect(await database.$count(teams)).toBe(1);
});

it("does not migrate another application's database", async () => {
  const { url, database } = await createDatabase(false);
  await database.execute("create table invoices (id integer)");

  await expect(prepareDatabase(url)).rejects.toThrow(
    "another application's tables",
  );

  const { rows } = await database.execute(
    "select to_regclass('complexes') as name",
  );
  expect(rows).toEqual([{ name: null }]);
});

it("names an unreachable server without its password", async () => {
  const server = createServer((socket) => socket.destroy()).listen(
    0,
    "127.0.0.1",
  );
  await once(server, "listening");
  onTestFinished(() => void server.close());
  const address = `127.0.0.1:${(server.address() as AddressInfo).port}/novosel`;

  await expect(
    prepareDatabase(`postgres://user:secret@${address}`),
  ).rejects.toThrow(
    `Cannot connect to PostgreSQL at postgres://user@${address}`,
  );
});
