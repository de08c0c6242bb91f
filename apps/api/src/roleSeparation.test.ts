import { staffMembers } from "@novosel/database";
import { buildMediaPath } from "@novosel/domain";
import { eq } from "drizzle-orm";
import type { FastifyInstance, InjectOptions } from "fastify";
import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { afterAll, expect, it } from "vitest";
import { storeCatalogImage } from "./infra/media/catalogImages.ts";
import { buildImage } from "./infra/media/testing/images.ts";
import { insertAccount, PASSWORD, signIn } from "./testing/accounts.ts";
import { arrangeUploadedPhoto } from "./testing/photos.ts";
import {
  arrangeInspection,
  buildItemResult,
  buildPhotoForm,
} from "./testing/syncClient.ts";
import { startTestApi, type TestCaller } from "./testing/testApi.ts";

const registeredRoutes: string[] = [];

function recordRoutes(message: unknown) {
  const { fastify } = message as { fastify: FastifyInstance };
  fastify.addHook("onRoute", ({ method, url }) => {
    // Fastify derives each HEAD route from a GET route, guard included.
    if (method !== "HEAD") registeredRoutes.push(`${method} ${url}`);
  });
}

// Fastify announces a new instance here, before any code can add a route to it.
subscribe("fastify.initialization", recordRoutes);
const api = await startTestApi();
unsubscribe("fastify.initialization", recordRoutes);
afterAll(api.close);

const otherTeam = await arrangeInspection(api);
const account = await insertAccount(api.database);
const mediaId = await storeCatalogImage(api.mediaStorage, await buildImage());

type Fixture = Awaited<ReturnType<typeof arrangeUploadedPhoto>>;
type RequestBuilder = (
  fixture: Fixture,
  caller: TestCaller,
) => InjectOptions | Promise<InjectOptions>;
type Expectation = Record<string, string>;

const STAFF: Expectation = {
  guest: "401",
  otherInspector: "allowed",
  otherHead: "allowed",
  head: "allowed",
  inspector: "allowed",
  deactivated: "401",
};
const PUBLIC = { ...STAFF, guest: "allowed", deactivated: "allowed" };
const HEADS = { ...STAFF, inspector: "403", otherInspector: "403" };
const ASSIGNEE_AND_HEAD = { ...STAFF, otherInspector: "403", otherHead: "403" };
const AUTHOR = { ...ASSIGNEE_AND_HEAD, head: "403" };
const SYNC = { ...STAFF, otherInspector: "rejected", otherHead: "rejected" };

async function buildRefreshRequest() {
  const { refreshToken } = (await signIn(api, account)).json();
  return { body: { refreshToken } };
}

/** A request's URL defaults to its route. */
const ROUTES: Record<string, [Expectation, RequestBuilder?]> = {
  "GET /complexes": [PUBLIC],
  "GET /complexes/:id/units": [
    PUBLIC,
    ({ detail }) => ({ url: `/complexes/${detail.unit.complexId}/units` }),
  ],
  "GET /units/:id": [
    PUBLIC,
    ({ detail }) => ({ url: `/units/${detail.unitId}` }),
  ],
  "GET /media/:mediaId/:size.webp": [
    PUBLIC,
    () => ({ url: buildMediaPath(mediaId) }),
  ],
  "GET /health/live": [PUBLIC],
  "GET /health/ready": [PUBLIC],
  "GET /openapi.json": [PUBLIC],
  "POST /auth/login": [
    PUBLIC,
    () => ({ body: { email: account.email, password: PASSWORD } }),
  ],
  "POST /auth/refresh": [PUBLIC, buildRefreshRequest],
  "POST /auth/logout": [PUBLIC, buildRefreshRequest],
  "GET /me/inspections": [STAFF],
  "GET /me/stats": [STAFF],
  "GET /templates/:id": [
    STAFF,
    ({ detail }) => ({ url: `/templates/${detail.templateId}` }),
  ],
  "GET /inspections/:id": [
    ASSIGNEE_AND_HEAD,
    ({ detail }) => ({ url: `/inspections/${detail.id}` }),
  ],
  "POST /sync": [
    SYNC,
    ({ detail }, caller) => ({
      body: {
        staffId: caller?.id,
        deviceId: "phone",
        operations: [buildItemResult(detail, "ok", "windows")],
      },
    }),
  ],
  "POST /photos": [
    AUTHOR,
    async ({ remarkId, photoId }) => ({
      body: await buildPhotoForm(remarkId, photoId),
    }),
  ],
  "GET /photos/:key": [ASSIGNEE_AND_HEAD, ({ url }) => ({ url })],
  "DELETE /photos/:key": [AUTHOR, ({ url }) => ({ url })],
  "GET /team/staff": [HEADS],
  "GET /team/contacts": [HEADS],
  "GET /team/rewards": [HEADS],
  "GET /team/inspections": [HEADS],
};

async function callRoute(route: string, fixture: Fixture, caller: TestCaller) {
  const [method, url] = route.split(" ") as [InjectOptions["method"], string];
  const options = await ROUTES[route]?.[1]?.(fixture, caller);
  const response = await api.request(caller, { method, url, ...options });
  if (response.statusCode >= 300) return String(response.statusCode);
  const isRejected =
    route === "POST /sync" && response.json().results[0].status === "rejected";
  return isRejected ? "rejected" : "allowed";
}

it("has an expectation for every registered route", () => {
  expect(registeredRoutes.sort()).toEqual(Object.keys(ROUTES).sort());
});

// A route that declares no access answers 403 to everyone, which matches no expectation.
it.each(registeredRoutes)("separates the roles on %s", async (route) => {
  const fixture = await arrangeUploadedPhoto(api);
  const { inspector, head } = fixture;

  // The author comes after the others, so that the photo exists when they try to delete it.
  const outcomes: Expectation = {
    guest: await callRoute(route, fixture, null),
    otherInspector: await callRoute(route, fixture, otherTeam.inspector),
    otherHead: await callRoute(route, fixture, otherTeam.head),
    head: await callRoute(route, fixture, head),
    inspector: await callRoute(route, fixture, inspector),
  };
  await api.database
    .update(staffMembers)
    .set({ active: false })
    .where(eq(staffMembers.id, inspector.id));
  outcomes.deactivated = await callRoute(route, fixture, inspector);

  expect(outcomes).toEqual(ROUTES[route]?.[0]);
});
