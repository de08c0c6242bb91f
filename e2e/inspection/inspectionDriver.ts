import {
  TEST_LOGINS,
  TEST_PASSWORD,
  type TestLoginKey,
} from "@novosel/dev-fixtures/testLogins";
import { expect, type Locator, type Page } from "@playwright/test";
import type { TFunction } from "i18next";

/** Drives Sign-in, the account sheet, Inspector home, the checklist and the sync queue. */
export class InspectionDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  getButton(name: string): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** Screens under the top one stay in the page, hidden. */
  getText(text: string): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  getCard(unitNumber: string): Locator {
    return this.page.getByRole("button", {
      name: new RegExp(`^[^\\d,]+ ${unitNumber},`),
    });
  }

  getStateButton(state: "ok" | "defect", itemText: string): Locator {
    return this.page.getByRole("radio", {
      name: `${this.t(`inspection.checklist.state.${state}`)}: ${itemText}`,
    });
  }

  getItemRow(itemId: string): Locator {
    return this.page.getByTestId(`checklist-item-${itemId}`);
  }

  getSyncQueueButton(): Locator {
    return this.page.getByRole("button", { name: this.t("syncQueue.title") });
  }

  getConfirmButton(): Locator {
    return this.getButton(this.t("inspection.completion.confirm"));
  }

  async submitSignIn(
    loginKey: TestLoginKey,
    password = TEST_PASSWORD,
  ): Promise<void> {
    const getInput = (label: string) =>
      this.page.getByLabel(label, { exact: true });
    await getInput(this.t("account.signIn.email")).fill(
      TEST_LOGINS[loginKey].email,
    );
    await getInput(this.t("account.signIn.password")).fill(password);
    await this.getButton(this.t("account.signIn.submit")).click();
  }

  openAccountSheet(loginKey: TestLoginKey): Promise<void> {
    const name = this.t("account.open", {
      name: TEST_LOGINS[loginKey].name,
      initials: "",
    });
    return this.page.getByRole("button", { name }).click();
  }

  /** Waits until the inspection is on the phone, then opens it. */
  async openInspection(unitNumber: string): Promise<void> {
    const card = this.getCard(unitNumber);
    await this.scrollTo(card);
    await expect(card).toContainText(this.t("inspection.card.ready"));
    await card.click();
    await expect(
      this.getButton(this.t("inspection.checklist.complete")),
    ).toBeVisible();
  }

  /** Scrolls the list down until element is rendered: its rows are virtualised. */
  async scrollTo(element: Locator): Promise<void> {
    await expect(async () => {
      if (await element.isVisible()) return;
      await this.page.mouse.move(160, 320);
      await this.page.mouse.wheel(0, 150);
      throw new Error("The element is not rendered yet");
    }).toPass({ intervals: [200], timeout: 20_000 });
  }

  async markItem(state: "ok" | "defect", itemText: string): Promise<void> {
    const button = this.getStateButton(state, itemText);
    await button.click();
    await expect(button).toBeChecked();
  }

  /** Resolves once the mark is stored in the outbox; the button shows it before that. */
  async markItemOffline(
    state: "ok" | "defect",
    itemText: string,
  ): Promise<void> {
    await this.markItem(state, itemText);
    await expect(this.getStateButton(state, itemText)).toHaveAccessibleName(
      new RegExp(this.t("syncQueue.status.waiting")),
    );
  }

  pressComplete(): Promise<void> {
    return this.getButton(this.t("inspection.checklist.complete")).click();
  }

  async selectResponsible(loginKey: TestLoginKey): Promise<void> {
    const option = this.page.getByRole("radio", {
      name: TEST_LOGINS[loginKey].name,
    });
    await option.click();
    await expect(option).toBeChecked();
  }

  openHistory(): Promise<void> {
    return this.page
      .getByRole("tab", { name: this.t("inspection.home.history") })
      .click();
  }

  goBack(): Promise<void> {
    return this.getButton(this.t("common.back")).click();
  }
}
