import { screen } from "@testing-library/react-native";
import {
  buildUnits,
  openTab,
  openUnit,
  renderUnitList,
  toggleSaved,
} from "../../testing/catalog/catalogActions";
import {
  createCatalogTestBed,
  renderCatalog,
} from "../../testing/catalog/catalogTestBed";
import {
  relaunchApp,
  renderApp,
  reportNetworkState,
} from "../../testing/renderApp";
import { pressButton } from "../../testing/userActions";

const [UNIT] = buildUnits({});
const NOTICE =
  "No longer available, so removed from Saved: Apartment 1 (Brickworks Quarter)";

async function saveUnit() {
  const testBed = await renderUnitList([UNIT]);
  await toggleSaved(1);
  return testBed;
}

async function renderNotice() {
  const testBed = await saveUnit();
  testBed.offerUnits([]);
  await openTab("Saved");
  await screen.findByText(NOTICE);
  return testBed;
}

it("explains how to save a unit while it is empty", async () => {
  await renderCatalog([]);

  await openTab("Saved");

  expect(await screen.findByText("Nothing saved yet")).toBeVisible();
});

it("lists a unit saved from a row, with its complex", async () => {
  await saveUnit();

  await openTab("Saved");

  expect(
    await screen.findByRole("button", {
      name: /^Apartment 1 .* Brickworks Quarter/,
    }),
  ).toBeVisible();
});

it("lists a unit saved from its own screen", async () => {
  await renderUnitList([UNIT]);
  await openUnit(1);
  await toggleSaved(1);
  await pressButton("Back");

  await openTab("Saved");

  expect(await screen.findByText("1,000,000 ₽")).toBeVisible();
});

describe("price change", () => {
  it.each([
    [850_000, "Down 150,000 ₽ since you saved it"],
    [1_120_000, "Up 120,000 ₽ since you saved it"],
  ])("at %d reads %j", async (price, expectedText) => {
    const { offerUnits } = await saveUnit();
    offerUnits([{ ...UNIT, price }]);

    await openTab("Saved");

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it("survives removing the unit and undoing that", async () => {
    const { offerUnits } = await saveUnit();
    offerUnits([{ ...UNIT, price: 850_000 }]);
    await openTab("Saved");
    await screen.findByText("850,000 ₽");
    await toggleSaved(1);
    await screen.findByText("Nothing saved yet");

    await pressButton("Undo");

    expect(await screen.findByText(/^Down 150,000/)).toBeVisible();
  });

  it("appears when the connection returns", async () => {
    const { http, offerUnits } = await saveUnit();
    http.isOffline = true;
    await reportNetworkState(false);
    await openTab("Saved");
    await screen.findByText(/^Offline, data as of /);
    offerUnits([{ ...UNIT, price: 850_000 }]);

    http.isOffline = false;
    await reportNetworkState(true);

    expect(await screen.findByText(/^Down 150,000/)).toBeVisible();
  });
});

describe("the notice about a sold unit", () => {
  it("survives a relaunch", async () => {
    const { device } = await renderNotice();

    await relaunchApp(device);
    await openTab("Saved");

    expect(await screen.findByText(NOTICE)).toBeVisible();
  });

  it("is gone for good once dismissed", async () => {
    const { device } = await renderNotice();
    await pressButton("OK");

    await relaunchApp(device);
    await openTab("Saved");

    await screen.findByText("Nothing saved yet");
    expect(screen.queryByText(/^No longer available/)).toBeNull();
  });
});

describe("storage", () => {
  it("opens a saved unit offline after the response cache was emptied", async () => {
    const { http, device } = await saveUnit();
    await screen.unmountAsync();
    for (const key of device.storage.values.keys())
      if (key.startsWith("cache/")) device.storage.values.delete(key);
    http.isOffline = true;
    await renderApp(device);
    await openTab("Saved");

    await openUnit(1);

    expect(
      await screen.findByRole("heading", { name: "Apartment 1" }),
    ).toBeVisible();
  });

  it("reports a list that could not be read", async () => {
    const { device } = createCatalogTestBed([]);
    device.storage.values.set("catalog/saved", "{truncated");
    await renderApp(device);

    await openTab("Saved");

    expect(
      await screen.findByText(/^Your earlier saved units could not be read/),
    ).toBeVisible();
  });

  it("reports a failed write where the heart was tapped", async () => {
    const { device } = await renderUnitList([UNIT]);
    device.storage.maxTotalBytes = 0;

    await toggleSaved(1);

    expect(await screen.findByText(/^Could not save/)).toBeVisible();
  });
});
