import { buildComplex } from "@novosel/domain/testing";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import {
  buildUnits,
  listUnitNumbers,
  openComplex,
} from "../../testing/catalog/catalogActions";
import { renderCatalog } from "../../testing/catalog/catalogTestBed";
import { relaunchApp } from "../../testing/renderApp";
import { pressButton, pressControl } from "../../testing/userActions";

const UNITS = buildUnits(
  { rooms: 0, areaM2: 25 },
  { rooms: 2, areaM2: 61 },
  { rooms: 2, areaM2: 73.5 },
  { type: "parking", rooms: null, areaM2: 14 },
);

async function renderComplex(units = UNITS, complex = buildComplex()) {
  const testBed = await renderCatalog(units, [complex]);
  await openComplex();
  return testBed;
}

it("shows the address and the description", async () => {
  await renderComplex();

  expect(await screen.findByText("12 Kiln Lane, Moscow")).toBeVisible();
  expect(screen.getByText(/^Red-brick houses/)).toBeVisible();
});

it("expands a long description", async () => {
  const description = "A long description. ".repeat(20).trim();
  await renderComplex(UNITS, buildComplex({ description }));

  await pressButton("Read more");

  expect(screen.getByText(description).props.numberOfLines).toBeUndefined();
});

it("has a tab with a count for each type that has units", async () => {
  await renderComplex();

  await screen.findByRole("tab", { name: "Apartments 3" });

  expect(screen.getAllByRole("tab")).toHaveLength(2);
});

it("gives each room count its area range and lowest price", async () => {
  await renderComplex();

  expect(
    await screen.findByRole("button", { name: /^2 rooms/ }),
  ).toHaveAccessibleName("2 rooms · from 2,000,000 ₽ · 2 available · 61–74 m²");
});

it("opens the list filtered by a row's room count", async () => {
  await renderComplex();

  await pressButton(/^Studio/);

  await screen.findByRole("button", { name: "Remove filter: Studio" });
  expect(listUnitNumbers()).toEqual([1]);
});

it("opens the list of the selected type", async () => {
  await renderComplex();
  await pressControl("tab", "Parking 1");

  await pressButton("Show 1 parking space");

  await screen.findByText("1 unit");
  expect(listUnitNumbers()).toEqual([4]);
});

it("opens a photo in the full-screen viewer", async () => {
  await renderComplex();

  await pressButton("Open full screen: Photo 2");

  expect(await screen.findByText("2 of 2")).toBeVisible();
});

it("shares the complex with its link", async () => {
  const { device } = await renderComplex();

  await pressButton("Share this complex");

  expect(device.sharing.texts).toEqual([
    `Brickworks Quarter · from 10,000,000\u00a0₽\n12 Kiln Lane, Moscow\nnovosel://complexes/${buildComplex().id}`,
  ]);
});

it("dials the sales office", async () => {
  await renderComplex();
  jest.mocked(Linking.openURL).mockResolvedValueOnce(true);

  await pressButton("Call sales");

  expect(Linking.openURL).toHaveBeenLastCalledWith("tel:+74950002001");
});

it("offers no list when no unit is available", async () => {
  await renderComplex([]);

  expect(await screen.findByText("No units available")).toBeVisible();
  expect(screen.queryByRole("button", { name: /^Show/ })).toBeNull();
});

it("shows the stored rows with the offline banner", async () => {
  const { http, device } = await renderComplex();
  await screen.findByText("Studio");
  http.isOffline = true;
  await relaunchApp(device);

  await openComplex();

  expect(await screen.findByText("Studio")).toBeVisible();
  expect(await screen.findByText(/^Offline, data as of /)).toBeVisible();
});

it("says offline that units never loaded need a connection", async () => {
  const { http } = await renderCatalog(UNITS);
  await screen.findByText("Brickworks Quarter");
  http.isOffline = true;

  await openComplex();

  expect(
    await screen.findByText("Connect once to load the units of this complex."),
  ).toBeVisible();
});

it("loads the rows on Retry after a server error", async () => {
  const { http, unitListPath, offerUnits } = await renderCatalog(UNITS);
  http.setError(unitListPath, 500, "internal_error");
  await openComplex();
  await screen.findByText(/^The server is having trouble/);
  offerUnits(UNITS);

  await pressButton("Retry");

  expect(await screen.findByText("Studio")).toBeVisible();
});
