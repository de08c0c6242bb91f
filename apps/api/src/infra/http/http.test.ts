import { sql } from "drizzle-orm";
import { afterAll, describe, expect, it } from "vitest";
import { insertAccount, PASSWORD, signIn } from "../../testing/accounts.ts";
import {
  arrangeInspection,
  buildRemarkUpsert,
} from "../../testing/syncClient.ts";
import { startTestApi } from "../../testing/testApi.ts";
import { parseApiConfiguration } from "../configuration/settings.ts";

const logLines: string[] = [];
const api = await startTestApi({
  configuration: parseApiConfiguration({}),
  logStream: { write: (line) => logLines.push(line) },
});
afterAll(api.close);

function findLogEntries({ headers }: { headers: Record<string, unknown> }) {
  return logLines
    .map((line) => JSON.parse(line))
    .filter((entry) => entry.requestId === headers["x-request-id"]);
}

describe("headers", () => {
  it("mark a staff response as the API's and as not to be stored", async () => {
    const response = await api.get(
      await insertAccount(api.database),
      "/me/stats",
    );

    expect(response.headers).toMatchObject({
      "x-novosel-api": "1",
      "cache-control": "no-store",
    });
  });

  it("include the security headers, also on an error", async () => {
    const response = await api.get(null, "/me/stats");

    expect(response.headers).toMatchObject({
      "content-security-policy": expect.stringContaining("default-src 'none'"),
      "strict-transport-security": expect.stringContaining("max-age"),
      "x-content-type-options": "nosniff",
    });
  });

  it.each([
    ["keep a proxy's request id", "proxy-id-0001", /^proxy-id-0001$/],
    ["replace a malformed request id", '"; level=fatal', /^[\da-f-]{36}$/],
  ])("%s", async (_title, requestId, expected) => {
    const response = await api.request(null, {
      url: "/health/live",
      headers: { "x-request-id": requestId },
    });

    expect(response.headers["x-request-id"]).toMatch(expected);
  });
});

describe("the log", () => {
  it("has one JSON line per request, with the id of the response", async () => {
    const staff = await insertAccount(api.database);

    const response = await api.get(staff, "/team/staff");

    expect(findLogEntries(response)).toMatchObject([
      {
        level: "info",
        url: "/team/staff",
        statusCode: 403,
        errorCode: "forbidden",
        staffId: staff.id,
      },
    ]);
  });

  it("holds no password or token", async () => {
    const { accessToken, refreshToken } = (
      await signIn(api, await insertAccount(api.database))
    ).json();
    await api.request(null, {
      url: "/me/stats",
      headers: { authorization: `Bearer ${accessToken}` },
    });

    for (const secret of [PASSWORD, accessToken, refreshToken]) {
      expect(logLines.join()).not.toContain(secret);
    }
  });

  it("explains a failed query without the remark text in it", async () => {
    const { inspection, phone } = await arrangeInspection(api);
    await api.database.execute(
      sql`alter table remarks add constraint always_fails check (false)`,
    );

    const response = await phone.postSync([
      buildRemarkUpsert(inspection, { text: "Confidential" }),
    ]);

    expect(response.json().error.code).toBe("internal_error");
    expect(findLogEntries(response)[0].err.message).toContain("always_fails");
    expect(logLines.join() + response.body).not.toContain("Confidential");
  });
});

describe("the OpenAPI document", async () => {
  const { paths, components } = (await api.get(null, "/openapi.json")).json();

  it("takes limits from the DTOs", () => {
    expect(
      components.schemas.RemarkUpsertPayloadDto.properties.text,
    ).toMatchObject({ type: "string", maxLength: 1000 });
  });

  it("marks optional query parameters", () => {
    expect(paths["/team/rewards"].get.parameters).toMatchObject([
      { name: "month", in: "query", required: false },
    ]);
  });

  it("takes responses from the contract", () => {
    const { schema } =
      paths["/complexes"].get.responses[200].content["application/json"];

    expect(schema.items.required).toContain("availableUnitCount");
  });
});
