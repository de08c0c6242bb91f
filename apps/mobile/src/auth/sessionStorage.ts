import { type Session, staffSchema } from "@novosel/domain";
import { Mutex } from "async-mutex";
import { z } from "zod";
import type { KeyValueStorage } from "../device/keyValueStorage";
import type { TokenStorage } from "../device/tokenStorage";
import { parseStoredValue } from "../offline/parseStoredValue";

const PROFILE_KEY = "session";
const FORMAT_VERSION = 1;

const profileSchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal("signedIn"), staff: staffSchema }),
  z.object({
    status: z.literal("expired"),
    staff: staffSchema,
    unsyncedCount: z.number(),
  }),
]);
export type Profile = z.infer<typeof profileSchema>;

const storedProfileSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  profile: profileSchema,
});

const tokensSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  staffId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = Pick<Session, "accessToken" | "refreshToken">;

/**
 * The profile says who is signed in and is kept apart from the tokens: it stays readable while
 * the keychain is locked, and unlike the keychain it does not survive a reinstall.
 */
export class SessionStorage {
  private readonly tokenMutex = new Mutex();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly tokenStorage: TokenStorage,
  ) {}

  async readProfile(): Promise<Profile | null> {
    const json = await this.storage.getItem(PROFILE_KEY);
    return parseStoredValue(json, storedProfileSchema)?.profile ?? null;
  }

  writeProfile(profile: Profile): Promise<void> {
    const json = JSON.stringify({ version: FORMAT_VERSION, profile });
    return this.storage.setItem(PROFILE_KEY, json);
  }

  clearProfile(): Promise<void> {
    return this.storage.removeItem(PROFILE_KEY);
  }

  /** Returns null when the stored tokens belong to someone other than staffId. */
  async readTokens(staffId: string): Promise<Tokens | null> {
    const json = await this.tokenMutex.runExclusive(() =>
      this.tokenStorage.read(),
    );
    const tokens = parseStoredValue(json, tokensSchema);
    return tokens?.staffId === staffId ? tokens : null;
  }

  writeTokens({ accessToken, refreshToken, staff }: Session): Promise<void> {
    const json = JSON.stringify({
      version: FORMAT_VERSION,
      staffId: staff.id,
      accessToken,
      refreshToken,
    });
    return this.tokenMutex.runExclusive(() => this.tokenStorage.write(json));
  }

  clearTokens(): Promise<void> {
    return this.tokenMutex.runExclusive(() => this.tokenStorage.clear());
  }
}
