import { beforeEach, expect, it } from "vitest";
import { buildPriceList, getUnits } from "../testing/inventory.ts";
import { setUpTestAdmin } from "../testing/testAdmin.ts";

const FULL_ROW = {
  id: 7,
  section: 2,
  floor: "5/18",
  completion: "2027-Q3",
  "discount price": 12_000_000,
};
const PRICE_UPDATE = [
  "id,complex,type,area,price",
  "7,Липовая роща,apartment,56.8,13000000",
];

const admin = setUpTestAdmin();

beforeEach(async () => {
  await admin.importCsv("import-units", buildPriceList(FULL_ROW));
});

it("keeps the fields whose columns the file lacks", async () => {
  await admin.importCsv("import-units", PRICE_UPDATE);

  expect(await getUnits(admin.database)).toMatchObject([
    {
      price: 13_000_000,
      rooms: 2,
      building: "1",
      section: "2",
      unitNumber: "1",
      floor: 5,
      buildingFloorCount: 18,
      completionQuarter: "2027-Q3",
    },
  ]);
});

it("clears the fields whose cells are blank", async () => {
  await admin.importCsv(
    "import-units",
    buildPriceList({ ...FULL_ROW, floor: "", completion: "" }),
  );

  expect(await getUnits(admin.database)).toMatchObject([
    { floor: null, completionQuarter: null },
  ]);
});

it("withdraws a characteristic whose column the file lacks", async () => {
  await admin.importCsv("import-units", PRICE_UPDATE);

  expect(await getUnits(admin.database)).toMatchObject([
    { characteristics: [] },
  ]);
});
