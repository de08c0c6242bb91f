import { buildComplex } from "@novosel/domain/testing";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import {
  buildUnits,
  openUnit,
  renderUnitList,
} from "../testing/catalog/catalogActions";
import { createCatalogTestBed } from "../testing/catalog/catalogTestBed";
import { receiveLink, relaunchApp, renderApp } from "../testing/renderApp";
import { pressButton } from "../testing/userActions";

const [UNIT] = buildUnits({});
const UNIT_LINK = `novosel://units/${UNIT.id}`;
const COMPLEX_LINK = `novosel://complexes/${buildComplex().id}`;

async function launchFromLink(
  url: string,
  testBed = createCatalogTestBed([UNIT]),
) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
  await renderApp(testBed.device);
  return testBed;
}

describe.each([
  ["unit", UNIT_LINK, "2-room apartment in Brickworks Quarter"],
  ["complex", COMPLEX_LINK, "12 Kiln Lane, Moscow"],
])("a %s link", (_, url, expectedText) => {
  it("opens its screen from a cold start", async () => {
    await launchFromLink(url);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it("leaves the catalog behind Back", async () => {
    await launchFromLink(url);
    await screen.findByText(expectedText);

    await pressButton("Back");

    expect(
      await screen.findByLabelText("Search by complex name"),
    ).toBeVisible();
  });

  it("opens its screen in the running app", async () => {
    await renderUnitList([...buildUnits({ rooms: 3, unitNumber: "9" }), UNIT]);
    await openUnit(9);

    await receiveLink(url);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});

it("leads from a linked unit to its complex", async () => {
  await launchFromLink(UNIT_LINK);

  await pressButton("About the complex: Brickworks Quarter");

  expect(
    await screen.findByRole("button", { name: "Show 1 apartment" }),
  ).toBeVisible();
});

it("says that a linked unit is unavailable", async () => {
  const testBed = createCatalogTestBed([UNIT]);
  testBed.offerUnits([]);

  await launchFromLink(UNIT_LINK, testBed);

  expect(await screen.findByText("No longer available")).toBeVisible();
});

it("requests nothing for a unit id that is not a UUID", async () => {
  const { http } = await launchFromLink("novosel://units/..%2Fme");

  await screen.findByText("No longer available");
  expect(http.requests.map(({ url }) => url)).toEqual(["/complexes"]);
});

it("says that a linked complex is unknown", async () => {
  await launchFromLink(COMPLEX_LINK, createCatalogTestBed([], []));

  expect(await screen.findByText("Complex not found")).toBeVisible();
});

it("finds a linked unit offline in its complex's stored list", async () => {
  const { http, device } = await renderUnitList([UNIT]);
  http.isOffline = true;
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(UNIT_LINK);

  await relaunchApp(device);

  expect(
    await screen.findByRole("heading", { name: "Apartment 1" }),
  ).toBeVisible();
});

it("offers Retry offline for a unit that was never loaded", async () => {
  const testBed = createCatalogTestBed([UNIT]);
  testBed.http.isOffline = true;

  await launchFromLink(UNIT_LINK, testBed);

  expect(await screen.findByRole("button", { name: "Retry" })).toBeVisible();
});

it("does not call a unit unavailable after a server error", async () => {
  const testBed = createCatalogTestBed([UNIT]);
  testBed.http.setError(`/units/${UNIT.id}`, 500, "internal_error");

  await launchFromLink(UNIT_LINK, testBed);

  expect(await screen.findByText("Could not load")).toBeVisible();
});

it.each(["Tabs/Team", "Inspection?inspectionId=1"])(
  "opens only the catalog for a guest from novosel://%s",
  async (path) => {
    await launchFromLink(`novosel://${path}`);

    expect(await screen.findByText("Brickworks Quarter")).toBeVisible();
  },
);
