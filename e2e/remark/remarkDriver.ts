import type { FakeApi } from "@novosel/dev-api/startFakeApi";
import { expect, type Locator, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import path from "node:path";
import { InspectionDriver } from "../inspection/inspectionDriver.ts";

const PHOTO_DIRECTORY = path.join(
  import.meta.dirname,
  "../../dev/fixtures/media/photos",
);
const PHOTO_PATHS = [
  "wall-crack",
  "ceiling-stain",
  "tile-chip",
  "window-scratch",
].map((name) => path.join(PHOTO_DIRECTORY, `defect-${name}.jpg`));

const MAX_UPLOAD_ATTEMPTS = 5;
const LONGEST_UPLOAD_WAIT = "10:00";

type PhotoState = "pending" | "uploading" | "done" | "failed" | "notStored";

/** Drives the way from Inspector home to the remark editor, and the editor itself. */
export class RemarkDriver {
  readonly description: Locator;
  private readonly inspector: InspectionDriver;

  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {
    this.inspector = new InspectionDriver(page, t);
    this.description = page.getByRole("textbox", {
      name: t("remark.description"),
    });
  }

  getButton(name: string): Locator {
    return this.inspector.getButton(name);
  }

  getRemarkRow(number: number): Locator {
    return this.page.getByRole("button", {
      name: `${this.t("remark.title", { number })}:`,
    });
  }

  getPhoto(position: number, state: PhotoState): Locator {
    const name = this.t("remark.photos.labelWithState", {
      position,
      state: this.t(`remark.photos.state.${state}`),
    });
    return this.page.getByRole("button", { name });
  }

  scrollTo(element: Locator): Promise<void> {
    return this.inspector.scrollTo(element);
  }

  /** Opens a card of any list: assigned, history or team. */
  async openInspection(unitNumber: string): Promise<void> {
    const card = this.inspector.getCard(unitNumber).first();
    await this.scrollTo(card);
    await card.click();
    await expect(
      this.page.getByRole("heading", { name: unitNumber }),
    ).toBeVisible();
  }

  async openRemark(number: number): Promise<void> {
    await this.scrollTo(this.getRemarkRow(number));
    await this.getRemarkRow(number).click();
    await expect(
      this.page.getByRole("heading", {
        name: this.t("remark.title", { number }),
      }),
    ).toBeVisible();
  }

  markDefect(itemText: string): Promise<void> {
    return this.inspector.markItem("defect", itemText);
  }

  async startRemark(itemText: string): Promise<void> {
    const button = this.getButton(
      `${this.t("inspection.checklist.addRemark")}: ${itemText}`,
    );
    await this.scrollTo(button);
    await button.click();
    await expect(this.description).toBeVisible();
  }

  describe(text: string): Promise<void> {
    return this.description.fill(text);
  }

  /** Picks photoCount photos from the library and waits until they are stored. */
  async addPhotos(photoCount: number): Promise<void> {
    await this.pickFiles(
      Array.from(
        { length: photoCount },
        (_, index) => PHOTO_PATHS[index % PHOTO_PATHS.length] ?? "",
      ),
    );
    await expect(this.getButton(this.t("remark.save"))).toBeEnabled({
      timeout: 60_000,
    });
  }

  async pickFiles(
    files: string[] | { name: string; mimeType: string; buffer: Buffer },
  ): Promise<void> {
    const photos = this.page.getByRole("button", {
      name: new RegExp(
        `^${this.t("remark.photos.label", { position: "\\d+" })},`,
      ),
    });
    const previousCount = await photos.count();
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.getButton(this.t("remark.photos.fromLibrary")).click();
    await (await fileChooser).setFiles(files);
    await expect(photos).not.toHaveCount(previousCount);
  }

  /** dev/preview/standIns/photoSource.ts reads this setting. */
  denyCamera(): Promise<void> {
    return this.page.evaluate(() =>
      sessionStorage.setItem("cameraPermission", "denied"),
    );
  }

  async save(): Promise<void> {
    await this.getButton(this.t("remark.save")).click();
    await expect(this.description).toBeHidden();
  }

  /**
   * Saves a remark with one new photo and fails each of its attempts, moving the page's clock past
   * the waits between them. Needs `page.clock.install()` before the launch.
   */
  async saveWithFailingUpload(api: FakeApi): Promise<void> {
    const failure = this.page.getByText(
      this.t("remark.photos.failedCount", { count: 1 }),
    );
    api.setFaults({ failingUploadCount: MAX_UPLOAD_ATTEMPTS });
    await this.save();
    await expect(async () => {
      await this.page.clock.fastForward(LONGEST_UPLOAD_WAIT);
      await expect(failure).toBeAttached({ timeout: 500 });
    }).toPass({ intervals: [100], timeout: 45_000 });
  }

  close(): Promise<void> {
    return this.getButton(this.t("common.close")).click();
  }
}
