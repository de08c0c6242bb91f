import { Injectable } from "@nestjs/common";
import { type Database, staffMembers } from "@novosel/database";
import type { Session, Staff } from "@novosel/domain";
import { eq } from "drizzle-orm";
import { ApiError } from "../../common/apiError.ts";
import { STAFF_COLUMNS } from "../../common/staffColumns.ts";
import { InjectDatabase } from "../../infra/database/injectDatabase.ts";
import { AccessTokenService } from "./accessToken.service.ts";
import type { SignInRequestDto } from "./dto/signInRequest.dto.ts";
import { toCanonicalEmail, verifyPassword } from "./password.ts";
import { RefreshTokenService } from "./refreshToken.service.ts";
import { SignInRateLimiter } from "./signInRateLimiter.ts";

@Injectable()
export class AuthenticationService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly accessTokenService: AccessTokenService,
    private readonly refreshTokenService: RefreshTokenService,
    private readonly rateLimiter: SignInRateLimiter,
  ) {}

  async signIn(request: SignInRequestDto, address: string): Promise<Session> {
    const attempt = { email: toCanonicalEmail(request.email), address };
    await this.rateLimiter.admitAttempt(attempt);

    const session = await this.startSession(attempt.email, request.password);
    if (!session) {
      await this.rateLimiter.recordFailure(attempt);
      throw new ApiError("invalid_credentials", "Incorrect email or password");
    }

    await this.rateLimiter.recordSuccess(attempt);
    return session;
  }

  async refreshSession(refreshToken: string): Promise<Session> {
    const rotation = await this.refreshTokenService.rotateToken(refreshToken);
    if (!rotation) {
      throw new ApiError(
        "invalid_refresh_token",
        "refreshToken is unknown, revoked or expired",
      );
    }
    return this.buildSession(rotation.staff, rotation.refreshToken);
  }

  /** Returns null unless the credentials are those of an active staff member. */
  private async startSession(
    email: string,
    password: string,
  ): Promise<Session | null> {
    const [account] = await this.database
      .select({ staff: STAFF_COLUMNS, passwordHash: staffMembers.passwordHash })
      .from(staffMembers)
      .where(eq(staffMembers.email, email));
    const isMatch = await verifyPassword(
      account?.passwordHash ?? null,
      password,
    );
    if (!isMatch || !account?.passwordHash || !account.staff.active)
      return null;

    const refreshToken = await this.refreshTokenService.createSession(
      account.staff.id,
      account.passwordHash,
    );
    return refreshToken === null
      ? null
      : this.buildSession(account.staff, refreshToken);
  }

  private buildSession(staff: Staff, refreshToken: string): Session {
    const accessToken = this.accessTokenService.issueToken(staff.id);
    return { accessToken, refreshToken, staff };
  }
}
