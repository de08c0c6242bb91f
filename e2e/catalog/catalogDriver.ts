import { type Database, units } from "@novosel/database";
import { DEMO_IDS } from "@novosel/dev-fixtures/demoIds";
import type { UnitType } from "@novosel/domain";
import type { Locator, Page } from "@playwright/test";
import { and, asc, eq } from "drizzle-orm";
import type { TFunction } from "i18next";
import type { AppDriver } from "../support/appDriver.ts";
import { test as baseTest, expect } from "../support/test.ts";

type ComplexKey = keyof typeof DEMO_IDS.complexes;

/** A buyer's actions in the catalog, in the language of the test. */
class CatalogDriver {
  constructor(
    private readonly page: Page,
    private readonly app: AppDriver,
    private readonly t: TFunction,
  ) {}

  get unitList(): Locator {
    return this.page.getByTestId("unit-list");
  }

  /** The rendered rows, in no particular order: the list recycles them. */
  get unitRows(): Locator {
    return this.unitList.getByRole("button");
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name });
  }

  /** Screens that are covered stay in the page, hidden. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  getCompareCheckbox(unit: { unitNumber: string | null }): Locator {
    return this.getUnitCheckbox("compared", unit);
  }

  getSaveCheckbox(unit: { unitNumber: string | null }): Locator {
    return this.getUnitCheckbox("saved", unit);
  }

  getShowUnitsButton(): Locator {
    const [verb] = this.t("catalog.complex.showUnits.apartment", {
      count: 1,
    }).split(" ");
    return this.getButton(new RegExp(`^${verb} \\d`));
  }

  getRangeInput(
    name: "price" | "area" | "floor",
    bound: "min" | "max",
  ): Locator {
    const { page, t } = this;
    return page.getByLabel(
      `${t(`catalog.filters.labels.${name}`)}: ${t(`catalog.filters.numberBounds.${bound}`)}`,
    );
  }

  async openTab(tab: "catalog" | "saved" | "compare"): Promise<void> {
    await this.page
      .getByRole("tab", { name: this.t(`common.tabs.${tab}`) })
      .click();
  }

  async openComplex(complexKey: ComplexKey = "brickworks"): Promise<void> {
    await this.app.launch(`complexes/${DEMO_IDS.complexes[complexKey]}`);
  }

  async openUnitList(
    complexKey: ComplexKey = "brickworks",
    unitType: UnitType = "apartment",
  ): Promise<void> {
    await this.openComplex(complexKey);
    await this.showUnits(unitType);
  }

  /** From Complex detail. */
  async showUnits(unitType: UnitType = "apartment"): Promise<void> {
    await this.page
      .getByRole("tab", { name: this.t(`catalog.unitTypes.${unitType}`) })
      .click();
    await this.getShowUnitsButton().click();
    await expect(this.unitRows.first()).toBeVisible();
  }

  async openFilters(): Promise<void> {
    await this.getButton(
      new RegExp(`^${this.t("catalog.filters.title")}`),
    ).click();
  }

  async toggleRoomFilter(rooms: number): Promise<void> {
    const name = this.t("catalog.unit.roomCount", { count: rooms });
    await this.page.getByRole("checkbox", { name, exact: true }).click();
  }

  async applyFilters(): Promise<void> {
    await this.page
      .getByRole("dialog")
      .getByRole("button", { name: this.t("catalog.filters.apply") })
      .click();
    await expect(this.page.getByRole("dialog")).toBeHidden();
  }

  async openSortMenu(): Promise<void> {
    await this.getButton(this.t("catalog.sort.button", { sort: "" })).click();
  }

  async selectSort(label: string): Promise<void> {
    await this.openSortMenu();
    await this.page.getByRole("radio", { name: label }).click();
    await expect(this.page.getByRole("dialog")).toBeHidden();
  }

  async scrollUnitList(offset: number): Promise<void> {
    await expect
      .poll(() =>
        this.unitList.evaluate((list, top) => {
          list.scrollTop = top;
          return list.scrollTop;
        }, offset),
      )
      .toBe(offset);
  }

  async showFloorGrid(): Promise<void> {
    await this.page
      .getByRole("radio", { name: this.t("catalog.list.views.floorGrid") })
      .click();
  }

  /** Opens the unit from a link and adds it to the list. */
  async addUnit(listName: "compared" | "saved", unitId: string): Promise<void> {
    await this.app.launch(`units/${unitId}`);
    if (listName === "saved") await this.page.getByRole("checkbox").click();
    else await this.getButton(this.t("catalog.compared.add")).click();
    await this.getButton(this.t("common.back")).click();
  }

  /** The app writes its cache in the background, so a relaunch right after a load could precede the write. */
  async waitUntilCached(path: string): Promise<void> {
    await expect.poll(() => this.page.evaluate(readCacheIndex)).toContain(path);
  }

  private getUnitCheckbox(
    listName: "compared" | "saved",
    { unitNumber }: { unitNumber: string | null },
  ): Locator {
    const unit = `${this.t("format.unitType.apartment")} ${unitNumber},`;
    return this.page.getByRole("checkbox", {
      name: this.t(`catalog.${listName}.toggle`, { unit }),
    });
  }
}

/** Runs in the page, on the database of dev/preview/standIns/keyValueStorage.ts. */
function readCacheIndex(): Promise<string> {
  return new Promise((resolve) => {
    const opening = indexedDB.open("novosel-key-values");
    opening.onsuccess = () => {
      const reading = opening.result
        .transaction("values")
        .objectStore("values")
        .get("cache/index");
      reading.onsuccess = () => resolve(String(reading.result));
    };
  });
}

/** Returns the available apartments of Brickworks Quarter in the list's default order. */
export function findApartments(database: Database) {
  return database
    .select()
    .from(units)
    .where(
      and(
        eq(units.complexId, DEMO_IDS.complexes.brickworks),
        eq(units.type, "apartment"),
        eq(units.status, "available"),
      ),
    )
    .orderBy(asc(units.price), asc(units.id));
}

export async function updateUnit(
  database: Database,
  unitId: string,
  changes: Partial<typeof units.$inferInsert>,
): Promise<void> {
  await database.update(units).set(changes).where(eq(units.id, unitId));
}

export const test = baseTest.extend<{ catalog: CatalogDriver }>({
  catalog: ({ page, app, t }, use) => use(new CatalogDriver(page, app, t)),
});

export { expect };
