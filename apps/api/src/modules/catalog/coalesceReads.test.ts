import { expect, it, vi } from "vitest";
import { coalesceReads } from "./coalesceReads.ts";

it("gives callers that arrive during a read one shared, later read", async () => {
  let finishFirstRead = (_value: string) => {};
  const read = vi
    .fn()
    .mockReturnValueOnce(new Promise((resolve) => (finishFirstRead = resolve)))
    .mockResolvedValue("new");
  const readCoalesced = coalesceReads(read);
  const first = readCoalesced();
  await vi.waitUntil(() => read.mock.calls.length === 1);

  const later = [readCoalesced(), readCoalesced()];
  finishFirstRead("old");

  expect(await Promise.all([first, ...later])).toEqual(["old", "new", "new"]);
  expect(read).toHaveBeenCalledTimes(2);
});

it("reads again after a failed read", async () => {
  const read = vi
    .fn()
    .mockRejectedValueOnce(new Error("down"))
    .mockResolvedValue("up");
  const readCoalesced = coalesceReads(read);
  await expect(readCoalesced()).rejects.toThrow("down");

  expect(await readCoalesced()).toBe("up");
});
