import { expect, it, onTestFinished, vi } from "vitest";
import { createProgressPrinter } from "./progress.ts";

it("prints progress once per two seconds", () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const writeError = vi.fn();
  const reportProgress = createProgressPrinter({ writeError });

  for (const doneCount of [1, 2, 3, 4, 5]) {
    vi.advanceTimersByTime(1000);
    reportProgress("Images", doneCount, 5);
  }

  expect(writeError.mock.calls).toEqual([
    ["Images: 2 of 5\n"],
    ["Images: 4 of 5\n"],
  ]);
});
