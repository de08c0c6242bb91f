import { expect, type Locator, type Page } from "@playwright/test";
import type { TFunction } from "i18next";

/** Fractions of the plan image. */
interface PlanPoint {
  x: number;
  y: number;
}

export class PlanDriver {
  private readonly image: Locator;

  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {
    this.image = page.getByTestId("zoom-image").filter({ visible: true });
  }

  getPin(label: number | "+"): Locator {
    return this.image.getByTestId(`pin-${label}`);
  }

  async openFromChecklist(): Promise<void> {
    await this.page
      .getByRole("button", {
        name: this.t("inspection.checklist.plan"),
        exact: true,
      })
      .click();
    await this.waitUntilLoaded();
  }

  async openFromEditor(): Promise<void> {
    await this.page
      .getByRole("button", { name: this.t("remark.pin.title") })
      .click();
    await this.waitUntilLoaded();
  }

  async confirmPin(): Promise<void> {
    await this.page
      .getByRole("button", { name: this.t("remark.plan.done"), exact: true })
      .click();
  }

  async tap(point: PlanPoint): Promise<void> {
    const { x, y } = await this.toScreenPoint(point);
    await this.page.touchscreen.tap(x, y);
  }

  /** Spreads two fingers around point, through the browser's own touch input. */
  async pinchOpen(point: PlanPoint): Promise<void> {
    const { x, y } = await this.toScreenPoint(point);
    const session = await this.page.context().newCDPSession(this.page);
    for (let offset = 20; offset <= 90; offset += 5) {
      await session.send("Input.dispatchTouchEvent", {
        type: offset === 20 ? "touchStart" : "touchMove",
        touchPoints: [
          { x, y: y - offset, id: 1 },
          { x, y: y + offset, id: 2 },
        ],
      });
    }
    await session.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
    });
    await expect
      .poll(async () => (await getBox(this.image)).width)
      .toBeGreaterThan(this.page.viewportSize()?.width ?? 0);
  }

  /** Measures where the pin is drawn, independently of the stored coordinates. */
  async measurePin(label: number): Promise<PlanPoint & { size: number }> {
    const pin = await getBox(this.getPin(label));
    const image = await getBox(this.image);
    return {
      x: (pin.x + pin.width / 2 - image.x) / image.width,
      y: (pin.y + pin.height / 2 - image.y) / image.height,
      size: Math.round(pin.width),
    };
  }

  private async waitUntilLoaded(): Promise<void> {
    await expect(this.image.getByTestId("pin-layer")).toBeVisible();
  }

  private async toScreenPoint(point: PlanPoint) {
    const { x, y, width, height } = await getBox(this.image);
    return { x: x + point.x * width, y: y + point.y * height };
  }
}

async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return box;
}
