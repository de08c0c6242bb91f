import { type DynamicModule, Module } from "@nestjs/common";
import { APP_FILTER, APP_GUARD, APP_PIPE } from "@nestjs/core";
import { AccessGuard } from "./common/access.guard.ts";
import { ApiErrorFilter } from "./common/apiError.filter.ts";
import { DtoValidationPipe } from "./common/validation.ts";
import {
  type ApplicationDependencies,
  DependenciesModule,
} from "./infra/dependencies.module.ts";
import { AuthenticationModule } from "./modules/authentication/authentication.module.ts";
import { CatalogModule } from "./modules/catalog/catalog.module.ts";
import { ProbesModule } from "./modules/health/probes.module.ts";
import { InspectionsModule } from "./modules/inspections/inspections.module.ts";
import { OpenApiModule } from "./modules/openApi/openApi.module.ts";
import { PhotosModule } from "./modules/photos/photos.module.ts";
import { SyncModule } from "./modules/sync/sync.module.ts";
import { TeamModule } from "./modules/team/team.module.ts";

@Module({
  imports: [
    AuthenticationModule,
    CatalogModule,
    InspectionsModule,
    OpenApiModule,
    PhotosModule,
    ProbesModule,
    SyncModule,
    TeamModule,
  ],
  providers: [
    { provide: APP_FILTER, useClass: ApiErrorFilter },
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_PIPE, useClass: DtoValidationPipe },
  ],
})
export class AppModule {
  static register(dependencies: ApplicationDependencies): DynamicModule {
    return {
      module: AppModule,
      imports: [DependenciesModule.register(dependencies)],
    };
  }
}
