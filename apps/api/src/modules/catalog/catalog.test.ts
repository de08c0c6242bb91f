import { units } from "@novosel/database";
import { insertComplex, insertUnit } from "@novosel/database/testing";
import { buildMediaPath, complexSchema, unitSchema } from "@novosel/domain";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { gunzipSync } from "node:zlib";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import { storeCatalogImage } from "../../infra/media/catalogImages.ts";
import { buildImage } from "../../infra/media/testing/images.ts";
import { startTestApi, startTestApplication } from "../../testing/testApi.ts";

const api = await startTestApi();
const { database } = api;
afterAll(api.close);

const HIDDEN_UNITS = [
  { status: "reserved" },
  { status: "sold" },
  { isListed: false },
] as const;

async function insertComplexWith(...unitOverrides: object[]) {
  const { id: complexId } = await insertComplex(database);
  for (const overrides of unitOverrides) {
    await insertUnit(database, { complexId, ...overrides });
  }
  return complexId;
}

async function getComplex(complexId: string) {
  const response = await api.get(null, "/complexes");
  const complexes = complexSchema.array().parse(response.json());
  return complexes.find(({ id }) => id === complexId);
}

function markSold(unit: { id: string }) {
  return database
    .update(units)
    .set({ status: "sold" })
    .where(eq(units.id, unit.id));
}

describe("GET /complexes", () => {
  it("takes counts and the earliest quarter from available units only", async () => {
    const complexId = await insertComplexWith(
      { completionQuarter: "2028-Q1" },
      { completionQuarter: "2027-Q4", type: "parking" },
      ...HIDDEN_UNITS.map((unit) => ({
        ...unit,
        completionQuarter: "2020-Q1",
      })),
    );

    expect(await getComplex(complexId)).toMatchObject({
      availableUnitCount: 2,
      availableUnitCountByType: { apartment: 1, parking: 1, hotel: 0 },
      earliestCompletionQuarter: "2027-Q4",
    });
  });

  it.each([
    ["the cheapest apartment", "apartment", 7_000_000],
    ["the cheapest unit when there is no apartment", "hotel", 900_000],
  ])("gives as minPrice %s", async (_title, type, minPrice) => {
    const complexId = await insertComplexWith(
      { type, price: 7_000_000 },
      { type: "storage", price: 900_000 },
    );

    expect(await getComplex(complexId)).toMatchObject({ minPrice });
  });

  it("lists a complex that has no available unit", async () => {
    const complexId = await insertComplexWith({ status: "sold" });

    expect(await getComplex(complexId)).toMatchObject({
      availableUnitCount: 0,
      minPrice: null,
    });
  });
});

describe("units", () => {
  it("lists only the complex's available, listed units", async () => {
    const complexId = await insertComplexWith(
      { areaM2: 61.25 },
      ...HIDDEN_UNITS,
    );
    await insertUnit(database);

    const response = await api.get(
      null,
      `/complexes/${complexId}/units?status=available`,
    );

    expect(unitSchema.array().parse(response.json())).toMatchObject([
      { areaM2: 61.25 },
    ]);
  });

  it("answers 404 for an unknown complex", async () => {
    const response = await api.get(null, `/complexes/${randomUUID()}/units`);

    expect(response.statusCode).toBe(404);
    expect(response.json().error.code).toBe("complex_not_found");
  });

  it.each(HIDDEN_UNITS)("answers 404 for a unit with %o", async (overrides) => {
    const unit = await insertUnit(database, overrides);

    const response = await api.get(null, `/units/${unit.id}`);

    expect(response.statusCode).toBe(404);
    expect(response.json().error.code).toBe("unit_not_available");
  });
});

describe("caching", () => {
  async function arrangeCachedList() {
    const unit = await insertUnit(database);
    const url = `/complexes/${unit.complexId}/units`;
    const { headers } = await api.get(null, url);
    return { unit, url, headers: { "if-none-match": headers.etag } };
  }

  it("answers 304 after a change in another complex", async () => {
    const { url, headers } = await arrangeCachedList();
    await insertUnit(database);

    const response = await api.request(null, { url, headers });

    expect(response.statusCode).toBe(304);
    expect(response.headers["cache-control"]).toBe("no-cache");
  });

  it("shows a status change in the next response of every process", async () => {
    const second = await startTestApplication({
      database,
      mediaStorage: api.mediaStorage,
    });
    onTestFinished(second.close);
    const { unit, url, headers } = await arrangeCachedList();
    await second.get(null, url);

    await markSold(unit);

    expect((await api.request(null, { url, headers })).json()).toEqual([]);
    expect((await second.request(null, { url, headers })).json()).toEqual([]);
  });

  it("sends gzip to a client that accepts it", async () => {
    const { unit, url } = await arrangeCachedList();

    const response = await api.request(null, {
      url,
      headers: { "accept-encoding": "br, gzip" },
    });

    expect(response.headers["content-encoding"]).toBe("gzip");
    expect(
      JSON.parse(gunzipSync(response.rawPayload).toString()),
    ).toMatchObject([{ id: unit.id }]);
  });
});

describe("GET /media", () => {
  it("serves a catalog image as immutable", async () => {
    const mediaId = await storeCatalogImage(
      api.mediaStorage,
      await buildImage(),
    );

    const response = await api.get(null, buildMediaPath(mediaId, "thumbnail"));

    expect(response.headers).toMatchObject({
      "content-type": "image/webp",
      "cache-control": expect.stringContaining("immutable"),
    });
  });

  it("does not let a client cache a missing image", async () => {
    const response = await api.get(null, buildMediaPath("0".repeat(16)));

    expect(response.statusCode).toBe(404);
    expect(response.headers["cache-control"]).toBe("no-store");
  });
});
