import { screen } from "@testing-library/react-native";
import { createI18n } from "../../i18n/createI18n";
import { getFormatters } from "../../i18n/formatters";
import {
  buildUnits,
  listUnitNumbers,
  openComplex,
  openUnitList,
  pullToRefresh,
  renderUnitList,
  toggleCompared,
} from "../../testing/catalog/catalogActions";
import { renderCatalog } from "../../testing/catalog/catalogTestBed";
import { relaunchApp } from "../../testing/renderApp";
import { pressButton, pressControl } from "../../testing/userActions";

describe("a row", () => {
  it("shows the prices, rooms, area, floor and completion", async () => {
    await renderUnitList(buildUnits({ price: 9_850_000, areaM2: 61 }));

    expect(
      screen.getByRole("button", { name: /^Apartment 1/ }),
    ).toHaveAccessibleName(
      "Apartment 1 · 9,850,000 ₽ · 161,475 ₽/m² · 2-room apartment · 61.0 m² · Floor 7 of 12 · Building 1 · Q2 2099",
    );
  });

  it("shows a dash for the price per m² when the area is 0", async () => {
    await renderUnitList(buildUnits({ areaM2: 0 }));

    expect(screen.getByText("—")).toBeVisible();
  });
});

describe("sorting", () => {
  const units = buildUnits({ areaM2: 20 }, { areaM2: 90 }, { areaM2: 75 });

  it("starts with the lowest price", async () => {
    await renderUnitList([...units].reverse());

    expect(listUnitNumbers()).toEqual([1, 2, 3]);
  });

  it.each([
    ["Area: largest first", [2, 3, 1]],
    ["Price per m²: highest first", [1, 3, 2]],
  ])("applies %j", async (option, expectedNumbers) => {
    await renderUnitList(units);
    await pressButton(/^Sort/);

    await pressControl("radio", option);

    expect(listUnitNumbers()).toEqual(expectedNumbers);
  });
});

describe("the compare checkbox", () => {
  const units = buildUnits({}, {}, {}, {}, {});

  it("refuses a fifth unit", async () => {
    await renderUnitList(units);
    for (const unitNumber of [1, 2, 3, 4]) await toggleCompared(unitNumber);

    await toggleCompared(5);

    expect(screen.getByText("Maximum 4 units")).toBeVisible();
    expect(
      screen.getByRole("checkbox", { name: /^Compare Apartment 5/ }),
    ).not.toBeChecked();
  });

  it("removes its unit on a second tap", async () => {
    await renderUnitList(units);
    await toggleCompared(1);
    await toggleCompared(2);

    await toggleCompared(1);

    expect(screen.getByRole("tab", { name: "Compare 1" })).toBeVisible();
  });

  it("re-renders no other row", async () => {
    await renderUnitList(units);
    await toggleCompared(1);
    // Every row, heart and checkbox formats its unit's price when it renders.
    const formatPrice = jest.spyOn(
      getFormatters(createI18n("en")),
      "formatPrice",
    );

    await toggleCompared(2);

    expect(formatPrice.mock.calls).toEqual([[2_000_000]]);
  });
});

describe("loading", () => {
  const units = buildUnits({}, {});

  it("drops a sold unit on the next refresh", async () => {
    const { offerUnits } = await renderUnitList(units);
    offerUnits([units[1]]);

    await pullToRefresh();

    await screen.findByText("1 unit");
    expect(listUnitNumbers()).toEqual([2]);
  });

  it("says when the last unit is sold", async () => {
    const { offerUnits } = await renderUnitList(units);
    offerUnits([]);

    await pullToRefresh();

    expect(await screen.findByText("No units available")).toBeVisible();
  });

  it("says when the complex has left the catalog", async () => {
    const { http, unitListPath } = await renderUnitList(units);
    http.setError(unitListPath, 404, "complex_not_found");

    await pullToRefresh();

    expect(
      await screen.findByText("This complex is no longer in the catalogue."),
    ).toBeVisible();
  });

  it("shows the stored units with the offline banner", async () => {
    const { http, device } = await renderUnitList(units);
    http.isOffline = true;
    await relaunchApp(device);

    await openUnitList();

    expect(await screen.findByText(/^Offline, data as of /)).toBeVisible();
    expect(listUnitNumbers()).toEqual([1, 2]);
  });

  it("reports a server error when nothing is stored", async () => {
    const { http, unitListPath } = await renderCatalog(units);
    http.setError(unitListPath, 500, "internal_error");
    await openComplex();

    await pressButton(/^Show \d/);

    expect(await screen.findByText("Could not load")).toBeVisible();
  });
});
