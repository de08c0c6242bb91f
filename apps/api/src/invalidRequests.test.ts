import { insertStaffMember } from "@novosel/database/testing";
import type { InjectOptions } from "fastify";
import { randomUUID } from "node:crypto";
import { afterAll, expect, it } from "vitest";
import { startTestApi } from "./testing/testApi.ts";

const api = await startTestApi();
afterAll(api.close);

const head = await insertStaffMember(api.database, { role: "head" });
const id = randomUUID();

async function expectRefusal(
  options: InjectOptions,
  messagePart: string,
  statusCode = 400,
) {
  const response = await api.request(head, options);

  expect(response.json()).toEqual({
    error: {
      code: "invalid_request",
      message: expect.stringContaining(messagePart),
    },
  });
  expect(response.statusCode).toBe(statusCode);
  expect(response.headers["x-novosel-api"]).toBe("1");
}

function buildPost(
  url: string,
  body: string,
  contentType = "application/json",
) {
  return {
    method: "POST",
    url,
    body,
    headers: { "content-type": contentType },
  } as const;
}

it.each([
  ["/units/42", "id"],
  ["/units/%00", "id"],
  ["/units/%E0%A4%A", "url"],
  ["/complexes/42/units", "id"],
  ["/inspections/42", "id"],
  ["/photos/..%2Fcatalog", "key"],
  ["/media/..%2Fremarks/full.webp", "mediaId"],
  ["/media/0123456789abcdef/huge.webp", "size"],
  [
    "/complexes/00000000-0000-0000-0000-000000000000/units?status=sold",
    "status",
  ],
  ["/templates/a%00b", "id"],
  ["/templates/apartment?version=99999999999", "version"],
  ["/templates/apartment?version=latest", "version"],
  ["/me/inspections?status=done", "status"],
  ["/me/inspections?limit=101", "limit"],
  ["/me/inspections?limit=1&limit=2", "limit"],
  ["/me/inspections?offset=-1", "offset"],
  ["/me/inspections?offset=1e30", "offset"],
  ["/team/inspections?staffId=anna", "staffId"],
  ["/team/inspections?month=2026-00", "month"],
])("refuses GET %s and names %s", (url, field) =>
  expectRefusal({ url }, field),
);

it.each([
  ["/auth/login", "password", { email: "a@example.test" }],
  ["/auth/login", "email", { email: "a\0@example.test", password: "x" }],
  ["/auth/login", "email", { email: "\ud800", password: "x" }],
  ["/auth/login", "email", { email: ["a@example.test"], password: "x" }],
  [
    "/auth/login",
    "password",
    { email: "a@example.test", password: "x".repeat(1025) },
  ],
  ["/auth/refresh", "refreshToken", { refreshToken: 1 }],
  ["/auth/logout", "refreshToken", {}],
  ["/sync", "staffId", { staffId: "me", deviceId: "phone", operations: [] }],
  ["/sync", "deviceId", { staffId: head.id, deviceId: "\0", operations: [] }],
  [
    "/sync",
    "operations",
    { staffId: head.id, deviceId: "phone", operations: {} },
  ],
  [
    "/sync",
    "operations",
    { staffId: head.id, deviceId: "phone", operations: [null] },
  ],
])("refuses POST %s with an invalid %s (case %#)", (url, field, body) =>
  expectRefusal({ method: "POST", url, body }, field),
);

it.each([
  ["malformed", '{"email":', "JSON"],
  ["empty", "", "empty"],
  ["null", "null", "JSON object"],
  ["an array", "[]", "JSON object"],
  [
    "deeply nested",
    `{"email":${"[".repeat(50_000)}${"]".repeat(50_000)}}`,
    "nested",
  ],
])("refuses a JSON body that is %s", (_title, body, messagePart) =>
  expectRefusal(buildPost("/auth/login", body), messagePart),
);

it("refuses an unsupported content type", () =>
  expectRefusal(
    buildPost("/auth/login", "<a/>", "application/xml"),
    "Unsupported Media Type",
    415,
  ));

const MULTIPART = "multipart/form-data; boundary=b";
const buildPart = (name: string, value: string, parameters = "") =>
  `--b\r\nContent-Disposition: form-data; name="${name}"${parameters}\r\n\r\n${value}\r\n`;
const ID_PARTS = buildPart("remarkId", id) + buildPart("photoId", id);
const FILE_PART = buildPart("file", "bytes", '; filename="a.jpg"');

it.each([
  ["is JSON", "{}", "application/json", "multipart"],
  ["has no boundary", "bytes", "multipart/form-data", "multipart"],
  ["is not multipart data", "bytes", MULTIPART, "multipart"],
  ["ends within the file", ID_PARTS + FILE_PART, MULTIPART, "multipart"],
  [
    "has two files",
    `${ID_PARTS}${FILE_PART}${FILE_PART}--b--`,
    MULTIPART,
    "one file",
  ],
  ["has no file", `${ID_PARTS}--b--`, MULTIPART, "file"],
  ["has no ids", `${FILE_PART}--b--`, MULTIPART, "remarkId"],
])("refuses a photo upload that %s", (_title, body, contentType, messagePart) =>
  expectRefusal(buildPost("/photos", body, contentType), messagePart),
);

it.each(["Bearer", "Bearer a.b.c", "Basic YTpi"])(
  "answers 401 to the authorization %j",
  async (authorization) => {
    const response = await api.request(null, {
      url: "/me/stats",
      headers: { authorization },
    });

    expect(response.json().error.code).toBe("invalid_access_token");
  },
);

it("answers an unknown route in the API's error format", async () => {
  const response = await api.get(null, "/admin");

  expect(response.statusCode).toBe(404);
  expect(response.json().error.code).toBe("not_found");
});
