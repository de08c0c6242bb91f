import { Module } from "@nestjs/common";
import { AuthenticationController } from "./authentication.controller.ts";
import { AuthenticationService } from "./authentication.service.ts";
import { RefreshTokenService } from "./refreshToken.service.ts";
import { RequestAuthenticator } from "./requestAuthenticator.ts";
import { SignInRateLimiter } from "./signInRateLimiter.ts";

@Module({
  controllers: [AuthenticationController],
  providers: [
    AuthenticationService,
    RefreshTokenService,
    RequestAuthenticator,
    SignInRateLimiter,
  ],
  exports: [RequestAuthenticator],
})
export class AuthenticationModule {}
