import type { FakeApi } from "@novosel/dev-api/startFakeApi";
import {
  TEST_LOGINS,
  TEST_PASSWORD,
  type TestLoginKey,
} from "@novosel/dev-fixtures/testLogins";
import { expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";

/** The actions of a person holding the phone that are outside any one screen. */
export class AppDriver {
  private isAirplaneMode = false;

  constructor(
    private readonly page: Page,
    private readonly api: Pick<FakeApi, "url" | "setFaults">,
    private readonly t: TFunction,
  ) {}

  /** Starts the app, from the link `novosel://${linkPath}` if given. Storage survives a relaunch. */
  async launch(linkPath = ""): Promise<void> {
    const url = new URL(linkPath, process.env.PREVIEW_URL);
    url.searchParams.set("api", this.api.url);
    url.searchParams.set("airplaneMode", String(this.isAirplaneMode));
    await this.page.goto(url.href);
  }

  /** Launches the app and goes through the Sign-in screen. */
  async signIn(loginKey: TestLoginKey): Promise<void> {
    const { page, t } = this;
    await this.launch();
    await page.getByText(t("catalog.staffSignIn")).click();

    const getInput = (label: string) => page.getByLabel(label, { exact: true });
    const passwordInput = getInput(t("account.signIn.password"));
    await getInput(t("account.signIn.email")).fill(TEST_LOGINS[loginKey].email);
    await passwordInput.fill(TEST_PASSWORD);
    await page
      .getByRole("button", { name: t("account.signIn.submit"), exact: true })
      .click();
    await expect(passwordInput).toBeHidden();
  }

  async setAirplaneMode(isEnabled: boolean): Promise<void> {
    this.isAirplaneMode = isEnabled;
    this.api.setFaults({ isOffline: isEnabled });
    // dev/preview/airplaneMode.ts handles this event.
    await this.page.evaluate(
      (detail) =>
        window.dispatchEvent(new CustomEvent("airplanemode", { detail })),
      isEnabled,
    );
  }
}
