import { fireEventAsync, screen } from "@testing-library/react-native";
import {
  buildUnits,
  openTab,
  openUnit,
  pullToRefresh,
  renderUnitList,
  toggleCompared,
} from "../../testing/catalog/catalogActions";
import { renderCatalog } from "../../testing/catalog/catalogTestBed";
import { relaunchApp } from "../../testing/renderApp";
import { pressButton } from "../../testing/userActions";

const UNITS = buildUnits(
  { areaM2: 10, characteristics: [{ label: "View", value: "Park" }] },
  { areaM2: 10, characteristics: [{ label: "Balcony", value: "Loggia" }] },
  { areaM2: 30 },
);
const NOTICE =
  "No longer available, so removed from Compare: Apartment 1 (Brickworks Quarter)";

async function compareUnits(units = UNITS) {
  const testBed = await renderUnitList(units);
  for (const unit of units) await toggleCompared(Number(unit.unitNumber));
  return testBed;
}

async function renderComparison(units = UNITS) {
  const testBed = await compareUnits(units);
  await openTab("Compare");
  await screen.findByText(`${units.length} of 4 units`);
  return testBed;
}

describe("the table", () => {
  it("leads back to the catalog when it is empty", async () => {
    await renderCatalog([]);
    await openTab("Compare");
    await screen.findByText("Nothing to compare yet");

    await pressButton("Browse the catalogue");

    expect(
      await screen.findByLabelText("Search by complex name"),
    ).toBeVisible();
  });

  it("leads from a single unit back to the open list", async () => {
    await renderComparison([UNITS[0]]);

    await pressButton("Add a unit to compare");

    expect(
      await screen.findByRole("button", { name: "Filters" }),
    ).toBeVisible();
  });

  it("has a row for each characteristic of any unit", async () => {
    await renderComparison();

    expect(screen.getByLabelText("Apartment 1 · View: Park")).toBeVisible();
    expect(screen.getByLabelText("Apartment 1 · Balcony: —")).toBeVisible();
  });

  it("highlights every tie for the best price per m²", async () => {
    await renderComparison();

    expect(screen.getAllByLabelText(/Best per m²$/)).toEqual([
      screen.getByLabelText(/^Apartment 1 · Price per m²/),
      screen.getByLabelText(/^Apartment 3 · Price per m²/),
    ]);
  });

  it("hides equal rows when only differences are shown", async () => {
    await renderComparison();

    await fireEventAsync(
      screen.getByLabelText("Differences only"),
      "valueChange",
      true,
    );

    expect(screen.queryByText("Completion")).toBeNull();
    expect(screen.getByText("Total area")).toBeVisible();
  });

  it("opens a unit from its plan", async () => {
    await renderComparison();

    await pressButton(/^Floor plan: Apartment 2/);

    expect(
      await screen.findByRole("heading", { name: "Apartment 2" }),
    ).toBeVisible();
  });

  it("removes one unit", async () => {
    await renderComparison();

    await pressButton(/^Remove Apartment 2/);

    expect(screen.getByText("2 of 4 units")).toBeVisible();
    expect(screen.queryByText("Apartment 2")).toBeNull();
  });

  it("undoes Clear all", async () => {
    await renderComparison();
    await pressButton("Clear all");
    await screen.findByText("Nothing to compare yet");

    await pressButton("Undo");

    expect(screen.getByText("3 of 4 units")).toBeVisible();
  });

  it("shows a price change", async () => {
    const { offerUnits } = await compareUnits([UNITS[0]]);
    offerUnits([{ ...UNITS[0], price: 1_120_000 }]);

    await openTab("Compare");

    expect(await screen.findByText("+120,000 ₽")).toBeVisible();
  });
});

describe("a sold unit", () => {
  it("leaves with a notice when Compare opens", async () => {
    const { offerUnits } = await compareUnits();
    offerUnits(UNITS.slice(1));

    await openTab("Compare");

    expect(await screen.findByText(NOTICE)).toBeVisible();
    expect(screen.getByText("2 of 4 units")).toBeVisible();
  });

  it("leaves with a notice when its complex's list refreshes", async () => {
    const { offerUnits } = await compareUnits();
    offerUnits(UNITS.slice(1));

    await pullToRefresh();

    expect(await screen.findByText(NOTICE)).toBeVisible();
    expect(screen.getByRole("tab", { name: "Compare 2" })).toBeVisible();
  });

  it("leaves when its own screen finds it sold", async () => {
    const { http } = await compareUnits();
    http.setError(`/units/${UNITS[0].id}`, 404, "unit_not_available");
    await openUnit(1);
    await screen.findByText("No longer available");

    await pressButton("Back");

    expect(await screen.findByText(NOTICE)).toBeVisible();
  });
});

describe("a unit stays", () => {
  it("when it has only moved to another complex", async () => {
    const { http, unitListPath } = await compareUnits();
    http.setBody(unitListPath, UNITS.slice(1));

    await pullToRefresh();

    await screen.findByText("2 units");
    expect(screen.getByRole("tab", { name: "Compare 3" })).toBeVisible();
  });

  it("after an offline relaunch", async () => {
    const { http, device } = await compareUnits();
    http.isOffline = true;
    await relaunchApp(device);

    await openTab("Compare");

    expect(await screen.findByText(/^Offline, data as of /)).toBeVisible();
    expect(screen.getByText("3 of 4 units")).toBeVisible();
  });

  it.each([
    [500, "internal_error"],
    [404, "not_found"],
    [403, "forbidden"],
  ])("after the answer %d %s", async (status, code) => {
    const { http } = await compareUnits();
    http.setError(`/units/${UNITS[0].id}`, status, code);

    await openTab("Compare");

    await screen.findByText(/^Offline, data as of /);
    expect(screen.getByText("3 of 4 units")).toBeVisible();
  });
});
