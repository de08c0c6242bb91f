import { type DynamicModule, Global, Module } from "@nestjs/common";
import type { Database } from "@novosel/database";
import { AccessTokenService } from "../modules/authentication/accessToken.service.ts";
import { ApiConfiguration } from "./configuration/settings.ts";
import { DATABASE } from "./database/injectDatabase.ts";
import { MediaStorage } from "./media/mediaStorage.ts";

/** What an entry point hands to the application. */
export interface ApplicationDependencies {
  configuration: ApiConfiguration;
  database: Database;
  mediaStorage: MediaStorage;
  accessTokenService: AccessTokenService;
}

@Global()
@Module({})
export class DependenciesModule {
  static register(dependencies: ApplicationDependencies): DynamicModule {
    const providers = [
      { provide: ApiConfiguration, useValue: dependencies.configuration },
      { provide: DATABASE, useValue: dependencies.database },
      { provide: MediaStorage, useValue: dependencies.mediaStorage },
      {
        provide: AccessTokenService,
        useValue: dependencies.accessTokenService,
      },
    ];
    return { module: DependenciesModule, providers, exports: providers };
  }
}
