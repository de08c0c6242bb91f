import { JwtService } from "@nestjs/jwt";
import { AccessTokenService } from "@novosel/api/modules/authentication/accessToken.service";

const SECRET = "novosel-dev-secret-for-fixed-access-tokens";

/** Gives each staff member one token that never changes or expires. */
export class FixedAccessTokenService extends AccessTokenService {
  private readonly jwtService = new JwtService({ secret: SECRET });

  issueToken(staffId: string): string {
    return this.jwtService.sign({ sub: staffId }, { noTimestamp: true });
  }

  getVerificationKey(): string {
    return SECRET;
  }
}
