import { JwtService } from "@nestjs/jwt";

/** Issues HS256 JSON Web Tokens whose subject is a staff id. */
export abstract class AccessTokenService {
  abstract issueToken(staffId: string): string;
  abstract getVerificationKey(): string;
}

export class ExpiringAccessTokenService extends AccessTokenService {
  private readonly jwtService: JwtService;

  constructor(private readonly secret: string) {
    super();
    this.jwtService = new JwtService({ secret });
  }

  issueToken(staffId: string): string {
    return this.jwtService.sign({ sub: staffId }, { expiresIn: "15m" });
  }

  getVerificationKey(): string {
    return this.secret;
  }
}
