import { Body, Controller, HttpCode, Ip, Post } from "@nestjs/common";
import { ApiNoContentResponse, ApiOkResponse } from "@nestjs/swagger";
import { type Session, sessionSchema } from "@novosel/domain";
import { Access } from "../../common/access.ts";
import { AuthenticationService } from "./authentication.service.ts";
import { RefreshTokenRequestDto } from "./dto/refreshTokenRequest.dto.ts";
import { SignInRequestDto } from "./dto/signInRequest.dto.ts";
import { RefreshTokenService } from "./refreshToken.service.ts";

@Controller("auth")
@Access("public")
export class AuthenticationController {
  constructor(
    private readonly authenticationService: AuthenticationService,
    private readonly refreshTokenService: RefreshTokenService,
  ) {}

  @Post("login")
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: sessionSchema })
  signIn(
    @Body() body: SignInRequestDto,
    @Ip() address: string,
  ): Promise<Session> {
    return this.authenticationService.signIn(body, address);
  }

  @Post("refresh")
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: sessionSchema })
  refreshSession(@Body() body: RefreshTokenRequestDto): Promise<Session> {
    return this.authenticationService.refreshSession(body.refreshToken);
  }

  @Post("logout")
  @HttpCode(204)
  @ApiNoContentResponse()
  signOut(@Body() body: RefreshTokenRequestDto): Promise<void> {
    return this.refreshTokenService.revokeSession(body.refreshToken);
  }
}
