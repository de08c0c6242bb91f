import type { Locator, Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { readFile } from "node:fs/promises";

/** A report first downloads and reduces each of its photos. */
const SHARE_TIMEOUT_MS = 120_000;

/** A head's actions, starting from the dashboard. */
export class TeamDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  getButton(name: string): Locator {
    return this.page.getByRole("button", { name });
  }

  getExportButton(): Locator {
    return this.getButton(this.t("team.export.action"));
  }

  async goBackMonths(monthCount: number): Promise<void> {
    await this.getButton(this.t("team.previousMonth")).click({
      clickCount: monthCount,
    });
  }

  async openTeamInspections(): Promise<void> {
    await this.getButton(this.t("team.inspections.title")).click();
  }

  /** Presses button and returns the file that the preview downloads in place of a share. */
  async readSharedFile(button: Locator) {
    const [download] = await Promise.all([
      this.page.waitForEvent("download", { timeout: SHARE_TIMEOUT_MS }),
      button.click(),
    ]);
    return {
      name: download.suggestedFilename(),
      content: await readFile(await download.path(), "utf8"),
    };
  }

  /** Shares the open inspection's report and shows it in a new page. */
  async openReport(): Promise<Page> {
    const { content } = await this.readSharedFile(
      this.getButton(this.t("report.share")),
    );
    const reportPage = await this.page.context().newPage();
    await reportPage.setContent(content);
    return reportPage;
  }
}
