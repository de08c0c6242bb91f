import type { Staff } from "@novosel/domain";
import type { AxiosInstance } from "axios";
import { ApiError, ConnectionError } from "../api/errors";
import { refreshSession } from "../api/sessions";
import type { SessionStorage, Tokens } from "./sessionStorage";

const REFUSAL_STATUSES = [400, 401, 403];

interface CredentialsOptions {
  staffId: string;
  publicClient: AxiosInstance;
  sessionStorage: SessionStorage;
  /** Aborts when the session ends. */
  signal: AbortSignal;
  onRefresh: (staff: Staff) => void;
  onExpiry: () => void;
}

/** The tokens of one session. */
export class Credentials {
  private tokens: Tokens | null = null;
  private pendingRefresh: Promise<Tokens> | null = null;

  constructor(private readonly options: CredentialsOptions) {}

  async getAccessToken(): Promise<string> {
    return (await this.getTokens()).accessToken;
  }

  /** Concurrent callers share one refresh request. */
  async replaceAccessToken(refusedAccessToken: string): Promise<string> {
    const tokens = await this.getTokens();
    if (tokens.accessToken !== refusedAccessToken) return tokens.accessToken;

    this.pendingRefresh ??= this.refreshTokens(tokens).finally(() => {
      this.pendingRefresh = null;
    });
    return (await this.pendingRefresh).accessToken;
  }

  /** A storage error propagates and fails only the current request: the keychain may be locked. */
  private async getTokens(): Promise<Tokens> {
    if (this.tokens) return this.tokens;
    const { sessionStorage, staffId } = this.options;
    const storedTokens = await sessionStorage.readTokens(staffId);
    this.tokens ??= storedTokens;
    return this.tokens ?? this.expireSession();
  }

  private async refreshTokens({ refreshToken }: Tokens): Promise<Tokens> {
    const { publicClient, sessionStorage, signal, onRefresh } = this.options;
    try {
      const session = await refreshSession(publicClient, refreshToken, signal);
      if (signal.aborted) throw new ConnectionError("aborted");
      // Using the new refresh token revokes the stored one, so it is dropped if it cannot be stored.
      this.tokens = await sessionStorage.writeTokens(session).then(
        () => session,
        () => ({ accessToken: session.accessToken, refreshToken }),
      );
      onRefresh(session.staff);
      return this.tokens;
    } catch (error) {
      if (error instanceof ApiError && REFUSAL_STATUSES.includes(error.status))
        this.expireSession();
      throw error;
    }
  }

  private expireSession(): never {
    this.options.onExpiry();
    throw new ConnectionError("aborted");
  }
}
