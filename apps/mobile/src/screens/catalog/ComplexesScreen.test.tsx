import { buildComplex } from "@novosel/domain/testing";
import { screen } from "@testing-library/react-native";
import { pullToRefresh, typeText } from "../../testing/catalog/catalogActions";
import {
  createCatalogTestBed,
  renderCatalog,
} from "../../testing/catalog/catalogTestBed";
import { renderStaffApp } from "../../testing/inspection/renderSignedInApp";
import { relaunchApp, renderApp } from "../../testing/renderApp";
import { pressButton, pressControl } from "../../testing/userActions";

const COMPLEXES = [
  buildComplex(),
  buildComplex({ id: "green", name: "Зелёный берег" }),
];

describe("a card", () => {
  it("shows the district, lowest price, unit count and earliest completion", async () => {
    await renderCatalog(
      [],
      [buildComplex({ availableUnitCount: 148, minPrice: 5_150_000 })],
    );

    expect(
      await screen.findByRole("button", { name: /^Brickworks/ }),
    ).toHaveAccessibleName(
      "Brickworks Quarter · from 5,150,000 ₽ · Lefortovo · 148 units available · Completion from Q2 2099",
    );
  });

  it("says when the complex has no available unit", async () => {
    await renderCatalog(
      [],
      [buildComplex({ availableUnitCount: 0, minPrice: null })],
    );

    expect(await screen.findByText("No units available")).toBeVisible();
  });

  it("has a placeholder when the complex has no photo", async () => {
    await renderCatalog([], [buildComplex({ photoUrls: [] })]);

    expect(await screen.findByText("No photos yet")).toBeVisible();
  });
});

describe("search", () => {
  it("keeps the complexes whose name matches, ignoring case and ё", async () => {
    await renderCatalog([], COMPLEXES);

    await typeText("Search by complex name", "ЗЕЛЕНЫЙ");

    expect(await screen.findByText("Зелёный берег")).toBeVisible();
    expect(screen.queryByText("Brickworks Quarter")).toBeNull();
  });

  it("says when nothing matches", async () => {
    await renderCatalog([], COMPLEXES);

    await typeText("Search by complex name", "Seaside");

    expect(await screen.findByText("No complexes found")).toBeVisible();
  });

  it("lists every complex again once cleared", async () => {
    await renderCatalog([], COMPLEXES);
    await typeText("Search by complex name", "Seaside");

    await pressButton("Clear search");

    expect(await screen.findByText("Brickworks Quarter")).toBeVisible();
  });
});

describe("loading", () => {
  it("says when the catalog has no complex", async () => {
    await renderCatalog([], []);

    expect(await screen.findByText("No complexes yet")).toBeVisible();
  });

  it("shows the stored complexes with the offline banner", async () => {
    const { http, device } = await renderCatalog([]);
    await screen.findByText("Brickworks Quarter");
    http.isOffline = true;

    await relaunchApp(device);

    expect(await screen.findByText(/^Offline, data as of /)).toBeVisible();
    expect(screen.getByText("Brickworks Quarter")).toBeVisible();
  });

  it("loads on Retry after a first launch without a connection", async () => {
    const { http, device } = createCatalogTestBed([]);
    http.isOffline = true;
    await renderApp(device);
    await screen.findByText("No connection");
    http.isOffline = false;

    await pressButton("Retry");

    expect(await screen.findByText("Brickworks Quarter")).toBeVisible();
  });

  it("reports a server error", async () => {
    const { http, device } = createCatalogTestBed([]);
    http.setError("/complexes", 500, "internal_error");

    await renderApp(device);

    expect(await screen.findByText("Could not load")).toBeVisible();
  });

  it("refreshes when pulled down", async () => {
    const { http } = await renderCatalog([]);
    await screen.findByText("Brickworks Quarter");
    http.setBody("/complexes", COMPLEXES);

    await pullToRefresh();

    expect(await screen.findByText("Зелёный берег")).toBeVisible();
  });
});

describe("header and footer", () => {
  it("leads a guest to the staff sign-in", async () => {
    await renderCatalog([]);

    await pressButton("Staff sign-in");

    expect(await screen.findByLabelText("Work email")).toBeVisible();
  });

  it("offers staff their account instead of the sign-in", async () => {
    await renderStaffApp();

    await pressControl("tab", "Catalogue");

    expect(
      await screen.findByRole("button", { name: /^Account/ }),
    ).toBeVisible();
    expect(screen.queryByText("Staff sign-in")).toBeNull();
  });

  it("switches the language", async () => {
    await renderCatalog([]);

    await pressControl("radio", "Русский");

    expect(await screen.findByText("1 вариант")).toBeVisible();
  });
});
