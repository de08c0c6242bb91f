// The browser preview imports this file, so it must not import Node modules.
import { z } from "zod";

export const FAULTS_PATH = "/dev/faults";
export const REFUSAL_STATUSES = [401, 403, 422, 500] as const;

export const faultsSchema = z.strictObject({
  /** The delay before each request is handled. */
  latencyMs: z.int().min(0).max(600_000),
  /** Drops every connection without a response. */
  isOffline: z.boolean(),
  /** The status of every response, except those to sign-in and to catalog images. */
  refusalStatus: z.literal(REFUSAL_STATUSES).nullable(),
  /** The number of photo uploads that remain to be answered with 500. */
  failingUploadCount: z.int().min(0),
});
export type Faults = z.infer<typeof faultsSchema>;

export const NO_FAULTS: Faults = {
  latencyMs: 0,
  isOffline: false,
  refusalStatus: null,
  failingUploadCount: 0,
};
