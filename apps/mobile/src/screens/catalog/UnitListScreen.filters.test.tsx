import { fireEventAsync, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import {
  buildUnits,
  listUnitNumbers,
  openUnit,
  renderUnitList,
  typeText,
} from "../../testing/catalog/catalogActions";
import { pressButton, pressControl } from "../../testing/userActions";

const UNITS = buildUnits(
  { rooms: 1, areaM2: 40, floor: -1, completionQuarter: "2099-Q1" },
  { rooms: 2, areaM2: 61.5, floor: 5, completionQuarter: "2099-Q2" },
  { rooms: 2, areaM2: 70, floor: 9, completionQuarter: "2099-Q3" },
);

async function renderFilters(units = UNITS) {
  await renderUnitList(units);
  await pressButton("Filters");
}

async function renderTwoRoomList() {
  await renderFilters();
  await pressControl("checkbox", "2 rooms");
  await typeText("Price, ₽: Max", "2 000 000");
  await pressButton(/^Apply/);
}

describe("the sheet", () => {
  it("updates the count before the filters are applied", async () => {
    await renderFilters();

    await pressControl("checkbox", "2 rooms");

    expect(
      screen.getByRole("button", { name: "Apply · 2 units" }),
    ).toBeEnabled();
  });

  it.each([
    ["Price, ₽: Max", "2 000 000", [1, 2]],
    ["Area, m²: Min", "61,5", [2, 3]],
    ["Floor: Max", "-1", [1]],
  ])("applies %j of %j", async (label, text, expectedNumbers) => {
    await renderFilters();
    await typeText(label, text);

    await pressButton(/^Apply/);

    expect(listUnitNumbers()).toEqual(expectedNumbers);
  });

  it("applies a completion quarter", async () => {
    await renderFilters();
    await pressButton("Completion: From Any");
    await pressControl("radio", "Q3 2099");

    await pressButton(/^Apply/);

    expect(listUnitNumbers()).toEqual([3]);
  });

  it("rejects a minimum above its maximum", async () => {
    await renderFilters();
    await typeText("Area, m²: Min", "80");

    await typeText("Area, m²: Max", "60");

    expect(screen.getByText("Min is above max")).toBeVisible();
    expect(screen.getByRole("button", { name: "Apply" })).toBeDisabled();
  });

  it("groups a price's digits when its field loses focus", async () => {
    await renderFilters();
    await typeText("Price, ₽: Max", "14000000");

    await fireEventAsync(screen.getByLabelText("Price, ₽: Max"), "blur");

    expect(screen.getByLabelText("Price, ₽: Max")).toHaveDisplayValue(
      "14,000,000",
    );
  });

  it("gives the floor a keypad with a minus sign", async () => {
    await renderFilters();

    expect(screen.getByLabelText("Floor: Min")).toHaveProp(
      "keyboardType",
      Platform.select({ ios: "numbers-and-punctuation", android: "numeric" }),
    );
  });

  it("offers no room filter for units without rooms", async () => {
    await renderFilters(buildUnits({ type: "parking", rooms: null }));

    expect(screen.queryByText("Rooms")).toBeNull();
  });

  it("keeps typed text when closed without applying", async () => {
    await renderFilters();
    await typeText("Floor: Min", "6");
    await pressButton("Close");

    await pressButton("Filters");

    expect(screen.getByLabelText("Floor: Min")).toHaveDisplayValue("6");
  });

  it("clears every field on Reset", async () => {
    await renderTwoRoomList();
    await pressButton("Filters 2");

    await pressButton("Reset");

    expect(
      screen.getByRole("button", { name: "Apply · 3 units" }),
    ).toBeVisible();
  });
});

describe("applied filters", () => {
  it("are removed one at a time by their chips", async () => {
    await renderTwoRoomList();

    await pressButton("Remove filter: Up to 2M ₽");

    expect(listUnitNumbers()).toEqual([2, 3]);
  });

  it("survive a visit to a unit", async () => {
    await renderTwoRoomList();
    await openUnit(2);

    await pressButton("Back");

    await screen.findByRole("button", { name: "Filters 2" });
    expect(listUnitNumbers()).toEqual([2]);
  });

  it("can be reset when no unit matches", async () => {
    await renderFilters();
    await pressControl("checkbox", "4+ rooms");
    await pressButton("Apply · 0 units");
    await screen.findByText("No units match");

    await pressButton("Reset filters");

    expect(await screen.findByText("3 units")).toBeVisible();
  });
});
