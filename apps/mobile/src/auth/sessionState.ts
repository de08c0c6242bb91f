import type { Staff } from "@novosel/domain";

export type SessionState =
  | { status: "restoring" }
  | { status: "guest" }
  | { status: "signedIn"; staff: Staff }
  /** The API refused the refresh token. The unsynced changes stay on the phone. */
  | { status: "expired"; staff: Staff; unsyncedCount: number };
