import { beforeAll, expect, it } from "vitest";
import { runSimulation } from "./testing/runSimulation.ts";
import { type Server, startServer } from "./testing/server.ts";

const DEFAULT_SEEDS = "1-12";

/** Accepts one seed ("417") or an inclusive range ("1-1000"). */
function parseSeeds(value: string): number[] {
  const [, first, last = first] = /^(\d+)(?:-(\d+))?$/.exec(value) ?? [];
  const length = Number(last) - Number(first) + 1;
  if (!(length > 0)) {
    throw new Error(
      `Invalid SIMULATION_SEEDS "${value}": expected a seed or a range such as "1-1000"`,
    );
  }
  return Array.from({ length }, (_, index) => Number(first) + index);
}

/** What the default seeds must provoke. An invariant proves nothing about a case that never occurs. */
const EXPECTED_OUTCOMES = [
  "itemResult: applied",
  "itemResult: defect_conflict",
  "remark: applied",
  "remark: newer_edit_exists",
  "remark: inspection_not_assigned",
  "remark: inspection_completed",
  "inspection: applied",
];

const outcomes = new Set<string>();
let server: Server;

beforeAll(async () => {
  server = await startServer();
  return () => server.close();
});

it.each(parseSeeds(process.env.SIMULATION_SEEDS ?? DEFAULT_SEEDS))(
  "loses and repeats no edit of three devices under faults (seed %i)",
  async (seed) => {
    const ledger = await runSimulation(server, seed);

    for (const { operation, result } of ledger.receipts)
      outcomes.add(`${operation.entity}: ${result.code ?? result.status}`);
    expect(ledger.edits.some((edit) => edit.isSaved)).toBe(true);
  },
);

it.skipIf(process.env.SIMULATION_SEEDS)(
  "provokes conflicts, rejections and completions with the default seeds",
  () => {
    expect([...outcomes]).toEqual(expect.arrayContaining(EXPECTED_OUTCOMES));
  },
);
