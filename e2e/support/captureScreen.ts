import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import path from "node:path";

const SCREENSHOT_DIRECTORY = path.join(
  import.meta.dirname,
  "../../screenshots",
);
const FAILING_IMPACTS = ["serious", "critical"];
const MAX_CAPTURE_ATTEMPTS = 5;

/** Writes screenshots/<projectName>/<name>.png. An axe finding fails the test at its end. */
export async function captureScreen(
  page: Page,
  projectName: string,
  name: string,
): Promise<void> {
  await page.waitForFunction(areVisibleAssetsLoaded);
  await writeStableScreenshot(
    page,
    path.join(SCREENSHOT_DIRECTORY, projectName, `${name}.png`),
  );

  // The legacy mode skips the second page that axe opens only to support cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ""))
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} in ${node.html}`),
    );
  expect.soft(findings, `axe findings on "${name}"`).toEqual([]);
}

/** Runs in the page. An image outside the viewport may be lazy, and then never loads. */
function areVisibleAssetsLoaded(): boolean {
  const isPending = (image: HTMLImageElement) => {
    const { top, right, bottom, left } = image.getBoundingClientRect();
    const isInViewport =
      bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
    return isInViewport && !image.complete;
  };
  return (
    document.fonts.status === "loaded" && ![...document.images].some(isPending)
  );
}

/** Repeats until two images in a row are equal. A spinner never settles, hence the limit. */
async function writeStableScreenshot(page: Page, filePath: string) {
  let previousImage: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_CAPTURE_ATTEMPTS; attempt++) {
    const image = await page.screenshot({
      path: filePath,
      animations: "disabled",
    });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}
