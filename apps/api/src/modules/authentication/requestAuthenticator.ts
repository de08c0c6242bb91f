import { Injectable } from "@nestjs/common";
import { type Database, staffMembers } from "@novosel/database";
import type { Staff } from "@novosel/domain";
import { and, eq } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import passport from "passport";
import { ExtractJwt, Strategy } from "passport-jwt";
import { ApiError } from "../../common/apiError.ts";
import { STAFF_COLUMNS } from "../../common/staffColumns.ts";
import { InjectDatabase } from "../../infra/database/injectDatabase.ts";
import { AccessTokenService } from "./accessToken.service.ts";

@Injectable()
export class RequestAuthenticator {
  // Passed to Passport as an object: its registry of named strategies is shared by the whole process.
  private readonly strategy: Strategy;

  constructor(
    @InjectDatabase() private readonly database: Database,
    accessTokenService: AccessTokenService,
  ) {
    this.strategy = new Strategy(
      {
        jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
        algorithms: ["HS256"],
        secretOrKeyProvider: (_request, _token, done) =>
          done(null, accessTokenService.getVerificationKey()),
      },
      (claims: { sub?: string }, done) => done(null, claims.sub),
    );
  }

  /** The token gives only the id, so a deactivation or a change of role or team applies at once. */
  async authenticateRequest(request: FastifyRequest): Promise<Staff> {
    const staffId = await this.verifyBearerToken(request);
    const staff = staffId && (await this.findActiveStaff(staffId));
    if (!staff) {
      throw new ApiError(
        "invalid_access_token",
        "The Authorization header must hold a valid access token of an active staff member",
      );
    }
    return staff;
  }

  private verifyBearerToken(request: FastifyRequest): Promise<string | false> {
    return new Promise((resolve, reject) => {
      passport.authenticate(
        this.strategy,
        (error: unknown, staffId: string | false) =>
          error ? reject(error) : resolve(staffId),
      )(request, undefined, reject);
    });
  }

  private async findActiveStaff(staffId: string): Promise<Staff | undefined> {
    const [staff] = await this.database
      .select(STAFF_COLUMNS)
      .from(staffMembers)
      .where(and(eq(staffMembers.id, staffId), eq(staffMembers.active, true)));
    return staff;
  }
}
