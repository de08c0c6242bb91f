import { buildUnit } from "@novosel/domain/testing";
import { createServices } from "../../services";
import { createHttpStub } from "../../testing/doubles/httpStub";
import { createMemoryFileStorage } from "../../testing/doubles/memoryFileStorage";
import { createMemoryKeyValueStorage } from "../../testing/doubles/memoryKeyValueStorage";
import { createMemoryTokenStorage } from "../../testing/doubles/memoryTokenStorage";
import { createStore } from "../createStore";
import { entriesAdded } from "./shortlistsSlice";
import { startCatalog } from "./startCatalog";

const KEY = "catalog/saved";

/** As the first release writes it. Later releases must still read this text. */
const VERSION_1_TEXT = `{"formatVersion":1,"wasReset":false,"value":{"unavailableUnits":[],"entries":[{
  "fetchedAt":"2027-01-10T09:00:00.000Z","addedAt":"2027-01-10T09:00:00.000Z","addedPrice":9850000,
  "unit":{"id":"u1","complexId":"c1","type":"apartment","rooms":2,"areaM2":61,"floor":7,
    "buildingFloorCount":12,"building":"1","section":"2","unitNumber":"93","price":9700000,
    "completionQuarter":"2027-Q2","photoUrls":[],"planUrl":null,"characteristics":[],
    "status":"available","updatedAt":"2027-01-10T09:00:00.000Z"}}]}}`;

function createStorage(storedText?: string) {
  const storage = createMemoryKeyValueStorage();
  if (storedText !== undefined) storage.values.set(KEY, storedText);
  return storage;
}

async function startStore(storage) {
  const services = createServices("https://api.novosel.test", {
    storage,
    httpAdapter: createHttpStub().adapter,
    tokenStorage: createMemoryTokenStorage(),
    fileStorage: createMemoryFileStorage(),
  });
  const store = createStore(services);
  await startCatalog(store, services);
  return store;
}

/** Resolves once the write, if any, has ended: the storage double needs microtasks only. */
async function saveUnit(store) {
  const now = new Date().toISOString();
  const entry = {
    unit: buildUnit(),
    fetchedAt: now,
    addedAt: now,
    addedPrice: 1,
  };
  store.dispatch(entriesAdded({ listName: "saved", entries: [entry] }));
  await new Promise(setImmediate);
}

it("reads a list in format version 1", async () => {
  const store = await startStore(createStorage(VERSION_1_TEXT));

  expect(store.getState().shortlists.saved.entries).toMatchObject([
    { addedPrice: 9_850_000, unit: { id: "u1" } },
  ]);
});

it.each([
  ["truncated text", VERSION_1_TEXT.slice(0, 80)],
  [
    "an unknown version",
    VERSION_1_TEXT.replace('"formatVersion":1', '"formatVersion":2'),
  ],
  ["a value of the wrong type", VERSION_1_TEXT.replace("9850000", '"9850000"')],
])("backs up %s before the list is written again", async (_, text) => {
  const storage = createStorage(text);

  await saveUnit(await startStore(storage));

  expect(storage.values.get(`${KEY}/unreadable/0`)).toBe(text);
});

it("keeps an earlier backup beside a new one", async () => {
  const storage = createStorage("second");
  storage.values.set(`${KEY}/unreadable/0`, "first");

  await startStore(storage);

  expect(
    [0, 1].map((index) => storage.values.get(`${KEY}/unreadable/${index}`)),
  ).toEqual(["first", "second"]);
});

it("still reports a reset after the list was written and restored", async () => {
  const storage = createStorage("{truncated");
  await saveUnit(await startStore(storage));

  const store = await startStore(storage);

  expect(store.getState().catalogStorage.saved.wasReset).toBe(true);
});

it("does not write over a list that the storage failed to return", async () => {
  const storage = createStorage(VERSION_1_TEXT);
  jest
    .spyOn(storage, "getItem")
    .mockRejectedValue(new Error("Database is locked"));
  const store = await startStore(storage);

  await saveUnit(store);

  expect(storage.values.get(KEY)).toBe(VERSION_1_TEXT);
  expect(store.getState().catalogStorage.saved.failure).toBe("read");
});

it("evicts the response cache to make room for a write", async () => {
  const storage = createStorage();
  storage.values.set("cache/chunk/1", "x".repeat(2000));
  storage.maxTotalBytes = 2000;

  await saveUnit(await startStore(storage));

  expect([...storage.values.keys()]).toEqual([KEY]);
});
