import { connectDatabase } from "@novosel/database";
import getPort from "get-port";
import { expect, it } from "vitest";
import { verifyDatabase } from "./verifyDatabase.ts";

it("names an unreachable server without its password", async () => {
  const address = `127.0.0.1:${await getPort()}/novosel`;
  const url = `postgres://novosel:hunter2@${address}`;

  await expect(verifyDatabase(connectDatabase(url), url)).rejects.toThrow(
    `Cannot use the database at postgres://novosel@${address}`,
  );
});
