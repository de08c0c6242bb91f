import { MAX_COMPARED_UNITS, unitSchema } from "@novosel/domain";
import { z } from "zod";

/** The buyer's two lists of units: the compare set and the saved units. */
export const SHORTLIST_NAMES = ["compared", "saved"] as const;
export type ShortlistName = (typeof SHORTLIST_NAMES)[number];

/** The limit on saved units keeps their record below the 2 MB that Android can read back. */
export const SHORTLIST_LIMITS = {
  compared: MAX_COMPARED_UNITS,
  saved: 300,
} as const;

/** An entry holds a copy of its unit, so that the list outlives the response cache. */
const shortlistEntrySchema = z.object({
  unit: unitSchema,
  fetchedAt: z.iso.datetime(),
  addedAt: z.iso.datetime(),
  addedPrice: z.number(),
});
export type ShortlistEntry = z.infer<typeof shortlistEntrySchema>;

export const shortlistSchema = z.object({
  /** Oldest first. */
  entries: z.array(shortlistEntrySchema),
  /** Units that left the list because they became unavailable, until the buyer dismisses the notice. */
  unavailableUnits: z.array(unitSchema),
});
export type Shortlist = z.infer<typeof shortlistSchema>;

export type UnitSnapshot = Pick<ShortlistEntry, "unit" | "fetchedAt">;
